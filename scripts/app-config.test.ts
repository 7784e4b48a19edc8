import { execFileSync } from "node:child_process";

import { EXPO_CLI, EXPO_ENV, ROOT } from "./project";

const config = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI, "config", "--type", "introspect", "--json"], {
    cwd: ROOT,
    env: EXPO_ENV,
    encoding: "utf8",
  }),
);
const { android, ios } = config._internal.modResults;

test("Android asks only for the network, vibration and audio settings, and runs no service", () => {
  const { "uses-permission": permissions, application } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  expect(asked.sort()).toEqual([
    "android.permission.INTERNET",
    "android.permission.MODIFY_AUDIO_SETTINGS",
    "android.permission.VIBRATE",
  ]);
  expect(application[0].service ?? []).toEqual([]);
});

test("iOS asks for nothing, and has no background mode", () => {
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
  ).toEqual([]);
});

test("Android keeps the light, left-to-right layout whatever the system's settings", () => {
  const strings = Object.fromEntries(
    android.strings.resources.string.map(({ $, _ }) => [$.name, _]),
  );
  expect(strings).toMatchObject({
    expo_system_ui_user_interface_style: "light",
    ExpoLocalization_supportsRTL: "false",
  });
});
