import { assert, constantFrom, integer, property } from "fast-check";

import { AWKWARD_LABELS } from "@/test-support/labels";

import { fitCellLabel, reelLayout, stepInSlot } from "./reel";
import { fitResultLabel } from "./result-label";

test("the slots cover the window, and one step recycles one slot", () =>
  assert(
    property(
      integer({ min: 170, max: 900 }),
      constantFrom(1, 1.3, 2),
      integer({ min: -500, max: 500 }),
      (height, scale, middle) => {
        const { cellHeight, slotCount } = reelLayout(height, scale);
        const stepsAt = (step) =>
          Array.from({ length: slotCount }, (_, slot) => stepInSlot(slot, slotCount, step));
        const reach = (slotCount - 1) / 2;
        expect(stepsAt(middle).sort((a, b) => a - b)).toEqual(
          Array.from({ length: slotCount }, (_, index) => middle - reach + index),
        );
        expect(reach * cellHeight).toBeGreaterThanOrEqual(height / 2);
        expect(
          stepsAt(middle + 1).filter((step, slot) => step !== stepsAt(middle)[slot]),
        ).toHaveLength(1);
      },
    ),
  ));

test.each(AWKWARD_LABELS)(
  "%s fits a cell at any text size, and the card shows all of it",
  (label) => {
    for (const scale of [1, 2]) {
      const { cellHeight } = reelLayout(200, scale);
      const fit = fitCellLabel(label, 240, cellHeight, scale);
      expect(fit.width).toBeLessThanOrEqual(240);
      expect(fit.height).toBeLessThanOrEqual(cellHeight);
      expect(fitResultLabel(label, 256 / scale).isCut).toBe(false);
    }
  },
);
