import type { ReactNode } from "react";

import type { PickerFrameProps } from "./PickerFrame";

/** On Android the picker opens a dialog of its own. */
export function PickerFrame({ children }: PickerFrameProps): ReactNode {
  return children({ date: "default", time: "default" }, true);
}
