import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/controls/Notice";
import { Page } from "@/components/shell/Page";
import { VersionCard } from "@/components/sync/VersionCard";
import { useOtherVersionMarks } from "@/lib/sync/useOtherVersionMarks";
import { useOtherVersions } from "@/lib/sync/useOtherVersions";

const TASKS_AT_ONCE = 20;

export function OtherVersionsScreen(): ReactNode {
  const taskIds = [...useOtherVersionMarks()];
  const [shown, setShown] = useState(TASKS_AT_ONCE);
  const { data, isError, refetch } = useOtherVersions(taskIds.slice(0, shown));
  return (
    <Page title="Other versions">
      {isError && (
        <Notice text="Couldn't read the other versions." problem>
          <Button label="Retry" look="filled" onPress={refetch} />
        </Notice>
      )}
      {data && taskIds.length === 0 && (
        <Notice text="Nothing to look at. When a task is changed on two devices at once, the change that gives way is kept here." />
      )}
      {data?.map((other) => (
        <VersionCard
          key={other.version.id}
          heading={(other.task ?? other.version).title}
          other={other}
        />
      ))}
      {taskIds.length > shown && (
        <Button label="Show more" onPress={() => setShown(shown + TASKS_AT_ONCE)} />
      )}
    </Page>
  );
}
