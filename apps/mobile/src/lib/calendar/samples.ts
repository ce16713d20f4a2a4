import { DAY_MS, MINUTE_MS, shiftDate, type PlainDate, type PlainTime } from "@/lib/clock/dates";
import { instantAt } from "@/lib/clock/zones";
import { TAG_COLORS } from "@/lib/tags/tag-colors";

import type { Source } from "./calendar-model";
import type { DayRange } from "./calendar-service";
import type { UntidyItem } from "./tidy";

const WORK = "sample-work";
const HOME = "sample-home";
const ERRANDS = "sample-errands";

export const SAMPLE_SOURCES: readonly Source[] = [
  { id: WORK, kind: "calendar", name: "Work (sample)", color: TAG_COLORS.Blue },
  { id: HOME, kind: "calendar", name: "Home (sample)", color: TAG_COLORS.Orange },
  { id: ERRANDS, kind: "reminderList", name: "Errands (sample)", color: TAG_COLORS.Purple },
];

/** Weekdays count from Sunday, which is 0. */
type WeeklyEvent = [
  weekdays: number[],
  time: PlainTime,
  minutes: number,
  sourceId: string,
  title: string,
  location?: string,
];

const WEEKLY_EVENTS: WeeklyEvent[] = [
  [[1, 2, 3, 4, 5], "09:30", 15, WORK, "Team stand-up"],
  [[1], "14:00", 60, WORK, "Weekly planning", "Room 4"],
  [[1], "19:00", 60, HOME, "Yoga", "Community hall"],
  [[2], "12:30", 60, WORK, "Team lunch", "Canteen"],
  [[2], "17:30", 45, HOME, "Swimming lesson", "Leisure centre"],
  [[3], "14:00", 90, WORK, "Design review", "Room 2"],
  [[3], "19:30", 90, HOME, "Choir practice", "Community hall"],
  [[4], "11:00", 45, WORK, "Budget check-in", "Video call"],
  [[4], "18:30", 60, HOME, "Five-a-side", "Sports ground"],
  [[5], "15:00", 45, WORK, "Demo and wrap-up", "Room 4"],
  [[5], "20:00", 120, HOME, "Film night"],
  [[6], "10:00", 90, HOME, "Farmers' market", "Market square"],
  [[6], "19:00", 150, HOME, "Dinner with friends"],
  [[0], "10:30", 120, HOME, "Walk by the river"],
  [[0], "13:00", 120, HOME, "Family lunch"],
];

const REMINDERS: { day: number; time?: PlainTime; title: string; notes?: string }[] = [
  { day: -1, title: "Return the library books" },
  { day: 0, time: "16:00", title: "Collect the parcel", notes: "Bring the card and some ID." },
  { day: 1, time: "07:00", title: "Put the bins out" },
  { day: 3, title: "Renew the car insurance" },
  { day: 5, time: "18:00", title: "Water the plants" },
];

/** Events that come round each week, and a few one-offs counted from the day the samples were added. */
export function sampleItems(addedOn: PlainDate, { first, last, zone }: DayRange): UntidyItem[] {
  const at = (date: PlainDate, time: PlainTime, minutesLater = 0): string =>
    new Date(instantAt(date, time, zone) + minutesLater * MINUTE_MS).toISOString();

  const items: UntidyItem[] = REMINDERS.map(({ day, time, ...text }, index) => {
    const date = shiftDate(addedOn, day);
    const due = time ? at(date, time) : date;
    return { id: `sample-reminder-${index}`, kind: "reminder", sourceId: ERRANDS, due, ...text };
  });

  items.push({
    id: "sample-all-day",
    kind: "event",
    sourceId: HOME,
    title: "Kitchen being painted",
    allDay: true,
    start: shiftDate(addedOn, -1),
    end: shiftDate(addedOn, 2),
  });

  for (let day = Date.parse(first); day <= Date.parse(last); day += DAY_MS) {
    const date = new Date(day).toISOString().slice(0, 10);
    WEEKLY_EVENTS.forEach(([weekdays, time, minutes, sourceId, title, location], index) => {
      if (!weekdays.includes(new Date(day).getUTCDay())) return;
      const [id, start, end] = [`sample-event-${index}`, at(date, time), at(date, time, minutes)];
      items.push({ id, kind: "event", sourceId, title, location, start, end });
    });
  }
  return items;
}
