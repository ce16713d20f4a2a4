import type { ReactNode } from "react";

interface OtherVersionsProps {
  taskId: string;
  /** Called after a version was restored, so that the editor can show the task afresh. */
  onRestored: () => void;
}

export function OtherVersions(_props: OtherVersionsProps): ReactNode {
  return null;
}
