// Runs the picked-folder code by itself in Chromium. No test can operate the browser's folder
// dialog, so the dialog is replaced by one that answers with a real directory of private storage.
import { buildSync } from "esbuild";

import { FOLDER_CONTRACT } from "../test/clouds/folder-contract";
import { expect, test } from "./support/planner";

const [bundle] = buildSync({
  entryPoints: ["src/lib/sync/clouds/platform-cloud.web.ts"],
  bundle: true,
  write: false,
  globalName: "clouds",
}).outputFiles;

const PAGE = `<script>
  ${bundle.text}
  var cloud = clouds.platformCloud();
  var directory = async (name) =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
  var failWith = (name) => () => Promise.reject(new DOMException("", name));
  var outcome = (call) =>
    call.then((value) => ({ value }), (error) => ({ problem: error.problem ?? String(error) }));
</script>`;

async function load(page) {
  await page.route("**/picked-folder", (route) =>
    route.fulfill({ contentType: "text/html; charset=utf-8", body: PAGE }),
  );
  await page.goto("/picked-folder");
}

/** Runs `source` in the page, and rejects with the `problem` of a CloudError. */
async function inPage(page, source) {
  const { value, problem } = await page.evaluate(`outcome((async () => ${source})())`);
  if (problem) throw Object.assign(new Error(problem), { problem });
  return value;
}

function account(page) {
  return inPage(page, "cloud.account().then(({ folder, ...rest }) => rest)");
}

async function pick(page, name) {
  await page.evaluate(`window.showDirectoryPicker = () => directory("${name}"); null`);
  expect(await inPage(page, "cloud.connect()")).toBe(true);
  return account(page);
}

async function folderIn(page) {
  await inPage(page, "void (window.folder = (await cloud.account()).folder)");
  const call = (name, ...args) => inPage(page, `folder.${name}(...${JSON.stringify(args)})`);
  return {
    list: () => call("list"),
    read: (file) => call("read", file),
    create: (name, text) => call("create", name, text),
    remove: (file) => call("remove", file),
  };
}

test.beforeEach(({ page }) => load(page));

test.describe("the choice of folder", () => {
  test("is unsupported in a browser without the picker", async ({ page }) => {
    await page.evaluate("delete window.showDirectoryPicker");
    expect(await account(page)).toEqual({ state: "unsupported" });
  });

  test("is remembered across a reload, until the user disconnects", async ({ page }) => {
    expect(await account(page)).toEqual({ state: "not-connected" });
    const picked = await pick(page, "Planner");
    expect(picked).toMatchObject({ state: "ready", label: "Planner" });
    const file = await (await folderIn(page)).create("a.json", "{}");

    await page.reload();
    expect(await account(page)).toEqual(picked);
    expect(await (await folderIn(page)).list()).toEqual([file]);

    await inPage(page, "cloud.disconnect()");
    await page.reload();
    expect(await account(page)).toEqual({ state: "not-connected" });
  });

  test("gives a folder the same identity each time, and another folder another", async ({
    page,
  }) => {
    const first = await pick(page, "Planner");
    expect((await pick(page, "Other")).identity).not.toBe(first.identity);
    await inPage(page, "cloud.disconnect()");
    await page.reload();
    expect(await pick(page, "Planner")).toEqual(first);
  });

  test("stays as it was when the user cancels the picker", async ({ page }) => {
    const picked = await pick(page, "Planner");
    await page.evaluate(`window.showDirectoryPicker = failWith("AbortError"); null`);
    expect(await inPage(page, "cloud.connect()")).toBe(false);
    expect(await account(page)).toEqual(picked);
  });

  test("needs permission when the browser drops the grant, until the user renews it", async ({
    page,
  }) => {
    const picked = await pick(page, "Planner");
    await page.evaluate(`
      var grant = "prompt", answer = "denied";
      FileSystemHandle.prototype.queryPermission = async () => grant;
      FileSystemHandle.prototype.requestPermission = async () => (grant = answer);
      null`);
    expect(await account(page)).toEqual({ state: "needs-permission" });
    expect(await inPage(page, "cloud.renewPermission()")).toBe(false);
    await page.evaluate(`answer = "granted"`);
    expect(await inPage(page, "cloud.renewPermission()")).toBe(true);
    expect(await account(page)).toEqual(picked);
  });
});

test.describe("the picked folder", () => {
  let folder;

  test.beforeEach(async ({ page }) => {
    await pick(page, "Planner");
    folder = await folderIn(page);
  });

  for (const [title, check] of FOLDER_CONTRACT) {
    test(title, async ({ context }) => {
      const other = await context.newPage();
      await load(other);
      await check({ folder, elsewhere: await folderIn(other) });
    });
  }

  test("leaves subfolders out, and lists on past a file that won't open", async ({ page }) => {
    await inPage(
      page,
      `void await (await directory("Planner")).getDirectoryHandle("Photos", { create: true })`,
    );
    const ours = await folder.create("a.json", "{}");
    await folder.create("locked.docx", "text");
    await page.evaluate(`
      var { getFile } = FileSystemFileHandle.prototype;
      FileSystemFileHandle.prototype.getFile = function () {
        return this.name === "locked.docx" ? failWith("NotReadableError")() : getFile.call(this);
      };
      null`);
    const files = await folder.list();
    expect(files.map(({ name }) => name).sort()).toEqual(["a.json", "locked.docx"]);
    expect(files).toContainEqual(ours);
  });

  test("is unreachable, not empty, once the folder itself is gone", async ({ page }) => {
    await inPage(page, `(await navigator.storage.getDirectory()).removeEntry("Planner")`);
    await expect(folder.list()).rejects.toMatchObject({ problem: "unreachable" });
    await expect(folder.create("a.json", "{}")).rejects.toMatchObject({ problem: "unreachable" });
  });

  for (const [name, problem] of [
    ["QuotaExceededError", "storage-full"],
    ["NotAllowedError", "needs-permission"],
    ["NoModificationAllowedError", "refused"],
  ]) {
    test(`reports a write that meets ${name} as ${problem}, and leaves no file`, async ({
      page,
    }) => {
      await page.evaluate(
        `FileSystemWritableFileStream.prototype.write = failWith("${name}"); null`,
      );
      await expect(folder.create("a.json", "{}")).rejects.toMatchObject({ problem });
      expect(await folder.list()).toEqual([]);
    });
  }

  test("leaves no file when a failed write's lock outlasts its abort", async ({ page }) => {
    await page.evaluate(`
      var stream = FileSystemWritableFileStream.prototype, { abort } = stream;
      stream.write = failWith("QuotaExceededError");
      stream.abort = async function () {
        setTimeout(() => abort.call(this), 50);
      };
      null`);
    await expect(folder.create("a.json", "{}")).rejects.toMatchObject({ problem: "storage-full" });
    expect(await folder.list()).toEqual([]);
  });
});
