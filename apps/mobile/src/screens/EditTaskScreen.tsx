import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/controls/Notice";
import { TaskForm } from "@/components/editor/TaskForm";
import { Sheet } from "@/components/shell/Sheet";
import { OtherVersions } from "@/components/sync/OtherVersions";
import { goBack } from "@/lib/navigation/go-back";
import { useOpenedTask } from "@/lib/tasks/useOpenedTask";

export function EditTaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A second tap can point the open screen at another task, which must not inherit the draft.
  return <OpenedTaskSheet key={id} id={id} />;
}

function OpenedTaskSheet({ id }: { id: string }): ReactNode {
  const [task, readAgain] = useOpenedTask(id);
  if (typeof task === "object") {
    return (
      <TaskForm task={task}>
        <OtherVersions taskId={id} onRestored={readAgain} />
      </TaskForm>
    );
  }
  return (
    <Sheet tall title="Edit task" onClose={goBack}>
      {task === "missing" && <Notice text="This task isn't here any more." />}
      {task === "failed" && (
        <Notice problem text="Couldn't read this task.">
          <Button label="Retry" look="plain" onPress={readAgain} />
        </Notice>
      )}
    </Sheet>
  );
}
