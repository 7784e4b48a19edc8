import { assert, constantFrom, integer, oneof, property, string } from "fast-check";

import { graphemesOf, tidyText } from "@/protocol/text";
import { AWKWARD_LABELS, LONGEST_LABEL } from "@/test-support/labels";

import {
  fitSliceLabel,
  hubRadius,
  restsOnLeft,
  sliceColor,
  wheelSpeed,
  wheelTravel,
} from "./wheel";

const anyLabel = oneof(
  constantFrom(...AWKWARD_LABELS),
  string({ unit: "grapheme", maxLength: 60 }),
  string({ maxLength: 60 }),
)
  .map(tidyText)
  .filter(Boolean);

test("any label stays inside its slice, between 11 and 28 px, and loses only its end", () =>
  assert(
    property(
      anyLabel,
      integer({ min: 1, max: 12 }),
      integer({ min: 70, max: 260 }),
      (label, count, radius) => {
        const { lines, fontSize, width, height, distance, isCut } = fitSliceLabel(
          label,
          count,
          radius,
        );
        const inner = distance - width / 2;
        expect(fontSize).toBeGreaterThanOrEqual(11);
        expect(fontSize).toBeLessThanOrEqual(28);
        expect(Math.hypot(distance + width / 2, height / 2)).toBeLessThan(radius);
        expect(inner).toBeGreaterThan(hubRadius(radius));
        expect(Math.atan2(height / 2, inner)).toBeLessThan(Math.PI / count);

        const [shown, whole] = [lines.join(""), label].map((text) => text.replaceAll(" ", ""));
        expect(isCut ? whole.slice(0, shown.length - 1) + "…" : whole).toBe(shown);
      },
    ),
    { numRuns: 1000 },
  ));

test("a long label wraps on words and does not shrink its neighbours", () => {
  const { lines } = fitSliceLabel(LONGEST_LABEL, 4, 170);
  expect(lines.join(" ")).toBe(LONGEST_LABEL);
  expect(fitSliceLabel("Tea", 4, 170).fontSize).toBeGreaterThan(20);
  expect(fitSliceLabel("12", 12, 170).fontSize).toBe(28);
});

test("joined emoji are cut whole", () => {
  const { lines, isCut } = fitSliceLabel("👨‍👩‍👧‍👦".repeat(40), 12, 170);
  expect(isCut).toBe(true);
  expect(new Set(lines.flatMap(graphemesOf))).toEqual(new Set(["👨‍👩‍👧‍👦", "…"]));
});

test("neighbours never share a colour, the last and the first included", () => {
  for (let count = 2; count <= 100; count++) {
    const colours = Array.from({ length: count }, (_, index) => sliceColor(index, count));
    expect(colours.filter((colour, index) => colour === colours[(index + 1) % count])).toEqual([]);
  }
});

test("labels are turned on the left half only", () => {
  expect([0, 1, 2, 3].map((index) => restsOnLeft(index, 4, 0.1))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test("a clockwise touch lowers the position, wherever it is", () => {
  expect(wheelTravel(100, 0, 100, 100)).toBeCloseTo(-0.25);
  expect(wheelSpeed(0, -100, 500, 0)).toBe(-500);
  expect(wheelSpeed(0, 100, 500, 0)).toBe(500);
  expect(wheelSpeed(100, 0, 500, 0)).toBeCloseTo(0);
});
