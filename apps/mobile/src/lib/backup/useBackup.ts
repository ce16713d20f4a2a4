import { useEffect, useRef, useState } from "react";

import { useAnalytics } from "@/lib/analytics/useAnalytics";
import { showMessage } from "@/lib/feedback/message";
import { usePlanner } from "@/lib/planner/usePlanner";

import { handOverFile, withChosenFile } from "./backup-files";
import { BACKUP_LIMIT_BYTES, BACKUP_LIMIT_MB, BackupRefusal } from "./backup-format";
import { describeImport, importBackup } from "./import-backup";
import { createPacer } from "./pacer";
import { readBackup } from "./read-backup";
import { writeBackup } from "./write-backup";

type BackupAction = "export" | "import";

interface BackupControls {
  /** What is running, and how far it is. */
  progress?: string;
  outcome?: { text: string; problem: boolean };
  exportAll: () => void;
  importFile: () => void;
}

const TOO_LARGE_TO_IMPORT = {
  text: `This backup is complete, but over the ${BACKUP_LIMIT_MB} MB that Import takes. To bring your tasks to another device, use sync.`,
  problem: true,
};

function describeFailure(action: BackupAction, error: unknown): string {
  if (action === "export")
    return "Couldn't export the backup. Check the device's free space, then try again.";
  const cause =
    error instanceof BackupRefusal
      ? error.message
      : "Couldn't read or store this backup. Check the device's free space, then try again.";
  return `${cause} Nothing was imported.`;
}

export function useBackup(): BackupControls {
  const { records, clock } = usePlanner();
  const analytics = useAnalytics();
  const [status, setStatus] = useState<Pick<BackupControls, "progress" | "outcome">>({});

  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  function end(action: BackupAction, outcome: BackupControls["outcome"]): void {
    analytics.track("backup_used", { action, outcome: outcome?.problem ? "failed" : "done" });
    setStatus({ outcome });
    if (outcome && !onScreen.current) showMessage(outcome.text);
  }

  function fail(action: BackupAction, error: unknown): void {
    end(action, { text: describeFailure(action, error), problem: true });
  }

  function exportAll(): void {
    setStatus({ progress: "Preparing the backup…" });
    const name = `daily-planner-${clock.reading.get().date}.json`;
    writeBackup(records)
      .then((pieces) => handOverFile(name, pieces, createPacer()))
      // Neither a share sheet nor a download says whether the file was kept, so nor do we.
      .then((size) => end("export", size > BACKUP_LIMIT_BYTES ? TOO_LARGE_TO_IMPORT : undefined))
      .catch((error: unknown) => fail("export", error));
  }

  function importFile(): void {
    const report = (progress: string): void => setStatus({ progress });
    withChosenFile(async (file) => {
      report("Checking the file…");
      const pace = createPacer();
      const result = await importBackup(records, await readBackup(file, pace), pace, (share) =>
        report(`Importing… ${Math.floor(share * 10) * 10}%`),
      );
      return describeImport(result);
    })
      .then((text) => text && end("import", { text, problem: false }))
      .catch((error: unknown) => fail("import", error));
  }

  return { ...status, exportAll, importFile };
}
