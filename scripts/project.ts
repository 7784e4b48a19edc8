import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

export const ROOT = resolve(__dirname, "..");

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** For Expo commands that need no network. They report nothing either. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    stdio: "inherit",
    env: EXPO_ENV,
  });
}
