import { readForm, stepCount } from "./suggestion-form";

test("a form is tidied, and its count may be typed in any script", () => {
  expect(readForm({ topic: " board  games ", hints: " ", count: "١٢ " })).toEqual({
    wish: { topic: "board games", hints: "", count: 12 },
    faults: [],
  });
});

test.each(["", "1", "51", "2.5", "-3", "1e1", "five"])("the count %j is at fault", (count) => {
  expect(readForm({ topic: "games", hints: "", count })).toEqual({ wish: null, faults: ["count"] });
});

test.each([
  ["8", 1, "9"],
  ["2", -1, "2"],
  ["99", -1, "50"],
  ["", 1, "8"],
])("%j stepped by %i is %j", (typed, step, next) => expect(stepCount(typed, step)).toBe(next));
