import type { Cloud } from "./cloud-folder";

/** Undefined in a build that has no cloud module. */
export function platformCloud(): Cloud | undefined {
  return undefined;
}
