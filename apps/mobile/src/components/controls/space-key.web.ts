import type { KeyboardEvent } from "react";

import type * as Native from "./space-key";

// react-native-web takes the space bar only on buttons.
export const spaceKeyProps: typeof Native.spaceKeyProps = (role, onPress) =>
  role === "button"
    ? undefined
    : {
        onKeyDown(event: KeyboardEvent) {
          if (event.key !== " ") return;
          event.preventDefault();
          onPress?.();
        },
      };
