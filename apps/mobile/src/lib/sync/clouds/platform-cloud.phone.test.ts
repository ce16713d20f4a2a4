import { phoneCloud } from "@test/native/phone-cloud";
import { Platform } from "react-native";

import { platformCloud } from "./platform-cloud";

const EXPECTED = {
  ios: { kind: "icloud", state: "signed-out", module: "CloudKitZone" },
  android: { kind: "drive", state: "not-connected", module: "DriveTokens" },
}[Platform.OS];

test("a phone gets its own platform's cloud, which starts off", async () => {
  expect(platformCloud().kind).toBe(EXPECTED.kind);
  expect(await platformCloud().account()).toEqual({ state: EXPECTED.state });
});

test("a file written to the phone's cloud is there after a restart", async () => {
  const file = await (await phoneCloud.switchOn()).create("a.json", '"é"');
  const { folder } = await platformCloud().account();
  expect(await folder.list()).toEqual([file]);
  expect(await folder.read(file)).toBe('"é"');
});

test("a build without the native module has no cloud", () => {
  delete globalThis.expo.modules[EXPECTED.module];
  expect(platformCloud()).toBeUndefined();
});
