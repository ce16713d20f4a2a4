import type { Role } from "react-native";

/** Props that make the space bar press a control. Phones do that by themselves. */
export function spaceKeyProps(_role: Role, _onPress: (() => void) | undefined): object | undefined {
  return undefined;
}
