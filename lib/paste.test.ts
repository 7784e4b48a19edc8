import { array, assert, constantFrom, integer, property, string } from "fast-check";

import cases from "@/protocol/fixtures/pasted-lists.json";
import { LIMITS } from "@/protocol/limits";
import { lengthProblem, tidyText } from "@/protocol/text";

import { parsePastedList } from "./paste";

const MEGABYTE = 1024 * 1024;
const labelsOf = (text) => parsePastedList(text, 100).labels;

test.each(cases)("$name", ({ text, expect: labels }) => {
  expect(parsePastedList(text, 100)).toEqual({
    kind: "list",
    labels,
    cutCount: 0,
    overflowCount: 0,
    isCommaLine: false,
  });
});

test.each([
  ["a title without a colon", "Dinner\n☐ Soup\n☑ Pie", ["Soup", "Pie"]],
  ["an excerpt of a numbered list", "7) Soup\n8) Pie", ["Soup", "Pie"]],
  ["a selection that missed the first marker", "Soup\n2. Pie\n3. Rice", ["Soup", "Pie", "Rice"]],
  ["a deleted number", "1. Soup\n2. Pie\n4. Rice", ["Soup", "Pie", "Rice"]],
  ["a line added under a list", "Dinner:\n- Soup\n- Pie\nRice", ["Soup", "Pie", "Rice"]],
  ["an empty last bullet", "- Soup\n- Pie\n- ", ["Soup", "Pie"]],
  ["dashes with no space", "-Soup\n-Pie", ["Soup", "Pie"]],
  ["nested markers", "1. Soup\n  a. Leek\n  b. Pea\n2. Pie", ["Soup", "Leek", "Pea", "Pie"]],
  ["a single bullet", "•\tSoup", ["Soup"]],
  ["a cell with a line break", '"Fish\nand chips"\r\n"12"" pie"', ["Fish and chips", '12" pie']],
])("reads %s", (_, text, labels) => expect(labelsOf(text)).toEqual(labels));

test.each([
  ["Dinner:", "Soup", "Pie"],
  ["+", "-", "*"],
  ["1:00", "2:00", "3:00"],
  ["1. Mai", "3. Oktober", "24. Dezember"],
  ["1998: France", "1999: Chile"],
  ['"Heroes"', '"Help"'],
])("keeps %j and its neighbours as they are", (...lines) => {
  expect(labelsOf(lines.join("\n"))).toEqual(lines);
});

test("counts the labels it cut and the lines that did not fit", () => {
  const long = "👨‍👩‍👧‍👦".repeat(61);
  expect(parsePastedList(`Title:\n- ${long}\n- Soup\n- ${long}\n- Pie`, 2)).toMatchObject({
    labels: ["👨‍👩‍👧‍👦".repeat(60), "Soup"],
    cutCount: 1,
    overflowCount: 2,
  });
  expect(parsePastedList("Soup\nPie", 0)).toMatchObject({ labels: [], overflowCount: 2 });
});

test("one line with commas stays one option, and says so", () => {
  expect(parsePastedList("Soup, pie\n", 9)).toMatchObject({
    labels: ["Soup, pie"],
    isCommaLine: true,
  });
});

test.each(["", " \n\t\r\n", "\u200B"])("%j is empty", (text) => {
  expect(parsePastedList(text, 100)).toEqual({ kind: "empty" });
});

test("refuses more than a megabyte, counted in bytes", () => {
  expect(parsePastedList("a".repeat(MEGABYTE + 1), 100).kind).toBe("tooLarge");
  expect(parsePastedList("火".repeat(MEGABYTE / 2), 100).kind).toBe("tooLarge");
});

test.each([
  ["a\n", MEGABYTE / 2],
  ["a\t", MEGABYTE / 2],
  ["- a\n", MEGABYTE / 4],
  ['"a\nb', MEGABYTE / 4 + 1],
  ["\u0301\u0316", 1],
])("accounts for every line in a megabyte of %j", (unit, lineCount) => {
  const list = parsePastedList(unit.repeat(MEGABYTE / Buffer.byteLength(unit)), 100);
  expect(list.labels.length + list.overflowCount).toBe(lineCount);
});

test("any text gives valid labels that fit the room", () => {
  const piece = constantFrom("\n", "\t", "- ", "1. ", "2. ", '"', "\u200D", "x".repeat(59), " ");
  const texts = array(
    array(piece).chain((parts) => string({ unit: "binary" }).map((tail) => parts.join("") + tail)),
  );
  assert(
    property(texts, integer({ min: 0, max: 5 }), (parts, room) => {
      const { labels = [] } = parsePastedList(parts.join("\n"), room);
      expect(labels.length).toBeLessThanOrEqual(room);
      for (const label of labels) {
        expect([tidyText(label), lengthProblem(label, LIMITS.label)]).toEqual([label, null]);
      }
    }),
  );
});
