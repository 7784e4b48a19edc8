import { anOption, at } from "@/test-support/sync-records";

import { mergePulled } from "./merge";

const local = anOption({ label: "Mine", updatedAt: at(5) });
const pulled = (seconds, fields = { label: "Theirs" }) => ({
  ...local,
  ...fields,
  updatedAt: at(seconds),
});
const BLANK_TOMBSTONE = { label: "", deleted: true };

test("the later stamp wins, and a tie goes to the server", () => {
  expect(mergePulled(pulled(6), local)).toEqual(pulled(6));
  expect(mergePulled(pulled(5), local)).toEqual(pulled(5));
  expect(mergePulled(pulled(4), local)).toBeNull();
});

test("a tombstone beats an older edit and leaves the device its text", () => {
  expect(mergePulled(pulled(6, BLANK_TOMBSTONE), local)).toEqual(pulled(6, { deleted: true }));
  expect(mergePulled(pulled(4, BLANK_TOMBSTONE), local)).toBeNull();
});

test("a later edit revives a tombstone", () => {
  expect(mergePulled(pulled(6), { ...local, deleted: true })).toEqual(pulled(6));
});

test("the echo of the device's own record changes nothing", () => {
  expect(mergePulled({ ...local }, local)).toBeNull();
  expect(mergePulled(pulled(5, BLANK_TOMBSTONE), { ...local, deleted: true })).toBeNull();
});
