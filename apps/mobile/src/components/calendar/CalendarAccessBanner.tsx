import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/controls/Notice";
import { useCalendarActions, useCalendarSetup } from "@/lib/calendar/useCalendarWeek";

import { SOURCE_KINDS } from "./source-kinds";

/** Says what the user has denied, and offers the way to allow it. */
export function CalendarAccessBanner(): ReactNode {
  const { kinds, access } = useCalendarSetup();
  const { askForAccess } = useCalendarActions();
  const denied = kinds.filter((kind) => access[kind] === "refused" || access[kind] === "blocked");
  if (denied.length === 0) return null;

  const contents = denied.map((kind) => SOURCE_KINDS[kind].contents).join(" and ");
  // One page of the system's settings holds both permissions.
  const blocked = denied.find((kind) => access[kind] === "blocked");
  return (
    <Notice text={`Access is off, so your ${contents} don't show. Tasks work as usual.`}>
      {blocked ? (
        <Button label="Open system settings" look="plain" onPress={() => askForAccess(blocked)} />
      ) : (
        denied.map((kind) => (
          <Button
            key={kind}
            label={`Allow ${SOURCE_KINDS[kind].permission}`}
            look="plain"
            onPress={() => askForAccess(kind)}
          />
        ))
      )}
    </Notice>
  );
}
