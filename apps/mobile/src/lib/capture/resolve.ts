import { MINUTE_MS, shiftDate, type PlainDate, type PlainTime } from "@/lib/clock/dates";
import type { DayPart } from "@/lib/tasks/task-model";

import { plainDate, weekdayOf, type Meaning } from "./mentions";

export interface When {
  date?: PlainDate;
  time?: PlainTime;
  dayPart?: DayPart;
}

interface Now {
  today: PlainDate;
  time: PlainTime;
  planned?: PlainDate;
}

type MeaningOf<Kind> = Extract<Meaning, { kind: Kind }>;

/** A leap day comes round within eight years. */
const MONTHS_AHEAD = 96;

function nextDayOfYear(
  { month, day }: MeaningOf<"dayOfYear">,
  today: PlainDate,
): PlainDate | undefined {
  const [year = 0, thisMonth = 0] = today.split("-").map(Number);
  for (let ahead = 0; ahead <= MONTHS_AHEAD; ahead++) {
    const date = plainDate(year, thisMonth + ahead, day);
    const [, itsMonth, itsDay] = date.split("-").map(Number);
    if (date >= today && itsDay === day && itsMonth === (month ?? itsMonth)) return date;
  }
}

/** Today's own name means a week from now, unless the rest says that today is meant. */
function nextWeekday(
  { weekday, thisWeek }: MeaningOf<"weekday">,
  now: Now,
  time?: PlainTime,
): PlainDate {
  const ahead = (weekday - weekdayOf(now.today) + 7) % 7;
  const todayFits = thisWeek || (time !== undefined && time > now.time);
  return shiftDate(now.today, ahead === 0 && !todayFits ? 7 : ahead);
}

/** With no am or pm, the part of the day decides, and then the hours that people keep. */
function clockTime({ hour, minute, halfKnown }: MeaningOf<"time">, dayPart?: DayPart): PlainTime {
  const afterNoon = dayPart ? dayPart !== "morning" : hour < 7;
  const hours = !halfKnown && afterNoon && hour < 12 ? hour + 12 : hour;
  return [hours, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/** The next moment that fits all the meanings, or undefined if they contradict each other. */
export function resolveWhen(meanings: Meaning[], now: Now, title: string): When | undefined {
  const ofKind = <Kind extends Meaning["kind"]>(...kinds: Kind[]): MeaningOf<Kind>[] =>
    meanings.filter((meaning): meaning is MeaningOf<Kind> =>
      kinds.some((kind) => kind === meaning.kind),
    );
  const groups = [ofKind("date", "dayOfYear"), ofKind("weekday"), ofKind("time")] as const;
  if (groups.some((group) => group.length > 1)) return undefined;
  const [[day], [weekday], [clock]] = groups;

  const [delay] = ofKind("delay");
  if (delay) {
    if (meanings.length > 1) return undefined;
    const then = Date.parse(`${now.today}T${now.time}Z`) + delay.minutes * MINUTE_MS;
    const written = new Date(then).toISOString();
    return { date: written.slice(0, 10), time: written.slice(11, 16) };
  }

  const dayPart = ofKind("date", "dayPart").find((meaning) => meaning.dayPart)?.dayPart;
  const eveningTask = /\b(?:dinner|supper|drinks|pub|party|cinema|movie|film)\b/i.test(title);
  const time = clock && clockTime(clock, dayPart ?? (eveningTask ? "evening" : undefined));

  let date: PlainDate | undefined;
  if (day) {
    date = day.kind === "date" ? day.date : nextDayOfYear(day, now.today);
    if (!date || (weekday && weekday.weekday !== weekdayOf(date))) return undefined;
  } else if (weekday) {
    date = nextWeekday(weekday, now, time);
  } else if (time) {
    if (now.planned && now.planned > now.today) return { date: now.planned, time };
    return { date: time > now.time ? now.today : shiftDate(now.today, 1), time };
  }

  if (!time) return { date, dayPart };
  // The small hours of "tonight" are on the next date.
  return {
    date: date && dayPart === "evening" && time < "05:00" ? shiftDate(date, 1) : date,
    time,
  };
}
