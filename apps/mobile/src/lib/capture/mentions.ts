import { casual, Chrono, type ParsedResult, type Parser } from "chrono-node/en";

import { daysFrom, shiftDate, type PlainDate } from "@/lib/clock/dates";
import type { DayPart } from "@/lib/tasks/task-model";

export interface Span {
  from: number;
  to: number;
}

export type Meaning =
  | { kind: "date"; date: PlainDate; dayPart?: DayPart }
  | { kind: "dayOfYear"; month?: number; day: number }
  | { kind: "weekday"; weekday: number; thisWeek: boolean }
  | { kind: "time"; hour: number; minute: number; halfKnown: boolean }
  | { kind: "delay"; minutes: number }
  | { kind: "dayPart"; dayPart: DayPart };

/**
 * How much the words alone prove. "3pm" is sure. "Friday" is likely, but also starts names. "3/4"
 * is doubtful. "sun" and "morning" are only hints, which need a date, a time or a preposition.
 */
export type Certainty = "sure" | "likely" | "doubtful" | "hint";

/** Words in a title that may say when. */
export interface Mention extends Span {
  meaning: Meaning;
  certainty: Certainty;
}

type Reading = Pick<Mention, "meaning" | "certainty"> | undefined;

const DAY_PART_WORDS: Record<string, DayPart | undefined> = {
  "first thing": "morning",
  am: "morning",
  morning: "morning",
  lunchtime: "midday",
  pm: "midday",
  afternoon: "midday",
  evening: "evening",
  night: "evening",
};

const YEARS_AHEAD = 50;

/** What chrono has no parser for. */
const EXTRA_PARSERS: Parser[] = [
  {
    pattern: () => /\b(?:the )?(\d\d?)(?:st|nd|rd|th)\b/i,
    extract: (_context, [, day]) => ({ day: Number(day) }),
  },
  {
    pattern: () => /\b(?:(?:this )?lunchtime|first thing|(?:the )?day after tomorrow)\b/i,
    extract: () => ({}),
  },
  // In capitals, PM is more often a person.
  { pattern: () => /\b[ap]m\b/, extract: () => ({}) },
];

export function plainDate(year: number, month: number, day: number): PlainDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

function putsDayFirst(locale: string): boolean {
  const written = new Date(Date.UTC(2000, 10, 22)).toLocaleDateString(locale, {
    day: "numeric",
    month: "numeric",
    calendar: "gregory",
    numberingSystem: "latn",
    timeZone: "UTC",
  });
  return written.indexOf("22") < written.indexOf("11");
}

function readTime(words: string, hour: number, minute: number): Reading {
  const halfKnown = /[ap]\.?m\b|morning|afternoon|night/.test(words);
  // "07:30" and "19:30" are on the 24-hour clock.
  const on24Hours = hour > 12 || /^\D*0/.test(words);
  const meaning: Meaning = { kind: "time", hour, minute, halfKnown: halfKnown || on24Hours };
  if (halfKnown || /o\W*clock/.test(words)) return { meaning, certainty: "sure" };
  if (/^(at|from) \d\d?:\d\d/.test(words)) return { meaning, certainty: "likely" };
  if (/^at \d\d?\.\d[05]$/.test(words) || /^at ([1-9]|1[0-2])$/.test(words)) {
    return { meaning, certainty: "doubtful" };
  }
  // Verses, ratios and lap times look the same, but appointments fall on round minutes.
  const round = minute % 15 === 0 || (minute % 5 === 0 && /^\d\d/.test(words));
  if (/^\d\d?:\d\d(?!:)/.test(words)) return { meaning, certainty: round ? "doubtful" : "hint" };
}

function readNumericDate(words: string, { start }: ParsedResult, locale: string): Reading {
  const [a = 0, b = 0] = words.split(/\D/).map(Number);
  const hasYear = start.isCertain("year");
  // Version numbers end in two digits too, and 24/7 is no day in July.
  if (words === "24/7" || (!words.includes("/") && !/\d{4}$/.test(words))) return undefined;
  const [day, month] = a > 12 || (b <= 12 && putsDayFirst(locale)) ? [a, b] : [b, a];
  if (hasYear) {
    const date = plainDate(Number(start.get("year")), month, day);
    const exists = Number(date.slice(8)) === day;
    return exists ? { meaning: { kind: "date", date }, certainty: "likely" } : undefined;
  }
  const mayBeFraction = a < b && b <= 16;
  return {
    meaning: { kind: "dayOfYear", month, day },
    certainty: mayBeFraction ? "doubtful" : "likely",
  };
}

function readWeekday(words: string, weekday: number, date: PlainDate): Reading {
  const placed = /\b(this|next)\b/.test(words);
  if (/weekday/.test(words) || (/weekend/.test(words) && !placed)) return undefined;
  const certainty =
    placed || /day\b/.test(words) ? "likely" : /\b(sun|wed)$/.test(words) ? "hint" : "doubtful";
  return /\b(next|last|past)\b/.test(words)
    ? { meaning: { kind: "date", date }, certainty }
    : { meaning: { kind: "weekday", weekday, thisWeek: placed }, certainty };
}

