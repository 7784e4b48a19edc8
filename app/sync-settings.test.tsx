import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { environment } from "@/constants/environment";
import { formatLinkCode } from "@/lib/sync/link-code";
import { HttpError } from "@/protocol/http-error";
import { cloudAt } from "@/services/sync.service";
import { useSyncStore } from "@/store/sync.store";
import { install, launch, moveApp, pass, press, query, type } from "@/test-support/phone";
import { aGroup, batchOf, newKey } from "@/test-support/sync-records";
import { CloudStandIn } from "@/test-support/sync-stand-in";

jest.mock("@/services/sync.service", () => ({ cloudAt: jest.fn() }));

const groups = [{ name: "Lunch", labels: ["Soup", "Salad"] }];
const shows = (text) => expect(screen.getByText(text)).toBeTruthy();
const storedKey = () => query("SELECT value FROM sync_key")[0]?.value;
let cloud;

beforeEach(() => {
  cloud = Object.assign(new CloudStandIn(), { erase: jest.fn() });
  cloudAt.mockReset().mockImplementation(() => cloud);
  environment.apiUrl = "https://backend.test";
  useSyncStore.setState(useSyncStore.getInitialState());
  NetInfo.addEventListener.mockClear();
});

async function start(settings = { syncOn: true }) {
  await install({ groups, settings });
  await launch();
}

async function openSettings(settings) {
  await start(settings);
  await press("Settings");
}

async function switchSync(isOn) {
  await fireEvent(screen.getByLabelText("Cloud sync"), "valueChange", isOn);
  await pass();
}

const setConnected = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.calls.forEach(([hear]) => hear({ isConnected })));

async function callsDuring(action) {
  cloud.calls.length = 0;
  await action();
  await pass();
  return cloud.calls;
}

test("sync is off until it is turned on, and silent again once it is turned off", async () => {
  await openSettings({});
  await moveApp("active");
  await pass(60_000);
  expect([cloud.calls, storedKey()]).toEqual([[], undefined]);

  await switchSync(true);
  shows("Synced");
  expect(cloud.records()).toMatchObject([{ name: "Lunch" }, { label: "Soup" }, { label: "Salad" }]);
  expect(storedKey()).toMatch(/^[0-9a-f]{32}$/);

  await switchSync(false);
  expect(await callsDuring(() => moveApp("active"))).toEqual([]);
  expect(await callsDuring(() => pass(60_000))).toEqual([]);
});

test("a cycle runs on launch, every 30 s while open, and on return to the foreground", async () => {
  expect(await callsDuring(start)).toEqual(["pull", "push"]);
  expect(await callsDuring(() => pass(29_000))).toEqual([]);
  expect(await callsDuring(() => pass(1_000))).toEqual(["pull"]);
  await moveApp("background");
  expect(await callsDuring(() => pass(90_000))).toEqual([]);
  expect(await callsDuring(() => moveApp("active"))).toEqual(["pull"]);
});

test("edits go a second after the last one, or at once when the app is left", async () => {
  await start();
  const edits = async () => {
    for (const mode of ["Scroll", "Wheel", "Scroll"]) await press(mode, "radio");
  };
  expect(await callsDuring(edits)).toEqual([]);
  expect(await callsDuring(() => pass(1_000))).toEqual(["pull", "push"]);

  await press("Wheel", "radio");
  expect(await callsDuring(() => moveApp("background"))).toEqual(["pull", "push"]);
});

test("it waits for the network, and syncs on reconnecting", async () => {
  await openSettings();
  cloud.failing = true;
  await setConnected(false);
  shows("Waiting for network");
  cloud.failing = false;
  await setConnected(true);
  shows("Synced");
});

test.each([401, 403, 507])("a %i pauses sync and deletes nothing", async (status) => {
  cloud.refusal = new HttpError(status, "unknown");
  await openSettings();
  shows("Cloud unavailable");
  expect(await callsDuring(() => pass(90_000))).toEqual([]);

  cloud.refusal = null;
  await press("Try again");
  shows("Synced");
  expect(cloud.records()).toHaveLength(3);
});

test("a record that the server rejects is reported", async () => {
  jest.spyOn(cloud, "push").mockImplementation(async (sent) => ({ rejected: [sent.groups[0].id] }));
  await openSettings();
  shows(/wouldn't take 1 item/);
});

test("a build without a backend says so", async () => {
  environment.apiUrl = null;
  await openSettings();
  shows(/built without a server/);
  expect(cloudAt).not.toHaveBeenCalled();
});

test("copying the code turns sync on, and the key outlives a relaunch", async () => {
  await openSettings({});
  await press("Link another device");
  expect(cloud.calls).toEqual([]);
  await press("Copy code");
  const key = storedKey();
  expect(setStringAsync).toHaveBeenLastCalledWith(formatLinkCode(key));

  await screen.unmount();
  useSyncStore.setState(useSyncStore.getInitialState());
  await launch();
  expect(cloudAt.mock.calls.map((call) => call[1])).toEqual([key, key]);
});

test("a pasted code joins that cloud copy, and nothing goes under the old key", async () => {
  await cloud.push(batchOf(aGroup({ name: "Films" })));
  const key = newKey();
  await openSettings({});
  await press("Link another device");
  for (const [text, problem] of [
    [formatLinkCode(key).slice(5), /whole code/],
    [`${key}ZZZZ`, /mistake/],
    [formatLinkCode(storedKey()), /already uses/],
  ]) {
    await type("Code from another device", text);
    await press("Link");
    shows(problem);
  }

  await type("Code from another device", formatLinkCode(key));
  await press("Link");
  expect([storedKey(), ...cloudAt.mock.calls.map((call) => call[1])]).toEqual([key, key]);
  expect(cloud.records()).toHaveLength(4);
  await press("Back");
  expect(screen.getByLabelText("Groups").children).toHaveLength(2);
});

test("a failed erase changes nothing; one that works turns sync off and drops the key", async () => {
  await openSettings();
  const key = storedKey();
  cloud.erase.mockRejectedValueOnce(new TypeError("Network request failed"));
  await press("Erase cloud copy");
  await press("Erase");
  shows(/Couldn't erase/);
  shows("Synced");
  expect(storedKey()).toBe(key);

  await press("Erase cloud copy");
  await press("Erase");
  shows("Off");
  expect(storedKey()).toBeUndefined();
  expect(query("SELECT name FROM groups WHERE NOT deleted")).toEqual([{ name: "Lunch" }]);
});

test("a group deleted elsewhere takes its results with it", async () => {
  await start({ syncOn: true, spinSeconds: 2 });
  await press("Draw");
  await pass(2_500);
  expect(query("SELECT * FROM results")).toHaveLength(1);

  const updatedAt = new Date().toISOString();
  await cloud.push(batchOf({ ...cloud.records()[0], deleted: true, updatedAt }));
  await moveApp("active");
  await pass();
  shows("Create your first group");
  expect(query("SELECT * FROM results")).toEqual([]);
});
