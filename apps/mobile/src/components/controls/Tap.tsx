import type { ReactNode, Ref } from "react";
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

/** The base of every control: big enough for a thumb, and it shows that it is pressed. */
export function Tap({ role = "button", style, disabled, onPress, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      {...rest}
      {...spaceKeyProps(role, onPress)}
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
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
