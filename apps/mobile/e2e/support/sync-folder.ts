import { button, expect, goBack } from "./planner";

/** No test can operate the browser's folder dialog, so it answers with a private directory. */
export function answerFolderDialog(page, name = "Planner") {
  return page.evaluate((folder) => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
  }, name);
}

/** The folder's files, as [name, text]. One that the app is writing can't be read for a moment. */
export async function readFolder(page) {
  let found;
  await expect(async () => {
    found = await page.evaluate(async () => {
      const files = [];
      for await (const [name, entry] of await showDirectoryPicker()) {
        if (name.endsWith(".json")) files.push([name, await (await entry.getFile()).text()]);
      }
      return files;
    });
  }).toPass({ timeout: 10_000 });
  return found;
}

export function writeFolder(page, files) {
  return page.evaluate(async (entries) => {
    const folder = await showDirectoryPicker();
    for (const [name, text] of entries) {
      const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await writer.write(text);
      await writer.close();
    }
  }, files);
}

/** Presses a button of the Sync card from the main view, and returns there when it is done. */
export async function syncFromSettings(page, name = "Sync now") {
  await button(page, "Settings").click();
  await button(page, name).click();
  await expect(page.getByText(/^Last synced .* No changes waiting$/)).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Syncing" })).toBeHidden();
  await goBack(page);
}
