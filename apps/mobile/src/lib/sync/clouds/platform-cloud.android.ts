import { requireOptionalNativeModule } from "expo";

import type { Cloud } from "./cloud-folder";
import { createDriveCloud } from "./drive-cloud";
import type { DriveTokens } from "./native-modules";

export function platformCloud(): Cloud | undefined {
  const tokens = requireOptionalNativeModule<DriveTokens>("DriveTokens");
  return tokens ? createDriveCloud(tokens, "https://www.googleapis.com") : undefined;
}
