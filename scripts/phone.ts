import { spawn } from "node:child_process";

import { serve } from "@/server/cli/serve";

import { EXPO_CLI, ROOT } from "./project";

const PORT = process.env.PORT || "8080";

/** The app finds the backend on the machine that serves its code, so only the port is passed on. */
async function start(): Promise<void> {
  await serve({ variables: { HOST: "0.0.0.0", ...process.env, PORT }, allowStandIn: true });

  const expo = spawn(process.execPath, [EXPO_CLI, "start", ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_DEV_API_PORT: PORT },
  });
  expo.on("exit", (code) => process.exit(code ?? 0));
  process.on("exit", () => expo.kill());
}

void start();
