/* eslint-disable @typescript-eslint/no-require-imports -- mock factories can't use imports */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDriveStandIn, driveError } from "@test/clouds/drive-stand-in";
import { FOLDER_CONTRACT } from "@test/clouds/folder-contract";
import { serveDrive } from "@test/clouds/loopback";
import { createPlayServicesStandIn } from "@test/clouds/play-services-stand-in";

import { CloudError } from "./cloud-folder";
import { createDriveCloud } from "./drive-cloud";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const FIRST = "first@example.com";
const SECOND = "second@example.com";

let play, drive, server, cloud;

const restart = () => createDriveCloud(play.module, server.origin);

async function connectAs(email) {
  play.choice = email;
  expect(await cloud.connect()).toBe(true);
  return cloud.account();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  play = createPlayServicesStandIn();
  drive = createDriveStandIn(play.ownerOf);
  server = await serveDrive(drive);
  cloud = restart();
});

afterEach(() => server.close());

describe("the account", () => {
  test("is not connected at first, and nothing is shown or sent to learn that", async () => {
    expect(await cloud.account()).toEqual({ state: "not-connected" });
    expect([play.screensShown, drive.requests]).toEqual([0, []]);
  });

  test("is unsupported without Google Play services", async () => {
    play.installed = false;
    expect(await cloud.account()).toEqual({ state: "unsupported" });
  });

  test("stays connected after a restart, with no prompt and no token stored", async () => {
    await connectAs(FIRST);
    const account = await restart().account();
    expect(account).toMatchObject({ state: "ready", identity: `id-of-${FIRST}`, label: FIRST });
    expect(play.screensShown).toBe(1);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain("token-");
  });

  test("stays as it was when the user backs out of the consent screen", async () => {
    expect(await cloud.connect()).toBe(false);
    expect(await cloud.account()).toEqual({ state: "not-connected" });
  });

  test("stays as it was when Drive refuses the app, and connecting says so", async () => {
    play.choice = FIRST;
    drive.intercept = () => driveError(403, "accessNotConfigured");
    await expect(cloud.connect()).rejects.toMatchObject({ problem: "refused" });
    expect(await cloud.account()).toEqual({ state: "not-connected" });
  });

  test("disconnects without touching the files or the grant that other devices use", async () => {
    await (await connectAs(FIRST)).folder.create("a.json", "{}");
    await cloud.disconnect();
    expect(await restart().account()).toEqual({ state: "not-connected" });
    expect([drive.texts(FIRST), [...play.consented]]).toEqual([["{}"], [FIRST]]);
  });

  test("of another user has another identity, and a run under way stays with the first", async () => {
    const first = await connectAs(FIRST);
    const second = await connectAs(SECOND);
    await first.folder.create("a.json", "{}");
    expect(second.identity).not.toBe(first.identity);
    expect(await second.folder.list()).toEqual([]);
  });

  test("needs permission once consent is withdrawn, and is the same after renewing it", async () => {
    const { folder, identity } = await connectAs(FIRST);
    play.withdrawConsent();
    await expect(folder.list()).rejects.toMatchObject({ problem: "needs-permission" });
    expect(await cloud.account()).toEqual({ state: "needs-permission" });
    expect(play.screensShown).toBe(1);
    expect(await cloud.renewPermission()).toBe(true);
    expect(await cloud.account()).toMatchObject({ state: "ready", identity });
  });

  test("is signed out once it has been removed from the phone", async () => {
    await connectAs(FIRST);
    play.problem = "signed-out";
    expect(await cloud.account()).toEqual({ state: "signed-out" });
  });

  test("is not taken for signed out when no token can be fetched offline", async () => {
    await connectAs(FIRST);
    play.problem = "unreachable";
    await expect(cloud.account()).rejects.toMatchObject({ problem: "unreachable" });
  });
});

