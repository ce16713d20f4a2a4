import {
  AttendeeStatus,
  EntityTypes,
  ExpoCalendarReminder,
  getCalendarPermissions,
  getCalendars,
  getRemindersPermissions,
  ReminderStatus,
  requestCalendarPermissions,
  requestRemindersPermissions,
  type ExpoCalendar,
} from "expo-calendar";
import { Linking } from "react-native";

import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import { instantAt } from "@/lib/clock/zones";

import type { Access, SourceKind } from "./calendar-model";
import type { CalendarService, DayRange, FoundItem } from "./calendar-service";
import { copyEvent, copyReminder, isCancelled } from "./phone-items";
import { phoneRules } from "./phone-rules";
import { tidySource } from "./tidy";

function startOfDay(date: PlainDate, daysLater: number, zone: string): Date {
  return new Date(instantAt(shiftDate(date, daysLater), "00:00", zone));
}

/** One calendar at a time, since one malformed repeat rule fails a whole Android query. */
async function readEvents(
  calendar: ExpoCalendar,
  { first, last, zone }: DayRange,
): Promise<FoundItem[]> {
  const { id, ownerAccount } = calendar;
  // A day more on each side, because Android keeps all-day events in UTC.
  const events = await calendar.listEvents(startOfDay(first, -1, zone), startOfDay(last, 2, zone));
  return events
    .filter((event) => !isCancelled(event))
    .map((event) => ({
      item: copyEvent(event, id, zone),
      isDeclined: async () =>
        (await event.getAttendees()).some(
          (attendee) =>
            phoneRules.isUser(attendee, ownerAccount) &&
            attendee.status === AttendeeStatus.DECLINED,
        ),
    }));
}

async function readReminders(list: ExpoCalendar, { last, zone }: DayRange): Promise<FoundItem[]> {
  const { id } = list;
  // Without a status the dates are ignored. Without a start the overdue are included.
  const end = startOfDay(last, 1, zone);
  const reminders = await list.listReminders(null, end, ReminderStatus.INCOMPLETE);
  return reminders
    .filter((reminder) => reminder.dueDate)
    .map((reminder) => ({ item: copyReminder(reminder, id, zone) }));
}

const STORES = {
  calendar: {
    entity: EntityTypes.EVENT,
    check: getCalendarPermissions,
    ask: requestCalendarPermissions,
    read: readEvents,
  },
  reminderList: {
    entity: EntityTypes.REMINDER,
    check: getRemindersPermissions,
    ask: requestRemindersPermissions,
    read: readReminders,
  },
};

async function access(kind: SourceKind): Promise<Access> {
  const { granted, canAskAgain, status } = await STORES[kind].check();
  if (granted) return "granted";
  if (status === "undetermined") return "unasked";
  return canAskAgain ? "refused" : "blocked";
}

/** The system's stores, through expo-calendar's object API. */
export const phoneCalendar: CalendarService = {
  kinds: phoneRules.kinds,
  access,

  async askForAccess(kind) {
    if ((await access(kind)) === "blocked") await Linking.openSettings();
    else await STORES[kind].ask();
  },

  async openSources(kind) {
    const { entity, read } = STORES[kind];
    // With no type, iOS demands both permissions.
    return (await getCalendars(entity)).map((calendar) => {
      const { id, title, color, source, isVisible } = calendar;
      const hidden = isVisible === false;
      return {
        source: tidySource({ id, kind, name: title, color, account: source?.name, hidden }),
        read: (range) => read(calendar, range),
      };
    });
  },

  async setCompleted({ id, sourceId, due }, completed, zone) {
    const reminder = await ExpoCalendarReminder.get(id);
    const current = copyReminder(reminder, sourceId, zone);
    if (current?.repeats && current.due !== due) throw new Error("The reminder has moved on");
    // Any other field sent here would be written too.
    await reminder.update({ completed });
  },
};
