import { resolve } from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { startBackend } from "@/test-support/backend";

import { App } from "./app";

export const WEB_ROOT = resolve(__dirname, "../../dist/web");

/** Chromium reports failed requests itself, and some tests fail them on purpose. */
const BROWSER_NOISE = /^Failed to load resource/;

export const test = base.extend<{
  backendVariables: Record<string, string>;
  backend: Awaited<ReturnType<typeof startBackend>>;
  app: App;
}>({
  backendVariables: [{}, { option: true }],

  backend: async ({ backendVariables }, provide) => {
    const backend = await startBackend(backendVariables, { allowStandIn: true, webRoot: WEB_ROOT });
    await provide(backend);
    await backend.stop();
  },

  /** Every test also checks that the console stays clean and that no other host is contacted. */
  app: async ({ page, backend }, provide) => {
    const complaints: string[] = [];
    page.on("pageerror", (error) => complaints.push(String(error)));
    page.on("console", (message) => {
      if (!BROWSER_NOISE.test(message.text())) complaints.push(message.text());
    });
    page.context().on("request", (request) => {
      if (new URL(request.url()).origin !== backend.url && request.url().startsWith("http")) {
        complaints.push(`Contacted ${request.url()}`);
      }
    });
    await provide(new App(page, backend.url));
    expect(complaints).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, ...nodes.map(({ html }) => html)])).toEqual([]);
}