describe("the app folder", () => {
  let folder;

  beforeEach(async () => {
    ({ folder } = await connectAs(FIRST));
    drive.requests.length = 0;
  });

  const createMany = (length) =>
    Promise.all(Array.from({ length }, (_, index) => folder.create(`${index}.json`, "{}")));
  const pageRequests = () => drive.requests.filter(({ url }) => url.includes("spaces="));

  test.each(FOLDER_CONTRACT)("%s", async (_, check) =>
    check({ folder, elsewhere: (await restart().account()).folder }),
  );

  test("is listed past an empty page", async () => {
    await createMany(11);
    expect(await folder.list()).toHaveLength(11);
    expect(pageRequests()).toHaveLength(3);
  });

  test("is not listed in part when a later page fails", async () => {
    await createMany(11);
    drive.intercept = ({ url }) => (url.includes("pageToken=") ? driveError(500, "x") : undefined);
    await expect(folder.list()).rejects.toMatchObject({ problem: "unreachable" });
  });

  test("keeps two files of one name apart", async () => {
    const first = await folder.create("same.json", '"first"');
    await folder.create("same.json", '"second"');
    expect(await Promise.all((await folder.list()).map(folder.read))).toEqual([
      '"first"',
      '"second"',
    ]);
    await folder.remove(first);
    expect(drive.texts(FIRST)).toEqual(['"second"']);
  });

  test("takes a new token when one expires between two pages", async () => {
    await createMany(11);
    drive.intercept = () => void (pageRequests().length === 2 && play.expireTokens());
    expect(await folder.list()).toHaveLength(11);
    expect(play.screensShown).toBe(1);
  });

  test("uploads a file once when the token has expired", async () => {
    play.expireTokens();
    await folder.create("a.json", "{}");
    expect(drive.texts(FIRST)).toEqual(["{}"]);
  });

  test("tries only once more when the new token is refused too", async () => {
    drive.intercept = () => driveError(401, "authError");
    await expect(folder.list()).rejects.toMatchObject({ problem: "needs-permission" });
    expect(drive.requests).toHaveLength(2);
  });

  test.each(["<html>Sign in to Wi-Fi</html>", "{}", ""])(
    "is not taken for empty when the list comes back as %j",
    async (text) => {
      drive.intercept = () => ({ status: 200, headers: {}, text });
      await expect(folder.list()).rejects.toMatchObject({ problem: "unreachable" });
    },
  );

  describe.each([
    ["list", () => folder.list()],
    ["read", (file) => folder.read(file)],
    ["create", () => folder.create("b.json", "{}")],
    ["remove", (file) => folder.remove(file)],
  ])("%s", (_, run) => {
    async function failureAfter(breakDrive) {
      const file = await folder.create("a.json", "{}");
      await breakDrive();
      const error = await run(file).catch((thrown) => thrown);
      expect(error).toBeInstanceOf(CloudError);
      return error;
    }
    const answering = (answer) => () => (drive.intercept = () => answer);

    test.each([
      [400, "badRequest", "refused"],
      [403, "storageQuotaExceeded", "storage-full"],
      [403, "rateLimitExceeded", "rate-limited"],
      [403, "userRateLimitExceeded", "rate-limited"],
      [403, "dailyLimitExceeded", "rate-limited"],
      [403, "insufficientPermissions", "needs-permission"],
      [403, "domainPolicy", "refused"],
      [429, "rateLimitExceeded", "rate-limited"],
      [500, "backendError", "unreachable"],
      [503, "backendError", "unreachable"],
    ])("reports %i %s as %s", async (status, reason, problem) => {
      const error = await failureAfter(answering(driveError(status, reason)));
      expect(error).toMatchObject({ problem, retryAfterMs: undefined });
    });

    test("passes on how long Drive asked to wait", async () => {
      const answer = { status: 429, headers: { "Retry-After": "7" }, text: "Slow down" };
      expect(await failureAfter(answering(answer))).toMatchObject({ retryAfterMs: 7000 });
    });

    test("reports an answer that is cut off as unreachable", async () => {
      const answer = { status: 200, headers: {}, text: '{"files":[', cutOff: true };
      expect((await failureAfter(answering(answer))).problem).toBe("unreachable");
    });

    test("reports a server that is down as unreachable", async () => {
      expect((await failureAfter(() => server.close())).problem).toBe("unreachable");
    });
  });
});
