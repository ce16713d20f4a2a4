import type { ExpoCalendarAttendee } from "expo-calendar";

import type { SourceKind } from "./calendar-model";

/** Where the two systems' calendar stores differ. This file is iOS. */
export interface PhoneRules {
  kinds: readonly SourceKind[];
  /** The zone in which an all-day event starts at midnight. */
  allDayZone: (deviceZone: string) => string;
  isUser: (attendee: ExpoCalendarAttendee, calendarOwner: string | undefined) => boolean;
}

export const phoneRules: PhoneRules = {
  kinds: ["calendar", "reminderList"],
  allDayZone: (deviceZone) => deviceZone,
  isUser: (attendee) => attendee.isCurrentUser === true,
};
