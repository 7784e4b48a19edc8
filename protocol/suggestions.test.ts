import { array, assert, constantFrom, integer, oneof, property, string, tuple } from "fast-check";

import { LIMITS } from "./limits";
import { cleanLabels } from "./suggestions";
import { duplicateKey, lengthProblem } from "./text";

test("trims, strips numbering, truncates and de-duplicates before it cuts to the count", () => {
  const items = [" 1. Azul ", "", "2. azul", `3. ${"x".repeat(61)}`, "4. 7 Wonders", "5. Go"];
  expect(cleanLabels(items, 3)).toEqual(["Azul", "x".repeat(60), "7 Wonders"]);
});

test("strips nothing unless the whole list is marked", () => {
  const items = ["1. FC Köln", "2. Bundesliga", "Werder Bremen"];
  expect(cleanLabels(items)).toEqual(items);
});

test("any items give valid labels, which a second pass leaves alone", () => {
  const prefix = constantFrom("", " ", "- ", "- - ", "1. ", "2. ", "1. 1. ", "2. 2. ", "①");
  const text = oneof(constantFrom("a", "A", `${"x".repeat(59)} y`), string({ unit: "binary" }));
  const items = array(
    tuple(prefix, text).map((parts) => parts.join("")),
    { maxLength: 4 },
  );
  assert(
    property(items, integer({ min: 2, max: 4 }), (raw, count) => {
      const labels = cleanLabels(raw, count);
      expect(cleanLabels(labels, count)).toEqual(labels);
      expect(labels.length).toBeLessThanOrEqual(count);
      expect(new Set(labels.map(duplicateKey)).size).toBe(labels.length);
      expect(labels.filter((label) => lengthProblem(label, LIMITS.label))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
