import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/controls/Notice";
import { useCalendarActions, useCalendarSetup } from "@/lib/calendar/useCalendarWeek";

/** Offers samples where there is no system calendar, and is nothing elsewhere. */
export function SampleCalendars(): ReactNode {
  const { samplesOn } = useCalendarSetup();
  const { showSamples } = useCalendarActions();
  if (samplesOn === undefined) return null;
  return (
    <Notice
      text={
        samplesOn
          ? "Sample events and reminders are showing. They are made up, and stay in this browser."
          : "A browser can't read your calendars or reminders. Samples show how they sit beside tasks."
      }
    >
      <Button
        label={samplesOn ? "Remove samples" : "Add samples"}
        look="plain"
        onPress={() => showSamples(!samplesOn)}
      />
    </Notice>
  );
}
