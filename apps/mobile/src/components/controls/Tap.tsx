import { createContext, use, type ReactNode, type Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { TOUCH } from "@/design/tokens";

import { spaceKeyProps } from "./space-key";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** True inside something that is being swiped: a browser ends a mouse drag with a click. */
export const TapsSuspended = createContext(false);

/** Props for a button that stays chosen. Phones read the first and browsers the second. */
export function pressedState(
  pressed: boolean,
): Pick<TapProps, "accessibilityState"> & { "aria-pressed": boolean } {
  return { accessibilityState: { selected: pressed }, "aria-pressed": pressed };
}

/** The base of every control: big enough for a thumb, and it shows that it is pressed. */
export function Tap({
  role = "button",
  style,
  disabled,
  onPress,
  onLongPress,
  ...rest
}: TapProps): ReactNode {
  const suspended = use(TapsSuspended);
  return (
    <Pressable
      {...rest}
      {...spaceKeyProps(role, onPress)}
      role={role}
      disabled={disabled}
      onPress={() => suspended || onPress?.()}
      onLongPress={suspended ? undefined : onLongPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && !suspended && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
