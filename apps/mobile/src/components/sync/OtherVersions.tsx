import type { ReactNode } from "react";

import { useOtherVersions } from "@/lib/sync/useOtherVersions";

import { VersionCard } from "./VersionCard";

interface OtherVersionsProps {
  taskId: string;
  /** Called after a version was restored, so that the editor can show the task afresh. */
  onRestored: () => void;
}

export function OtherVersions({ taskId, onRestored }: OtherVersionsProps): ReactNode {
  const { data = [] } = useOtherVersions([taskId]);
  return data.map((other) => (
    <VersionCard
      key={other.version.id}
      heading="Other version"
      other={other}
      onRestored={onRestored}
    />
  ));
}
