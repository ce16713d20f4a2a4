import { requireOptionalNativeModule } from "expo";

import type { Cloud } from "./cloud-folder";
import { createICloud } from "./icloud";
import type { CloudKitZone } from "./native-modules";

/** Undefined in a build that has no cloud module. */
export function platformCloud(): Cloud | undefined {
  const zone = requireOptionalNativeModule<CloudKitZone>("CloudKitZone");
  return zone ? createICloud(zone) : undefined;
}
