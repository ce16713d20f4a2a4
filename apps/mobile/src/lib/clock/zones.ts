import { DAY_MS, MINUTE_MS, type PlainDate, type PlainTime } from "./dates";

export interface WallClock {
  date: PlainDate;
  time: PlainTime;
}

interface ZoneRules {
  format: Intl.DateTimeFormat;
  /** The offset at the start of each UTC day asked about so far. */
  dayOffsets: Map<number, number>;
}

const rulesByZone = new Map<string, ZoneRules>();

// Hermes keeps the zone it started in, so every conversion names its zone and none uses local Date.
function rulesFor(zone: string): ZoneRules {
  let rules = rulesByZone.get(zone);
  if (!rules) {
    const format = new Intl.DateTimeFormat("en-US", {
      timeZone: zone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
    rules = { format, dayOffsets: new Map() };
    rulesByZone.set(zone, rules);
  }
  return rules;
}

function measureOffset({ format }: ZoneRules, instant: number): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = (
    format.format(instant).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines call midnight hour 24.
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wall - Math.floor(instant / 1000) * 1000;
}

function offsetAtDayStart(rules: ZoneRules, day: number): number {
  let offset = rules.dayOffsets.get(day);
  if (offset === undefined) {
    offset = measureOffset(rules, day * DAY_MS);
    rules.dayOffsets.set(day, offset);
  }
  return offset;
}

/** Intl is slow, so it is asked about a single instant only on a day when the offset changes. */
function offsetAt(instant: number, zone: string): number {
  const rules = rulesFor(zone);
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtDayStart(rules, day);
  return offset === offsetAtDayStart(rules, day + 1) ? offset : measureOffset(rules, instant);
}

const datesByDay = new Map<number, PlainDate>();
const timesByMinute = new Map<number, PlainTime>();

/** Runs for every event, and a Date for each would be most of the time that takes. */
export function wallClockAt(instant: number, zone: string): WallClock {
  const wall = instant + offsetAt(instant, zone);
  const day = Math.floor(wall / DAY_MS);
  const minutes = Math.floor((wall - day * DAY_MS) / MINUTE_MS);
  let date = datesByDay.get(day);
  if (!date) datesByDay.set(day, (date = new Date(wall).toISOString().slice(0, -14)));
  let time = timesByMinute.get(minutes);
  if (!time) timesByMinute.set(minutes, (time = new Date(wall).toISOString().slice(-13, -8)));
  return { date, time };
}

/** A time that happens twice gives its first instant. One that is skipped moves past the gap. */
export function instantAt(date: PlainDate, time: PlainTime, zone: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const byEarlierOffset = wall - offsetAt(wall - DAY_MS, zone);
  const byLaterOffset = wall - offsetAt(wall + DAY_MS, zone);
  const reads = (instant: number): boolean => instant + offsetAt(instant, zone) === wall;
  return reads(byEarlierOffset) || !reads(byLaterOffset) ? byEarlierOffset : byLaterOffset;
}
