import type { ReactNode } from "react";

import { Button } from "./Button";
import { Dialog } from "./Dialog";

export interface PickerFrameProps {
  title: string;
  onDone: () => void;
  onCancel: () => void;
  children: (
    display: Record<"date" | "time", "default" | "inline" | "spinner">,
    closesOnPick: boolean,
  ) => ReactNode;
}

/** On iOS the picker is a plain view, which needs a dialog around it. */
export function PickerFrame({ title, onDone, onCancel, children }: PickerFrameProps): ReactNode {
  return (
    <Dialog title={title} onClose={onCancel}>
      {children({ date: "inline", time: "spinner" }, false)}
      <Button label="Done" look="filled" onPress={onDone} />
    </Dialog>
  );
}
