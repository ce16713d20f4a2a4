import { useToday, useZone } from "@/lib/clock/useClock";
import { usePreference } from "@/lib/preferences/usePreference";

import type { AgendaDay } from "./agenda-model";

export function useAgendaDay(): AgendaDay {
  const today = useToday();
  const zone = useZone();
  const [dayParts] = usePreference("dayParts");
  return { today, zone, dayParts };
}
