import type { PropsWithChildren, ReactNode } from "react";

import { useTaskActions } from "@/lib/agenda/useTaskActions";
import { useFormats, useToday } from "@/lib/clock/useClock";
import { useOtherVersionMarks } from "@/lib/sync/useOtherVersionMarks";
import { useTags } from "@/lib/tags/useTags";

import { RowContext } from "./row-context";

export function RowProvider({
  dayUnsaid,
  children,
}: PropsWithChildren<{ dayUnsaid: boolean }>): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const tags = useTags();
  const withOtherVersion = useOtherVersionMarks();
  const taskActions = useTaskActions();
  return (
    <RowContext value={{ today, formats, dayUnsaid, tags, withOtherVersion, taskActions }}>
      {children}
    </RowContext>
  );
}
