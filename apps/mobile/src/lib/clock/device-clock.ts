import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";

import { createSignal, type Signal } from "@/lib/state/signal";

import { MINUTE_MS } from "./dates";
import { createFormats, type Formats } from "./formats";
import { wallClockAt, type WallClock } from "./zones";

export interface ClockReading extends WallClock {
  /** The start of the current minute. */
  minute: number;
  zone: string;
  formats: Formats;
}

export interface DeviceClock {
  reading: Signal<ClockReading>;
  /** Keeps the reading current until the returned function is called. */
  start: () => () => void;
}

export function createDeviceClock(): DeviceClock {
  const formatsBySettings = new Map<string, Formats>();

  function read(): ClockReading {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const [{ languageTag }] = getLocales();
    const settings = `${languageTag} ${uses24hourClock}`;
    const formats = formatsBySettings.get(settings) ?? createFormats(languageTag, uses24hourClock);
    formatsBySettings.set(settings, formats);
    const zone = timeZone ?? "UTC";
    const minute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    return { ...wallClockAt(minute, zone), minute, zone, formats };
  }

  const reading = createSignal(read());

  // Reading afresh each minute catches midnight, a new zone and a clock that was set back alike.
  function start(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function update(): void {
      clearTimeout(timer);
      reading.set(read());
      timer = setTimeout(update, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    update();
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") update();
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }

  return { reading, start };
}
