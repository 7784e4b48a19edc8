import { array, assert, integer, nat, option, property } from "fast-check";

import { moveItem, placeInOrder } from "./ordering";

const sorted = (items) =>
  items.toSorted((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1));
const named = (indexes) =>
  indexes.map((sortIndex, index) => ({ id: `id${(index * 7) % 31}`, sortIndex }));

test("any list, with ties, gaps and new rows, sorts as it was placed", () =>
  assert(
    property(
      array(option(integer({ min: -8, max: 8 }), { nil: undefined }), { maxLength: 30 }),
      (indexes) => {
        const placed = placeInOrder(named(indexes));
        expect(sorted(placed)).toEqual(placed);
        expect(placed.every(({ sortIndex }) => Number.isSafeInteger(sortIndex))).toBe(true);
      },
    ),
    { numRuns: 1000 },
  ));

test("moving one row rewrites one row", () =>
  assert(
    property(nat(29), nat(29), (from, to) => {
      const moved = moveItem(placeInOrder(named(Array(30).fill(undefined))), from, to);
      const changed = placeInOrder(moved).filter(
        ({ sortIndex }, index) => sortIndex !== moved[index].sortIndex,
      );
      expect(changed).toHaveLength(from === to ? 0 : 1);
    }),
  ));

test("new rows are 1024 apart", () => {
  expect(placeInOrder(named([undefined, 5, undefined])).map(({ sortIndex }) => sortIndex)).toEqual([
    -1019, 5, 1029,
  ]);
});
