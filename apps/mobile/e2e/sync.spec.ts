import { AxeBuilder } from "@axe-core/playwright";

import {
  addTask,
  button,
  checkbox,
  expect,
  expectBackAt,
  expectOutline,
  field,
  goBack,
  openPlanner,
  row,
  saveTask,
  test,
} from "./support/planner";
import {
  answerFolderDialog,
  readFolder,
  syncFromSettings,
  writeFolder,
} from "./support/sync-folder";

const SYNC_OFF = "Sync off — tasks stay on this device";

async function openWithFolder(page, options = {}) {
  await openPlanner(page, options);
  await answerFolderDialog(page);
  await syncFromSettings(page, "Choose sync folder");
}

/** Does the work of the user's drive, which copies each new file to the other computer. */
async function carryFiles(from, to) {
  await syncFromSettings(from);
  const there = new Map(await readFolder(to));
  await writeFolder(
    to,
    (await readFolder(from)).filter(([name, text]) => there.get(name) !== text),
  );
  await syncFromSettings(to);
}

async function editTask(page, title, fields) {
  await row(page, title).getByTestId("row-title").click();
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
  await saveTask(page);
}

async function deleteTask(page, title) {
  await row(page, title).getByTestId("row-title").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete", exact: true }).click();
  await expect(row(page, title)).toBeHidden();
  await expectBackAt(page);
}

async function renameTag(page, from, to) {
  for (const name of ["Settings", "Tags", from]) await button(page, name).click();
  await field(page, "Name").fill(to);
  await button(page, "Save").click();
  await expect(field(page, "Name")).toBeHidden();
  await expectBackAt(page, "/tags");
  for (const path of ["/settings", "/"]) await goBack(page, path);
}

/** Adds, edits, ticks and deletes a task, and renames a tag. */
async function doEverything(page, owner, [tag, renamed]) {
  await addTask(page, { title: `${owner} draft`, tags: [tag] });
  await addTask(page, { title: `${owner} mistake` });
  await editTask(page, `${owner} draft`, { Title: `${owner} errand` });
  await checkbox(page, `${owner} errand`).click();
  await deleteTask(page, `${owner} mistake`);
  await renameTag(page, tag, renamed);
}

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test("two profiles share every kind of change, and a concurrent edit can be restored", async ({
  browser,
}) => {
  test.slow();
  const newProfile = async () => (await browser.newContext()).newPage();
  const both = [await newProfile(), await newProfile()];
  const [home, office] = both;
  // Offline, the browser's own requests log errors, so only those that the app throws count.
  const thrown = [];
  for (const page of both) page.on("pageerror", (error) => thrown.push(error.message));
  const exchange = async () => {
    await carryFiles(home, office);
    await carryFiles(office, home);
  };
  await openWithFolder(home);
  // Its clock is an hour ahead, so that of two concurrent edits its own is the later.
  await openWithFolder(office, { now: new Date("2027-01-06T10:00:00Z") });

  await test.step("online, in turn", async () => {
    await addTask(home, { title: "Dentist" });
    await doEverything(home, "Home", ["Kids", "School"]);
    await carryFiles(home, office);
    await doEverything(office, "Office", ["Work", "Clinic"]);
    await carryFiles(office, home);
  });

  await test.step("offline, at once", async () => {
    for (const page of both) await page.context().setOffline(true);
    await editTask(home, "Dentist", { Notes: "Bring the forms" });
    await checkbox(office, "Dentist").click();
    await doEverything(home, "Train", ["Self", "Me"]);
    await doEverything(office, "Plane", ["Friends", "Pals"]);
    for (const page of both) await page.context().setOffline(false);
    await exchange();
  });

  const errands = { Home: "School", Train: "Me", Office: "Clinic", Plane: "Pals" };
  const titles = Object.keys(errands).map((owner) => `${owner} errand`);
  for (const page of both) {
    await expectOutline(page, "Today", ["Morning", "Dentist", ...titles]);
    for (const [owner, tag] of Object.entries(errands)) {
      await expect(checkbox(page, `${owner} errand`)).toBeChecked();
      await expect(row(page, `${owner} errand`)).toContainText(tag);
    }
    await expect(page.getByRole("button", { name: /has another version/ })).toHaveCount(1);
  }

  await test.step("restoring the notes that lost to the tick", async () => {
    await button(home, "Settings").click();
    await expectAccessible(home);
    await button(home, "Other versions, 1 task changed in two places at once").click();
    await expect(home.getByText("Bring the forms")).toBeVisible();
    await expectAccessible(home);
    for (const path of ["/settings", "/"]) await goBack(home, path);

    await row(office, "Dentist").getByTestId("row-title").click();
    await button(office, "Restore").click();
    await expect(field(office, "Notes")).toHaveValue("Bring the forms");
    await button(office, "Cancel").click();
    await expectBackAt(office);
    await carryFiles(office, home);
    await expect(checkbox(home, "Dentist")).toBeChecked();
    await expect(home.getByRole("button", { name: /has another version/ })).toHaveCount(0);
    await row(home, "Dentist").getByTestId("row-title").click();
    await expect(field(home, "Notes")).toHaveValue("Bring the forms");
  });
  for (const page of both) await page.context().close();
  expect(thrown).toEqual([]);
});

test("the folder is remembered, and asked for again when the browser drops the grant", async ({
  page,
}) => {
  await openWithFolder(page);
  await page.addInitScript(() => {
    let grant = "prompt";
    FileSystemHandle.prototype.queryPermission = async () => grant;
    FileSystemHandle.prototype.requestPermission = async () => (grant = "granted");
  });
  await page.goto("/settings");
  await expect(page.getByText(SYNC_OFF)).toBeVisible();
  await button(page, "Allow access").click();
  await expect(page.getByText("Syncs with the folder “Planner”")).toBeVisible();
});

test("another folder gets nothing until the user agrees", async ({ page }) => {
  await openWithFolder(page);
  await addTask(page, { title: "Private" });
  await answerFolderDialog(page, "Shared");
  for (const name of ["Settings", "Choose sync folder"]) await button(page, name).click();
  await expect(page.getByText(/^“Shared” is not the folder/)).toBeVisible();
  await button(page, "Sync now").click();
  expect(await readFolder(page)).toEqual([]);
  await button(page, "Merge and sync").click();
  await expect.poll(async () => String(await readFolder(page))).toContain("Private");
});

test("a browser with no folder picker says so", async ({ page }) => {
  await page.addInitScript("delete window.showDirectoryPicker");
  await openPlanner(page);
  await button(page, "Settings").click();
  await expect(page.getByText(/^This browser can't sync to a folder/)).toBeVisible();
  await expect(page.getByText(SYNC_OFF)).toBeVisible();
  await expect(button(page, "Choose sync folder")).toBeHidden();
});
