import type { Cloud } from "./cloud-folder";
import { pickedFolderCloud } from "./picked-folder-cloud";

export function platformCloud(): Cloud | undefined {
  return pickedFolderCloud;
}
