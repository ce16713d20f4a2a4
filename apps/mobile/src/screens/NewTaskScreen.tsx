import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TaskForm } from "@/components/editor/TaskForm";
import { dateSchema } from "@/lib/tasks/task-model";

export function NewTaskScreen(): ReactNode {
  const { date } = useLocalSearchParams();
  return <TaskForm date={dateSchema.safeParse(date).data} />;
}
