import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { disk, openDatabaseAsync } from "@/test-support/expo-sqlite";
import { install, launch, press, pressChip, query } from "@/test-support/phone";

const groups = [
  { name: "Lunch", labels: ["Soup", "Salad"] },
  { name: "Films", labels: ["Alien", "Heat"] },
];
const title = (name) => screen.getByRole("heading", { name });

test("a fresh install has no groups, and a template is stored only once it is picked", async () => {
  await launch();
  expect(screen.getByText("Create your first group")).toBeTruthy();
  await press("From template");
  expect(query("SELECT * FROM groups")).toEqual([]);

  await press("Dice 1-6");
  expect(title("Edit group")).toBeTruthy();
  expect(query("SELECT name, emoji, templateKey FROM groups")).toEqual([
    { name: "Dice 1-6", emoji: "🎲", templateKey: "dice" },
  ]);
  expect(query("SELECT label FROM options ORDER BY sortIndex").map(({ label }) => label)).toEqual([
    ..."123456",
  ]);
});

test("the last-used group opens again", async () => {
  await install({ groups });
  await launch();
  await pressChip("Films");
  await screen.unmount();
  await launch();
  expect(title("Films")).toBeTruthy();
});

test.each([JSON.stringify({ lastGroupId: "gone", spinSeconds: "fast" }), "{not json"])(
  "with settings %s, the first group opens",
  async (stored) => {
    await install({ groups });
    await AsyncStorage.setItem("settings", stored);
    await launch();
    expect(title("Lunch")).toBeTruthy();
  },
);

test("a database that will not open gives a retry, and loses nothing", async () => {
  await install({ groups });
  openDatabaseAsync.mockRejectedValueOnce(new Error("disk I/O error"));
  await launch();
  expect(screen.getByText(/Nothing was deleted/)).toBeTruthy();
  await press("Try again");
  expect(title("Lunch")).toBeTruthy();
});

test("a database from a newer release is left untouched", async () => {
  await install({ groups });
  disk.file.exec("PRAGMA user_version = 999");
  await launch();
  expect(screen.getByText(/newer version/)).toBeTruthy();
  expect(query("SELECT id FROM groups")).toHaveLength(2);
});
