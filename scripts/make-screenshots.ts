import { join } from "node:path";

import { chromium } from "@playwright/test";

import { App } from "@/e2e/support/app";
import { spawnBackend, SQLITE } from "@/test-support/backend-process";

import { browserOptions } from "./chromium";
import { ROOT } from "./project";

async function makeScreenshots(): Promise<void> {
  const storage = await SQLITE.create();
  const backend = await spawnBackend(storage.variables, "local");
  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
  });
  const app = new App(page, backend.url);
  async function capture(name: string): Promise<void> {
    await page.waitForTimeout(600);
    await page.screenshot({ path: join(ROOT, `docs/images/${name}.png`) });
  }

  await app.open();
  await app.addTemplate("What to Eat");
  await app.draw();
  await capture("wheel");

  await app.newGroup("Ask AI");
  await app.field("Topic").fill("Board games");
  await app.field("How many").fill("24");
  await app.button("Generate").click();
  await capture("suggestions");
  await app.button("Add selected").click();
  await app.draw();
  await capture("reel");

  await app.chip("What to Eat").click();
  await app.button("Edit group").click();
  await capture("editor");

  await browser.close();
  await backend.stop();
  await storage.remove();
}

void makeScreenshots();
