import { act, fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { BackHandler, Platform, TextInput } from "react-native";

import { disk } from "@/test-support/expo-sqlite";
import { install, launch, pass, press, query, type } from "@/test-support/phone";

const rows = () => screen.queryAllByLabelText(/^Option \d+$/).map((field) => field.props.value);
const stored = () =>
  query("SELECT label FROM options WHERE NOT deleted ORDER BY sortIndex").map(({ label }) => label);

async function edit(labels = ["Soup", "Salad"]) {
  await install({ groups: [{ name: "Lunch", labels }] });
  await launch();
  await press("Edit group");
}

test("Return adds the next row, and a row never typed in is dropped", async () => {
  await edit();
  await fireEvent(screen.getByLabelText("Option 1"), "submitEditing");
  await type("Option 2", "  Fish   pie ");
  await press("Add option");
  expect(rows()).toEqual(["Soup", "  Fish   pie ", "Salad", ""]);
  await press("Save");
  expect(stored()).toEqual(["Soup", "Fish pie", "Salad"]);
  expect(screen.getByRole("button", { name: "Draw" })).toBeEnabled();
});

test("a blank or overlong field is refused where it is, and nothing is written", async () => {
  await edit();
  await type("Option 1", " \u200B");
  await type("Option 2", "x".repeat(61));
  await type("Name", "");
  expect(screen.getByText("Use at most 60 characters.")).toBeTruthy();
  expect(screen.queryByText(/can't be blank/)).toBeNull();

  await press("Save");
  expect(screen.getByText(/can't be blank/)).toBeTruthy();
  expect(screen.getByText("Give the group a name.")).toBeTruthy();
  expect(stored()).toEqual(["Soup", "Salad"]);
});

test("a failed save keeps the draft, and its retry saves what has been typed since", async () => {
  await edit();
  await type("Option 1", "Stew");
  disk.file.exec("PRAGMA query_only = ON");
  await press("Save");
  expect(screen.getByText(/Couldn't save/)).toBeTruthy();

  disk.file.exec("PRAGMA query_only = OFF");
  await type("Option 2", "Pie");
  await press("Try again");
  expect(stored()).toEqual(["Stew", "Pie"]);
});

test("an offer to retry does not follow to another screen", async () => {
  await launch();
  disk.file.exec("PRAGMA query_only = ON");
  await press("From template");
  await press("Coin Flip");
  expect(screen.getByRole("button", { name: "Try again" })).toBeTruthy();
  await press("New group");
  await press("Blank");
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("a double tap on Save makes one group", async () => {
  await launch();
  await press("Blank");
  await type("Name", "Once");
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => void [save.props.onClick({}), save.props.onClick({})]);
  await pass();
  expect(query("SELECT name FROM groups")).toEqual([{ name: "Once" }]);
});

test("going back asks first, and Discard leaves nothing behind", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const goBack = () =>
    Platform.OS === "android" ? act(async () => void listen.mock.lastCall[1]()) : press("Back");
  await edit();
  await type("Option 1", "Stew");
  await goBack();
  await press("Keep");
  expect(rows()).toEqual(["Stew", "Salad"]);

  await goBack();
  await press("Discard");
  await press("Edit group");
  expect(rows()).toEqual(["Soup", "Salad"]);
});

test("rows move and go without a gesture", async () => {
  await edit(["A", "B", "C"]);
  await press("Move or delete row 1");
  await press("Move down");
  await press("Close");
  await press("Move or delete row 3");
  await press("Delete");
  await press("Save");
  expect(stored()).toEqual(["B", "A"]);
});

test("a new row takes the cursor once it has had time to attach", async () => {
  await edit();
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await press("Add option");
  expect(focus).not.toHaveBeenCalled();
  await pass(250);
  expect(focus).toHaveBeenCalledTimes(1);
});

test("on Android, a field leaves touches to its row's swipe until it has the cursor", async () => {
  const covers = () => screen.queryAllByTestId("row-cover", { includeHiddenElements: true }).length;
  await edit();
  expect(covers()).toBe(Platform.OS === "android" ? 2 : 0);
  await fireEvent(screen.getByLabelText("Option 1"), "focus");
  expect(covers()).toBe(Platform.OS === "android" ? 1 : 0);
});

test("a paste says what it cut and what did not fit", async () => {
  await edit();
  getStringAsync.mockResolvedValueOnce(["x".repeat(70), ...Array(102).fill("Pie")].join("\n"));
  await press("Paste list");
  expect(
    screen.getByText(
      /Added 98 options\. 1 line over 60 characters was shortened\. 5 lines didn't fit/,
    ),
  ).toBeTruthy();
  expect(screen.getByRole("button", { name: "Add option" })).toBeDisabled();
  expect(screen.getByText("A group holds up to 100 options.")).toBeTruthy();
});

test.each([
  [/can't read the clipboard/, () => Promise.reject(new Error("denied"))],
  [/nothing to paste/, async () => " \n"],
  [/over 1 MB/, async () => "a\n".repeat(600_000)],
])("a clipboard that cannot be used gets the message %s and a box", async (message, read) => {
  await edit();
  getStringAsync.mockImplementationOnce(read);
  await press("Paste list");
  expect(screen.getByText(message)).toBeTruthy();
  await type("One option per line", "- Pie\n- Stew");
  await press("Add");
  expect(rows()).toEqual(["Soup", "Salad", "Pie", "Stew"]);
});

test("a group deleted elsewhere can be saved as a new one", async () => {
  await edit();
  await type("Option 1", "Stew");
  disk.file.exec("UPDATE groups SET deleted = 1; UPDATE options SET deleted = 1");
  await press("Save");
  await press("Save as new group");
  expect(stored()).toEqual(["Stew", "Salad"]);
  expect(screen.getByRole("heading", { name: "Lunch" })).toBeTruthy();
});