/** Words such as "tomorrow", "noon" and "this evening". `date` is chrono's date for them. */
function readNamedMoment(words: string, date: PlainDate, today: PlainDate): Reading {
  const dayPart = DAY_PART_WORDS[words.replace(/^this /, "")];
  if (dayPart) {
    return words.startsWith("this")
      ? { meaning: { kind: "date", date: today, dayPart }, certainty: "likely" }
      : { meaning: { kind: "dayPart", dayPart }, certainty: "hint" };
  }
  if (/^(noon|midday|midnight)$/.test(words)) {
    // "Friday midnight" is the end of Friday, not its start.
    const clock = words === "midnight" ? { hour: 23, minute: 59 } : { hour: 12, minute: 0 };
    return { meaning: { kind: "time", ...clock, halfKnown: true }, certainty: "hint" };
  }
  if (/^(today|tonight|tomorrow|tmrw?|yesterday)$/.test(words)) {
    const dayPart = words === "tonight" ? "evening" : undefined;
    return { meaning: { kind: "date", date, dayPart }, certainty: "sure" };
  }
  if (words.endsWith("after tomorrow")) {
    return { meaning: { kind: "date", date: shiftDate(today, 2) }, certainty: "sure" };
  }
  if (words === "this weekend" && weekdayOf(today) === 0) {
    return { meaning: { kind: "date", date: today }, certainty: "likely" };
  }
}

/** "In 3 days", "next week", "in 2 hours". `minutes` is how far ahead chrono put it. */
function readDistance(words: string, date: PlainDate, minutes: number): Reading {
  if (/^(in .*(day|week|month)s?|next (week|month))$/.test(words)) {
    return { meaning: { kind: "date", date }, certainty: "doubtful" };
  }
  if (/^in .*(hour|hr|minute|min)s?$/.test(words)) {
    return { meaning: { kind: "delay", minutes }, certainty: "doubtful" };
  }
}

/** "14 Feb", "the 15th", "2027-02-14". */
function readWrittenDate(words: string, { start }: ParsedResult, date: PlainDate): Reading {
  const [month, day] = [Number(start.get("month")), Number(start.get("day"))];
  // Chrono gives "now" a day too.
  if (!/\d|first|second|third|th\b/.test(words)) return undefined;
  if (!start.isCertain("month")) return { meaning: { kind: "dayOfYear", day }, certainty: "hint" };
  const certainty =
    /\d(st|nd|rd|th)\b/.test(words) && !/^(may|march)/.test(words) ? "sure" : "likely";
  if (!start.isCertain("year")) return { meaning: { kind: "dayOfYear", month, day }, certainty };
  return Number(date.slice(8)) === day ? { meaning: { kind: "date", date }, certainty } : undefined;
}

function read(words: string, result: ParsedResult, today: PlainDate, locale: string): Reading {
  const { start } = result;
  const [year = 0, month = 0, day = 0, weekday = 0, hour = 0, minute = 0] = (
    ["year", "month", "day", "weekday", "hour", "minute"] as const
  ).map((component) => Number(start.get(component)));
  // False for NaN too, which is what "in 9999999 years" comes to.
  const inReach = year >= 1000 && year < Number(today.slice(0, 4)) + YEARS_AHEAD;
  if (!inReach || hour > 23) return undefined;

  const date = plainDate(year, month, day);
  const named = readNamedMoment(words, date, today);
  if (named) return named;

  const tags = result.tags();
  if (tags.has("result/relativeDate")) {
    const minutesFromNoon = (daysFrom(today, date) * 24 + hour - 12) * 60 + minute;
    return readDistance(words, date, minutesFromNoon);
  }
  if (tags.has("parser/ENTimeExpressionParser")) return readTime(words, hour, minute);
  if (tags.has("parser/SlashDateFormatParser")) return readNumericDate(words, result, locale);
  if (start.isCertain("day")) return readWrittenDate(words, result, date);
  return start.isCertain("weekday") ? readWeekday(words, weekday, date) : undefined;
}

/** Every reading that chrono offers, left to right, the longest winning where two overlap. */
export function findMentions(title: string, today: PlainDate, locale: string): Mention[] {
  // Without its refiners, which join and guess: "14/4 90m" would be a day in 1990.
  const chrono = new Chrono({ parsers: [...casual.parsers, ...EXTRA_PARSERS], refiners: [] });
  // Chrono both sets and reads local Dates, so from local noon the process's zone cancels out.
  const noon = new Date(`${today}T12:00:00`);
  // It knows "tue." and "wed.", but not "tues" and "weds", which are as long.
  const results = chrono.parse(title.replace(/\b(tue|wed)s\b/gi, "$1."), noon);

  const mentions: Mention[] = [];
  for (const result of results.sort((a, b) => b.text.length - a.text.length)) {
    // Chrono takes in the punctuation and the "on" around some words.
    const typed = title.slice(result.index, result.index + result.text.length);
    const [, lead = "", text = ""] = /^([^a-z\d]*(?:on )?)(.*[a-z\d])?/i.exec(typed) ?? [];
    const from = result.index + lead.length;
    const to = from + text.length;
    if (mentions.some((other) => from < other.to && other.from < to)) continue;
    const reading = read(text.toLowerCase(), result, today, locale);
    if (reading) mentions.push({ from, to, ...reading });
  }
  return mentions.sort((a, b) => a.from - b.from);
}
