import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { CalendarProvider } from "@/components/calendar/CalendarProvider";
import { Appearance } from "@/components/shell/Appearance";
import { AppStack } from "@/components/shell/AppStack";
import { PlannerProvider } from "@/components/shell/PlannerProvider";
import { SyncProvider } from "@/components/sync/SyncProvider";

// The splash stays until there is a real screen to show.
void preventAutoHideAsync();

export default function AppLayout(): ReactNode {
  return (
    <Appearance>
      <PlannerProvider>
        <CalendarProvider>
          <SyncProvider>
            <AppStack />
          </SyncProvider>
        </CalendarProvider>
      </PlannerProvider>
    </Appearance>
  );
}
