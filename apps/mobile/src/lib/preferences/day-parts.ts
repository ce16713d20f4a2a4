import * as z from "zod/mini";

import type { PlainTime } from "@/lib/clock/dates";
import { timeSchema, type DayPart } from "@/lib/tasks/task-model";

export interface DayPartSettings {
  morningStart: PlainTime;
  middayStart: PlainTime;
  eveningStart: PlainTime;
}

export const DEFAULT_DAY_PARTS: DayPartSettings = {
  morningStart: "05:00",
  middayStart: "12:00",
  eveningStart: "17:00",
};

export const DAY_PART_NAMES: Record<DayPart, string> = {
  morning: "Morning",
  midday: "Midday",
  evening: "Evening",
};

export const dayPartsSchema: z.ZodMiniType<DayPartSettings> = z
  .object({ morningStart: timeSchema, middayStart: timeSchema, eveningStart: timeSchema })
  .check(
    z.refine(
      ({ morningStart, middayStart, eveningStart }) =>
        morningStart < middayStart && middayStart < eveningStart,
      "Start times must be in order",
    ),
  );

/** The hours before morning belong to the evening. */
export function dayPartAt(time: PlainTime, starts: DayPartSettings): DayPart {
  if (time >= starts.eveningStart || time < starts.morningStart) return "evening";
  return time >= starts.middayStart ? "midday" : "morning";
}
