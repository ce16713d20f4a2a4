import type { MouseEvent } from "react";

import type * as Native from "./secondary-click";

export const secondaryClickProps: typeof Native.secondaryClickProps = (open) =>
  open && {
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      open();
    },
  };
