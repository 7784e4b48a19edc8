import { randomUUID } from "node:crypto";

import { changesOf, draftOf } from "@/lib/draft";
import { moveItem } from "@/lib/ordering";
import { connect } from "@/test-support/node-sqlite";

import { prepareDatabase } from "./database";
import {
  editGroups,
  editOptions,
  insertGroup,
  liveGroups,
  liveOptions,
  saveChanges,
  shiftGroup,
  tombstoneGroup,
} from "./groups";
import { insertResult, resultsOf } from "./results";
import { optionsTable } from "./tables";

let sql;
beforeEach(async () => {
  sql = connect();
  await prepareDatabase(sql);
});

async function add(name, labels = ["A", "B", "C", "D"]) {
  const id = await insertGroup(sql, { name, emoji: "🎯", labels }, randomUUID);
  return read(id);
}
const read = async (id) => ({
  group: (await liveGroups(sql)).find((group) => group.id === id),
  options: await liveOptions(sql, id),
});
const labelsOf = ({ options }) => options.map(({ label }) => label);
const save = (original, edit) =>
  saveChanges(sql, changesOf({ ...draftOf(original), ...edit(draftOf(original)) }, original));

test("users' text stays text", async () => {
  const labels = [
    "Robert'); DROP TABLE options; --",
    '{"a": [1]}',
    "007",
    "1e3",
    "null",
    "true",
    '\\u0041 "x"',
    "👨‍👩‍👧‍👦",
  ];
  const stored = await add("?1 $x", labels);
  expect([stored.group.name, labelsOf(stored)]).toEqual(["?1 $x", labels]);
});

test("a save stamps only what changed, and later than before even if the clock is behind", async () => {
  const original = await add("Lunch");
  const [a, b, c, d] = original.options;
  const clock = jest.spyOn(Date, "now").mockReturnValue(0);
  await save(original, ({ rowIds, labels }) => ({
    rowIds: moveItem(rowIds, 3, 0),
    labels: { ...labels, [b.id]: " B2 " },
  }));
  clock.mockRestore();

  const saved = await read(original.group.id);
  expect(labelsOf(saved)).toEqual(["D", "A", "B2", "C"]);
  expect([saved.group, saved.options[1], saved.options[3]]).toEqual([original.group, a, c]);
  expect(saved.options[0].updatedAt > d.updatedAt && saved.options[2].updatedAt > b.updatedAt).toBe(
    true,
  );
});

test("a save keeps what another device changed while the editor was open", async () => {
  const original = await add("Lunch");
  const [a, b, c] = original.options;
  await editGroups(sql, [{ id: original.group.id, emoji: "🍜" }]);
  await editOptions(sql, [
    { id: a.id, label: "Theirs" },
    { id: b.id, deleted: true },
    { id: c.id, deleted: true },
  ]);
  await save(original, ({ labels }) => ({ name: "Dinner", labels: { ...labels, [c.id]: "Mine" } }));

  const saved = await read(original.group.id);
  expect(saved.group).toMatchObject({ name: "Dinner", emoji: "🍜" });
  expect(labelsOf(saved)).toEqual(["Theirs", "Mine", "D"]);
});

test("deleting leaves tombstones, and a save into a deleted group writes nothing", async () => {
  const original = await add("Lunch");
  await tombstoneGroup(sql, original.group.id);
  expect(await save(original, () => ({ rowIds: ["new"], labels: { new: "E" } }))).toBe(false);
  expect(await liveGroups(sql)).toEqual([]);
  expect((await optionsTable.select(sql)).map(({ deleted }) => deleted)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test("moving a group writes that group alone", async () => {
  const [first, second, third] = [await add("1"), await add("2"), await add("3")].map(
    ({ group }) => group,
  );
  await shiftGroup(sql, third.id, -1);
  expect(await liveGroups(sql)).toEqual([first, expect.objectContaining({ name: "3" }), second]);
});

test("each group keeps its newest 20 results", async () => {
  const draw = (groupId, labelSnapshot) =>
    insertResult(sql, {
      id: randomUUID(),
      groupId,
      optionId: "o",
      labelSnapshot,
      mode: "wheel",
      drawnAt: "same",
    });
  await draw("other", "kept");
  for (let index = 1; index <= 25; index++) await draw("group", String(index));

  expect((await resultsOf(sql, "group")).map(({ labelSnapshot }) => Number(labelSnapshot))).toEqual(
    Array.from({ length: 20 }, (_, index) => 25 - index),
  );
  expect(await resultsOf(sql, "other")).toHaveLength(1);
});
