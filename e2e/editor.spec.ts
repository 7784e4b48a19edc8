import { expect } from "@playwright/test";

import { type App, numbered } from "./support/app";
import { centreOf, touch } from "./support/finger";
import { test } from "./support/test";

async function edit(app: App, labels = ["A", "B", "C", "D"]) {
  await app.open();
  await app.addGroup("Lunch", labels);
  await app.button("Edit group").click();
  await expect.poll(app.rows).toEqual(labels);
}

test("a group is made from the keyboard alone, and its text stays text", async ({ app, page }) => {
  const labels = ["<b>Bold</b>", "Robert'); --", "火锅 👨‍👩‍👧‍👦"];
  await app.open();
  await app.newGroup("Blank");
  await expect(app.field("Name")).toBeFocused();
  for (const text of ["<i>Mine</i>", ...labels]) {
    await page.keyboard.insertText(text);
    await page.keyboard.press("Enter");
  }
  await app.button("Emoji 🎯").click();
  await app.field("Or type any emoji").fill("🦉");
  await app.save();

  await page.reload();
  await expect(app.chip("🦉 <i>Mine</i>")).toBeVisible();
  await app.button("Edit group").click();
  await expect.poll(app.rows).toEqual(labels);
});

test("Save goes to a blank row, which says what is wrong", async ({ app, page }) => {
  await edit(app, numbered(40));
  await app.field("Option 35").fill(" ");
  await app.field("Option 1").click();
  await app.button("Save").click();
  await expect(app.field("Option 35")).toBeFocused();
  await expect(page.getByText(/can't be blank/)).toBeInViewport({ ratio: 1 });
});

test("the row being typed stays in view when a keyboard takes half the screen", async ({
  app,
  page,
}) => {
  await edit(app, numbered(20));
  await app.field("Option 9").click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(app.field("Option 9")).toBeInViewport({ ratio: 1 });
  await page.keyboard.press("Enter");
  await expect(app.field("Option 10")).toBeFocused();
  await expect(app.field("Option 10")).toBeInViewport({ ratio: 1 });
});

test("a finger drags a row by its handle", async ({ app, page }) => {
  await edit(app);
  const finger = await touch(page, await centreOf(app.button("Move or delete row 1")));
  await finger.moveBy(0, 115);
  await finger.lift();
  await expect.poll(app.rows).toEqual(["B", "C", "A", "D"]);
  await app.save();
  await expect(page.getByRole("img")).toHaveAccessibleName(/B, C, A, D/);
});

test("a row held at the edge scrolls the list", async ({ app, page }) => {
  await edit(app, numbered(30));
  const finger = await touch(page, await centreOf(app.button("Move or delete row 1")));
  await finger.moveBy(0, 540);
  await expect(app.field("Option 30")).toBeInViewport();
  await finger.lift();
  await expect.poll(async () => (await app.rows()).indexOf("Item 1")).toBeGreaterThan(26);
});

test("a short swipe shows Delete, a long one deletes, and a vertical one scrolls", async ({
  app,
  page,
}) => {
  await edit(app, numbered(20));
  async function swipe(row, dx, dy) {
    const { x, y } = await centreOf(app.field(`Option ${row}`));
    const finger = await touch(page, { x: x + 100, y });
    await finger.moveBy(dx, dy);
    await finger.lift();
  }
  await swipe(1, -90, 0);
  await app.button("Delete").tap();
  await swipe(2, -260, 0);
  await expect.poll(app.rows).toEqual(["Item 2", ...numbered(20).slice(3)]);
  await swipe(9, 0, -400);
  await expect(app.field("Option 1")).not.toBeInViewport();
});

test("a row moves by keyboard", async ({ app }) => {
  await edit(app);
  await app.button("Move or delete row 4").press("Enter");
  await app.button("Move up").press("Enter");
  await app.button("Move up").press("Enter");
  await app.page.keyboard.press("Escape");
  await expect.poll(app.rows).toEqual(["A", "D", "B", "C"]);
});

test("the header's Back and the browser's Back both ask first", async ({ app, page }) => {
  await edit(app);
  await app.field("Option 1").fill("Changed");
  for (const goBack of [
    () => app.button("Back").click(),
    () => page.goBack(),
    () => page.goBack(),
  ]) {
    await goBack();
    await app.button("Keep").click();
    await expect(app.field("Option 1")).toHaveValue("Changed");
  }
  await page.goBack();
  await app.button("Discard").click();
  await app.newGroup("Blank");
  await expect.poll(app.rows).toEqual([""]);
  await page.goBack();
  await expect(app.button("Draw")).toBeVisible();
});

test("closing the page with unsaved changes asks first", async ({ app, page }) => {
  await edit(app);
  await app.field("Option 1").pressSequentially("x");
  const asked = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe("beforeunload");
  await (await asked).dismiss();
});

test("reloading the editor's address opens Draw", async ({ app, page }) => {
  await edit(app);
  await page.reload();
  await expect(app.button("Draw")).toBeVisible();
});

test("Paste list strips markers, hints at commas, and offers a box when it cannot read", async ({
  app,
  page,
}) => {
  await edit(app, ["A"]);
  await app.paste("Dinner:\r\n1. Pie\r\n2. 7 Wonders\r\n");
  await expect(page.getByText("Added 2 options.")).toBeVisible();
  await app.paste("Tea, coffee, juice");
  await expect(page.getByText(/put one per line/)).toBeVisible();

  await page.evaluate(() => {
    navigator.clipboard.readText = navigator.clipboard.read = () =>
      Promise.reject(new DOMException("Denied", "NotAllowedError"));
  });
  await app.button("Paste list").click();
  await app.field("One option per line").fill("Soup");
  await app.button("Add").click();
  await expect.poll(app.rows).toEqual(["A", "Pie", "7 Wonders", "Tea, coffee, juice", "Soup"]);
});
