import { casual, Chrono, type ParsedResult, type Parser } from "chrono-node/en";

import type { PlainDate } from "@/lib/clock/dates";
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
  morning: "morning",
  lunchtime: "midday",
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
];

export function plainDate(year: number, month: number, day: number): PlainDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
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

function read(words: string, result: ParsedResult, today: PlainDate, locale: string): Reading {
  const { start } = result;
  const [year = 0, month = 0, day = 0, weekday = 0, hour = 0, minute = 0] = (
    ["year", "month", "day", "weekday", "hour", "minute"] as const
  ).map((component) => Number(start.get(component)));
  // Also false for NaN, which is what "in 9999999 years" comes to.
  if (!(year < Number(today.slice(0, 4)) + YEARS_AHEAD) || year < 1000 || hour > 23)
    return undefined;
  const date = plainDate(year, month, day);
  const tags = result.tags();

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
  if (words === "this weekend" && new Date(today).getUTCDay() === 0) {
    return { meaning: { kind: "date", date: today }, certainty: "likely" };
  }
  if (words.endsWith("after tomorrow")) {
    return { meaning: { kind: "date", date: plainDate(year, month, day + 2) }, certainty: "sure" };
  }
  if (tags.has("result/relativeDate")) {
    if (/^(in .*(day|week|month)s?|next (week|month))$/.test(words)) {
      return { meaning: { kind: "date", date }, certainty: "doubtful" };
    }
    if (!/^in .*(hour|hr|minute|min)s?$/.test(words)) return undefined;
    const minutes =
      (Date.UTC(year, month - 1, day, hour - 12, minute) - Date.parse(today)) / 60_000;
    return { meaning: { kind: "delay", minutes }, certainty: "doubtful" };
  }
  if (tags.has("parser/ENTimeExpressionParser")) return readTime(words, hour, minute);
  if (tags.has("parser/SlashDateFormatParser")) return readNumericDate(words, result, locale);
  if (!start.isCertain("day")) {
    return start.isCertain("weekday") ? readWeekday(words, weekday, date) : undefined;
  }
  if (!/\d|first|second|third|th\b/.test(words)) return undefined;
  if (!start.isCertain("month")) return { meaning: { kind: "dayOfYear", day }, certainty: "hint" };
  if (start.isCertain("year") && Number(date.slice(8)) !== day) return undefined;
  return {
    meaning: start.isCertain("year") ? { kind: "date", date } : { kind: "dayOfYear", month, day },
    certainty: /\d(st|nd|rd|th)\b/.test(words) && !/^(may|march)/.test(words) ? "sure" : "likely",
  };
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
