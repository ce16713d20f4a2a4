import type { ReactNode } from "react";

import { SampleCalendars } from "@/components/calendar/SampleCalendars";
import { SourceCard } from "@/components/calendar/SourceCard";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/controls/Notice";
import { Page } from "@/components/shell/Page";
import {
  useCalendarActions,
  useCalendarSetup,
  useCalendarWeek,
} from "@/lib/calendar/useCalendarWeek";

export function SourcesScreen(): ReactNode {
  const { kinds } = useCalendarSetup();
  const { notice } = useCalendarWeek();
  const { refresh } = useCalendarActions();
  return (
    <Page title="Sources">
      {notice && (
        <Notice problem text={notice}>
          <Button label="Try again" look="plain" onPress={refresh} />
        </Notice>
      )}
      {kinds.map((kind) => (
        <SourceCard key={kind} kind={kind} />
      ))}
      <SampleCalendars />
    </Page>
  );
}
