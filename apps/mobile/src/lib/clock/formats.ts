import type { PlainDate, PlainTime } from "./dates";

/** Writes wall-clock values the way the device's locale and 12/24-hour switch ask. */
export interface Formats {
  locale: string;
  uses24HourClock: boolean;
  time: (time: PlainTime) => string;
  /** "Wednesday 6 January" */
  longDate: (date: PlainDate) => string;
  /** "Wed 6 Jan" */
  shortDate: (date: PlainDate) => string;
  /** "Wed 6 Jan 2027" */
  dateWithYear: (date: PlainDate) => string;
  /** "6 January" */
  dayAndMonth: (date: PlainDate) => string;
  /** "6 Jan" */
  dayAndShortMonth: (date: PlainDate) => string;
  weekday: (date: PlainDate) => string;
  weekdayAbbreviation: (date: PlainDate) => string;
}

function localeUses24Hours(locale: string): boolean {
  return !new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions().hour12;
}

/** `clockSwitch` is null where the platform doesn't tell, and the locale then decides. */
export function createFormats(locale: string, clockSwitch: boolean | null): Formats {
  const uses24HourClock = clockSwitch ?? localeUses24Hours(locale);

  // Each formatter and each text is made once, on first use: Intl is slow on phones.
  function writer(options: Intl.DateTimeFormatOptions, prefix = "", suffix = "") {
    let format: Intl.DateTimeFormat | undefined;
    const written = new Map<string, string>();
    return (value: string): string => {
      format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
      const text = written.get(value) ?? format.format(Date.parse(prefix + value + suffix));
      written.set(value, text);
      return text;
    };
  }

  const clock: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };

  return {
    locale,
    uses24HourClock,
    time: writer(clock, "2000-01-01T", ":00Z"),
    longDate: writer({ weekday: "long", day: "numeric", month: "long" }),
    shortDate: writer({ weekday: "short", day: "numeric", month: "short" }),
    dateWithYear: writer({ weekday: "short", day: "numeric", month: "short", year: "numeric" }),
    dayAndMonth: writer({ day: "numeric", month: "long" }),
    dayAndShortMonth: writer({ day: "numeric", month: "short" }),
    weekday: writer({ weekday: "long" }),
    weekdayAbbreviation: writer({ weekday: "short" }),
  };
}
