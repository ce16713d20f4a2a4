import { usePlanner } from "@/lib/planner/usePlanner";
import { useSignal, useSignalPart } from "@/lib/state/useSignal";

import type { PlainDate } from "./dates";
import type { ClockReading } from "./device-clock";
import type { Formats } from "./formats";

/** Renders again every minute. Prefer the narrower hooks below. */
export function useClock(): ClockReading {
  return useSignal(usePlanner().clock.reading);
}

export function useClockPart<Part>(pick: (reading: ClockReading) => Part): Part {
  return useSignalPart(usePlanner().clock.reading, pick);
}

export function useToday(): PlainDate {
  return useClockPart(({ date }) => date);
}

export function useZone(): string {
  return useClockPart(({ zone }) => zone);
}

export function useFormats(): Formats {
  return useClockPart(({ formats }) => formats);
}
