import { createCloudKitStandIn } from "@test/clouds/cloudkit-stand-in";
import { createDriveStandIn } from "@test/clouds/drive-stand-in";
import { createPlayServicesStandIn } from "@test/clouds/play-services-stand-in";
import { Platform } from "react-native";

import { platformCloud } from "@/lib/sync/clouds/platform-cloud";

/** The cloud of the phone under test. Each test starts signed out of iCloud, or without Drive. */
export const phoneCloud = {
  cloudKit: undefined,
  play: undefined,
  drive: undefined,

  /** Signs in to iCloud, or picks the account for the next "Connect Google Drive". */
  signIn(account = "first@example.com") {
    phoneCloud.cloudKit.user = account;
    phoneCloud.play.choice = account;
  },

  /** Signs in and connects, so that sync runs. Resolves to the folder, for a test to fill or read. */
  async switchOn(account = undefined) {
    phoneCloud.signIn(account);
    const cloud = platformCloud();
    await cloud.connect?.();
    return (await cloud.account()).folder;
  },
};

/** Screen tests run on a fake clock, so they reach the Drive stand-in without a socket. */
async function fetchFromDrive(url, { method, headers, body }) {
  if (!url.startsWith("https://www.googleapis.com/")) throw new Error(`No network for ${url}`);
  const named = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  const request = { method, url, headers: Object.fromEntries(named), text: body };
  const answer = phoneCloud.drive.handle(request);
  return {
    status: answer.status,
    headers: { get: (name) => answer.headers[name] ?? null },
    text: async () => answer.text,
  };
}

export function resetPhoneCloud() {
  phoneCloud.cloudKit = createCloudKitStandIn();
  phoneCloud.play = createPlayServicesStandIn();
  phoneCloud.drive = createDriveStandIn(phoneCloud.play.ownerOf);
  if (Platform.OS === "ios") globalThis.expo.modules.CloudKitZone = phoneCloud.cloudKit.module;
  else globalThis.expo.modules.DriveTokens = phoneCloud.play.module;
  globalThis.fetch = fetchFromDrive;
}
