import { createCloudKitStandIn } from "@test/clouds/cloudkit-stand-in";
import { FOLDER_CONTRACT } from "@test/clouds/folder-contract";

import { CloudError } from "./cloud-folder";
import { createICloud } from "./icloud";

let cloudKit, cloud, folder, elsewhere;

beforeEach(async () => {
  cloudKit = createCloudKitStandIn();
  cloudKit.user = "first-user";
  cloud = createICloud(cloudKit.module);
  ({ folder } = await cloud.account());
  ({ folder: elsewhere } = await createICloud(cloudKit.module).account());
});

const count = (call) => cloudKit.calls.filter((made) => made === call).length;
const createMany = (target, length) =>
  Promise.all(Array.from({ length }, (_, index) => target.create(`${index}.json`, "{}")));

test.each(FOLDER_CONTRACT)("%s", (_, check) => check({ folder, elsewhere }));

describe("the account", () => {
  test("is identified by the iCloud user", async () => {
    expect(await cloud.account()).toMatchObject({ state: "ready", identity: "first-user" });
  });

  test.each(["signed-out", "unsupported"])("can be %s", async (problem) => {
    cloudKit.intercept = () => ({ problem });
    expect(await cloud.account()).toEqual({ state: problem });
  });

  test("is not taken for signed out while iCloud is temporarily unavailable", async () => {
    cloudKit.intercept = () => ({ problem: "unreachable" });
    await expect(cloud.account()).rejects.toMatchObject({ problem: "unreachable" });
  });

  test("of another user has another identity, and none of the first user's files", async () => {
    await folder.create("a.json", "{}");
    await folder.list();
    cloudKit.user = "second-user";
    const second = await cloud.account();
    expect(second.identity).toBe("second-user");
    expect(await second.folder.list()).toEqual([]);
  });

  test("changing in mid-run stops the run from touching the new user's database", async () => {
    cloudKit.user = "second-user";
    await expect(folder.create("a.json", "{}")).rejects.toMatchObject({ problem: "signed-out" });
    await expect(folder.list()).rejects.toMatchObject({ problem: "signed-out" });
    expect(cloudKit.texts()).toEqual([]);
  });
});

describe("listing", () => {
  test("asks only for what is new on a later run", async () => {
    await createMany(elsewhere, 25);
    await folder.list();
    expect(count("changes")).toBe(3);
    expect(await (await cloud.account()).folder.list()).toHaveLength(25);
    expect(count("changes")).toBe(4);
  });

  test("fails whole when a later page fails, and is complete the next time", async () => {
    await createMany(elsewhere, 25);
    cloudKit.intercept = (call) =>
      call === "changes" && count(call) === 2 ? { problem: "unreachable" } : undefined;
    await expect(folder.list()).rejects.toMatchObject({ problem: "unreachable" });
    expect(await folder.list()).toHaveLength(25);
  });

  test("starts again when its token is no longer accepted", async () => {
    await createMany(elsewhere, 3);
    await folder.list();
    cloudKit.deleteZone();
    const file = await elsewhere.create("new.json", "{}");
    expect(await folder.list()).toEqual([file]);
  });

  test("gives up if no token is ever accepted", async () => {
    await folder.create("a.json", "{}");
    await folder.list();
    cloudKit.intercept = (call) => (call === "changes" ? { problem: "stale-token" } : undefined);
    await expect(folder.list()).rejects.toMatchObject({ problem: "refused" });
  });
});

test("a zone that the user deleted is an empty folder, and the next write makes it again", async () => {
  const old = await folder.create("a.json", '"old"');
  await folder.list();
  cloudKit.deleteZone();
  expect(await folder.list()).toEqual([]);
  await expect(folder.read(old)).rejects.toMatchObject({ problem: "not-found" });
  await folder.remove(old);
  await folder.create("b.json", '"new"');
  expect(cloudKit.texts()).toEqual(['"new"']);
});

describe.each([
  ["list", "changes", () => folder.list()],
  ["read", "read", (file) => folder.read(file)],
  ["create", "save", () => folder.create("b.json", "{}")],
  ["remove", "remove", (file) => folder.remove(file)],
])("%s", (_, nativeCall, run) => {
  async function failureAfter(reply) {
    const file = await folder.create("a.json", "{}");
    cloudKit.intercept = (call) => (call === nativeCall ? reply() : undefined);
    const error = await run(file).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(CloudError);
    return error;
  }

  test.each(["signed-out", "unreachable", "storage-full", "refused"])(
    "reports %s",
    async (problem) => {
      expect(await failureAfter(() => ({ problem }))).toMatchObject({ problem });
    },
  );

  test("passes on how long iCloud asked to wait", async () => {
    const error = await failureAfter(() => ({ problem: "rate-limited", retryAfterSeconds: 1.5 }));
    expect(error).toMatchObject({ problem: "rate-limited", retryAfterMs: 1500 });
  });

  test("reports a native exception as a refusal", async () => {
    const error = await failureAfter(() => Promise.reject(new Error("Native call failed")));
    expect(error.problem).toBe("refused");
  });
});
