import * as fc from "fast-check";

import { aGroup, anOption, batchOf } from "@/test-support/sync-records";

import { screenRecords } from "./record-schema";

const FAMILY = "👨‍👩‍👧‍👦";

test("passes what the app writes unchanged", () => {
  const batch = batchOf(
    aGroup({ name: FAMILY.repeat(40), emoji: "🏴󠁧󠁢󠁷󠁬󠁳󠁿", templateKey: "dice" }),
    anOption({ label: `<b>'; DROP TABLE "options"`, sortIndex: -Number.MAX_SAFE_INTEGER }),
  );
  expect(screenRecords(batch)).toEqual({ valid: batch, rejected: [] });
});

test.each([
  ["a blank name", { name: " \u200B " }],
  ["a long name", { name: "x".repeat(41) }],
  ["two emoji", { emoji: "🍜🍜" }],
  ["an unknown mode", { preferredMode: "dice" }],
  ["a sentence as template key", { templateKey: "not a key" }],
  ["a fractional order", { sortIndex: 0.5 }],
  ["an order past the safe integers", { sortIndex: 2 ** 53 }],
  ["a date without a time", { updatedAt: "2026-01-01" }],
  ["a time past the year 9999", { updatedAt: "9999-12-31T23:59:59-01:00" }],
  ["a time that Date cannot read", { createdAt: "2026-01-01T00:00:00+01" }],
  ["an id that is no UUID", { id: "1" }],
  ["no tombstone flag", { deleted: undefined }],
])("rejects a group with %s and keeps its neighbour", (_, fields) => {
  const [bad, good] = [aGroup(fields), aGroup()];
  expect(screenRecords(batchOf(bad, good))).toEqual({ valid: batchOf(good), rejected: [bad.id] });
});

test("tidies text and times, and drops unknown fields", () => {
  const option = anOption({ label: "Café", updatedAt: "2026-01-01T00:00:00.000Z" });
  const untidy = { label: " Cafe\u0301\0\n", updatedAt: "2026-01-01T02:00:00+02:00", extra: 1 };
  expect(screenRecords(batchOf({ ...option, ...untidy })).valid).toEqual(batchOf(option));
});

test("blanks tombstones", () => {
  const group = aGroup({ deleted: true, templateKey: "eat" });
  const option = anOption({ deleted: true, label: undefined });
  expect(screenRecords(batchOf(group, option)).valid).toEqual(
    batchOf({ ...group, name: "", emoji: "", templateKey: null }, { ...option, label: "" }),
  );
});

test("rejects any other value without throwing", () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(screenRecords({ groups: [value], options: [value] }).rejected).toHaveLength(2);
    }),
  );
});

// The app screens what it pulls, so a stored record that failed a second time would stop sync.
test("passes unchanged whatever it has passed once", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 70 }), (label) => {
      const { valid } = screenRecords(batchOf(anOption({ label })));
      expect(screenRecords(valid)).toEqual({ valid, rejected: [] });
    }),
    { numRuns: 1000 },
  );
});
