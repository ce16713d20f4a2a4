import type { ReactNode } from "react";

import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Dot } from "@/components/controls/Dot";
import { Glyph } from "@/components/controls/Glyph";
import { SwitchRow } from "@/components/controls/SwitchRow";
import type { SourceKind } from "@/lib/calendar/calendar-model";
import {
  useCalendarActions,
  useCalendarSetup,
  useCalendarWeek,
} from "@/lib/calendar/useCalendarWeek";
import { usePreference } from "@/lib/preferences/usePreference";

import { SOURCE_KINDS } from "./source-kinds";

const WORDS = {
  calendar: {
    title: "Calendars",
    none: "No calendars found",
    footnote: "Cancelled events, and those you declined, don't show.",
  },
  reminderList: {
    title: "Reminder lists",
    none: "No reminder lists found",
    footnote: "Reminders with no due date don't show.",
  },
};

const HIDDEN = "Hidden in your calendar app. Show it there to see its events here.";

/** The sources of one kind with their switches, or the way to get access to them. */
export function SourceCard({ kind }: { kind: SourceKind }): ReactNode {
  const { sources, loading } = useCalendarWeek();
  const access = useCalendarSetup().access[kind];
  const { askForAccess } = useCalendarActions();
  const [disabledIds, setDisabledIds] = usePreference("disabledSourceIds");
  const { title, none, footnote } = WORDS[kind];
  const { contents, icon } = SOURCE_KINDS[kind];

  if (access !== undefined && access !== "granted") {
    return (
      <Card
        title={title}
        footnote={
          access === "blocked"
            ? `Opens system settings, where you can allow your ${contents}.`
            : `Shows your ${contents} beside your tasks.`
        }
      >
        <CardRow
          label="Grant access"
          tone="brand"
          leading={<Glyph name={icon} tone="brand" />}
          leadsOn
          onPress={() => askForAccess(kind)}
        />
      </Card>
    );
  }

  const ofKind = sources.filter((source) => source.kind === kind);
  return (
    <Card title={title} footnote={footnote}>
      {ofKind.length === 0 && <CardRow label={loading ? "Loading…" : none} tone="softInk" />}
      {ofKind.map(({ id, name, color, account, hidden }) => (
        <SwitchRow
          key={id}
          label={name}
          detail={hidden ? HIDDEN : account === name ? undefined : account}
          leading={<Dot color={color} size={12} />}
          value={!disabledIds.includes(id)}
          onChange={(on) =>
            void setDisabledIds(on ? disabledIds.filter((off) => off !== id) : [...disabledIds, id])
          }
        />
      ))}
    </Card>
  );
}
