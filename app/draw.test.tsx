import { act, screen } from "@testing-library/react-native";
import { getRandomValues } from "expo-crypto";
import { AccessibilityInfo, Dimensions } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { disk } from "@/test-support/expo-sqlite";
import {
  drag,
  install,
  launch,
  moveApp,
  pass,
  press,
  pressChip,
  query,
  reduceMotion,
} from "@/test-support/phone";

const LABELS = ["Ramen", "Pizza", "Tacos", "Sushi"];
const SPIN_MS = 2100;
const hidden = { includeHiddenElements: true };

async function start(labels = LABELS) {
  await install({
    groups: [
      { name: "Lunch", labels },
      { name: "Other", labels: LABELS },
    ],
    settings: { spinSeconds: 2 },
  });
  await launch();
}
const transformOf = (element) => Object.values(getAnimatedStyle(element).transform[0])[0];
const degrees = () => parseFloat(transformOf(screen.getByTestId("wheel", hidden)));
const underPointer = (labels = LABELS) =>
  labels.at(Math.round((-degrees() / 360) * labels.length) % labels.length);
const shown = () => screen.queryByTestId("result-label")?.props.children;
const stored = () =>
  query("SELECT labelSnapshot FROM results ORDER BY sequence").map((row) => row.labelSnapshot);

async function draw(button = "Draw") {
  await press(button);
  await pass(SPIN_MS);
  return shown();
}

test("the winner comes from the secure source; pointer, card, database and screen reader agree", async () => {
  await start();
  getRandomValues.mockImplementationOnce(() => Uint8Array.of(0, 2));
  await press("Draw");
  expect([shown(), stored()]).toEqual([undefined, ["Tacos"]]);

  await pass(SPIN_MS);
  expect([shown(), underPointer()]).toEqual(["Tacos", "Tacos"]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Result: Tacos");
  expect(
    screen.getByRole("img", { name: "Wheel with 4 options: Ramen, Pizza, Tacos, Sushi" }),
  ).toBeTruthy();

  await screen.unmount();
  await launch();
  expect([shown(), underPointer()]).toEqual(["Tacos", "Tacos"]);
});

test("the same winner twice still spins, from where the wheel stopped", async () => {
  await start();
  getRandomValues.mockImplementationOnce(() => Uint8Array.of(0, 1));
  await draw();
  const rest = degrees();
  getRandomValues.mockImplementationOnce(() => Uint8Array.of(0, 1));
  await press("Draw again");
  expect(degrees() - rest).toBeGreaterThanOrEqual(0);
  expect(degrees() - rest).toBeLessThan(45);
  await pass(1800);
  expect(degrees() - rest).toBeGreaterThan(1000);
  await pass(300);
  expect(stored()).toEqual(["Pizza", "Pizza"]);
});

test("during a spin, drawing, dragging, editing and switching are ignored", async () => {
  await start();
  await press("Draw");
  for (const button of ["Draw", "Edit group", "Settings", "New group"]) await press(button);
  await press("Scroll", "radio");
  await pressChip("Other");
  await drag("spin", [{ x: 300, y: 170, changeY: 40, velocityY: 900 }]);
  await pass(SPIN_MS);

  expect(screen.getByRole("heading", { name: "Lunch" })).toBeTruthy();
  expect(stored()).toEqual([underPointer()]);
});

test("leaving mid-spin gives one result, and Draw works on return", async () => {
  await start();
  await press("Draw");
  await pass(500);
  await moveApp("background");
  await moveApp("active");
  await pass();
  expect(stored()).toEqual([shown()]);
  expect(underPointer()).toBe(shown());

  await press("Draw");
  await pass(1700);
  expect(shown()).toBeUndefined();
  await pass(400);
  expect(stored()).toEqual([expect.any(String), shown()]);
});

test("under Reduce Motion the result comes without a spin", async () => {
  await start();
  await reduceMotion(true);
  await press("Draw");
  const before = degrees();
  await pass(100);
  expect(degrees()).toBe(before);
  await pass(100);
  await pass();
  expect(stored()).toEqual([shown()]);
  expect(underPointer()).toBe(shown());
});

test("removed options stay out until they are all put back, and the last two cannot go", async () => {
  await start();
  const first = await draw();
  const second = await draw("Remove this option and draw again");
  const third = await draw("Remove this option and draw again");
  const left = LABELS.filter((label) => label !== first && label !== second);
  expect(underPointer(left)).toBe(third);
  expect(screen.getByRole("button", { name: "Remove this option and draw again" })).toBeDisabled();
  expect(screen.getByText("A draw needs 2 options")).toBeTruthy();

  await press("Put back 2 options");
  await pass();
  expect(screen.getByRole("img", { name: new RegExp(LABELS.join(", ")) })).toBeTruthy();
  expect(underPointer()).toBe(third);
});

test("a result that cannot be stored is still shown, with a retry", async () => {
  await start();
  disk.file.exec("PRAGMA query_only = ON");
  const winner = await draw();
  expect(screen.getByText(/Couldn't save/)).toBeTruthy();

  disk.file.exec("PRAGMA query_only = OFF");
  await press("Try again");
  expect(stored()).toEqual([winner]);
});

test.each([1, 2])(
  "at text scale %i, a reel of 100 has few cells and stops centred on the winner",
  async (fontScale) => {
    const window = Dimensions.get("window");
    await act(() => Dimensions.set({ window: { ...window, fontScale } }));
    await start(Array.from({ length: 100 }, (_, index) => `Item ${index}`));
    const winner = await draw();
    await pass();

    const cells = screen.getAllByTestId("reel-cell", hidden);
    const scrolled = transformOf(screen.getByTestId("reel", hidden));
    const middle = cells.filter((cell) => Math.abs(transformOf(cell) + scrolled) < 1);
    expect(cells.length).toBeLessThanOrEqual(9);
    expect(middle).toHaveLength(1);
    expect(middle[0].children[0]).toHaveAnimatedProps({ text: winner });
    await act(() => Dimensions.set({ window }));
  },
);
