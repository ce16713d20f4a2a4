import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { showMessage } from "@/lib/feedback/message";
import { usePlanner } from "@/lib/planner/usePlanner";
import { useSignalPart } from "@/lib/state/useSignal";
import { openSync } from "@/lib/sync/open-sync";
import { refreshMarks } from "@/lib/sync/useOtherVersionMarks";
import { SyncContext } from "@/lib/sync/useSync";

import { awaitsUser } from "./sync-wording";

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const { records, queries } = usePlanner();
  const [sync] = useState(() => openSync(records));
  const paused = useSignalPart(sync.status, awaitsUser);

  useEffect(() => sync.start(), [sync]);
  useEffect(() => records.subscribe((change) => refreshMarks(queries, change)), [records, queries]);
  useEffect(() => {
    // These don't mend by themselves, and few people look into Settings.
    if (paused) showMessage("Sync is paused until you answer in Settings.");
  }, [paused]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
