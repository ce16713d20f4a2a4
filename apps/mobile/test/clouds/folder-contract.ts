import assert from "node:assert/strict";

const byName = (a, b) => a.name.localeCompare(b.name);
const AWKWARD = JSON.stringify({ title: 'Café 🎂 مرحبا "quoted" \\ --part--', notes: "a\r\nb" });

/**
 * What the sync engine relies on from every CloudFolder, as [title, check] pairs. A check gets an
 * empty folder, and the same folder as another device sees it. Jest and Playwright both run these.
 */
export const FOLDER_CONTRACT = Object.entries({
  "a new folder lists nothing": async ({ folder }) => {
    assert.equal((await folder.list()).length, 0);
  },

  "a created file is listed as it was returned, with its size in bytes": async ({ folder }) => {
    const file = await folder.create("a.json", '["é🎂"]');
    assert.deepEqual([file.name, file.bytes], ["a.json", 10]);
    assert.deepEqual([...(await folder.list())], [file]);
  },

  "text comes back exactly, in any script": async ({ folder }) => {
    assert.equal(await folder.read(await folder.create("a.json", AWKWARD)), AWKWARD);
  },

  "an empty or torn file is listed and read as it is": async ({ folder }) => {
    await folder.create("a.json", "");
    await folder.create("b.json", '{"format":1,"tas');
    const files = (await folder.list()).sort(byName);
    assert.deepEqual(await Promise.all(files.map(folder.read)), ["", '{"format":1,"tas']);
  },

  "a file of 4 MB makes the round trip": async ({ folder }) => {
    const text = JSON.stringify("é".repeat(2_000_000));
    const file = await folder.create("a.json", text);
    assert.equal(file.bytes, 4_000_002);
    assert.ok((await folder.read(file)) === text);
  },

  "files created at the same time are all listed, once each": async ({ folder }) => {
    const names = Array.from({ length: 25 }, (_, index) => `${index}.json`);
    await Promise.all(names.map((name) => folder.create(name, "{}")));
    const listed = (await folder.list()).map(({ name }) => name);
    assert.deepEqual(listed.sort(), names.sort());
  },

  "another device sees each file come and go": async ({ folder, elsewhere }) => {
    assert.equal((await elsewhere.list()).length, 0);
    const first = await folder.create("a.json", '["first"]');
    assert.equal(await elsewhere.read((await elsewhere.list())[0]), '["first"]');
    const second = await folder.create("b.json", '["second"]');
    await folder.remove(first);
    assert.deepEqual([...(await elsewhere.list())], [second]);
  },

  "reading a file that another device removed is not-found": async ({ folder, elsewhere }) => {
    const file = await folder.create("a.json", "{}");
    await elsewhere.remove(file);
    await assert.rejects(folder.read(file), { problem: "not-found" });
  },

  "removing a file twice succeeds, and leaves the others": async ({ folder, elsewhere }) => {
    const gone = await folder.create("a.json", "{}");
    const kept = await folder.create("b.json", "{}");
    await elsewhere.remove(gone);
    await folder.remove(gone);
    assert.deepEqual([...(await folder.list())], [kept]);
  },
});
