import { Platform } from "react-native";

import { device } from "./device";

/*
 * Stands in for expo-calendar's native module, "CalendarNext". It answers and fails as the package's
 * Swift and Kotlin do, so the package's own JavaScript and our adapter both run for real.
 */

const IOS = Platform.OS === "ios";

/** The phone's calendar and reminder stores. A test may change them at any time. */
export const system = {};

export function resetSystemCalendar() {
  Object.assign(system, {
    /** "undetermined", "granted", "denied", and "writeOnly" on iOS or "deniedForGood" on Android. */
    permission: { event: "undetermined", reminder: "undetermined" },
    /** What the user answers at the prompt. */
    answer: { event: "granted", reminder: "granted" },
    /** `{ id, title, color, entity, account, ownerAccount, isVisible }` */
    calendars: [],
    /** `{ id, calendarId, title, start, end, allDay, cancelled, attendees, malformedRule }` */
    events: [],
    /** `{ id, calendarId, title, due, completed, repeatsEveryDays, notes, location }` */
    reminders: [],
    /** The locale's zero, in which Android writes dates. */
    zeroDigit: "0",
    /** Every native call, as `[name, ...arguments]`. */
    calls: [],
    /** Awaited between a call's work and its answer, so that a test can slow or fail it. */
    beforeAnswer: undefined,
    /** What the iOS store has been reset for. A reset spoils every object handed out before it. */
    resetFor: new Set(),
    spoiledReads: 0,
  });
}

async function call(name, args, work) {
  system.calls.push([name, ...args]);
  const answer = work();
  await system.beforeAnswer?.(name, ...args);
  return answer;
}

function requireAccess(entity) {
  if (system.permission[entity] !== "granted") throw new Error(`Missing ${entity} permission`);
  if (IOS) system.resetFor.add(entity);
}

function permissionResponse(entity) {
  const state = system.permission[entity];
  const status = ["undetermined", "granted"].includes(state) ? state : "denied";
  const canAskAgain = IOS ? state === "undetermined" : state !== "deniedForGood";
  return { status, granted: status === "granted", canAskAgain, expires: "never" };
}

function prompt(entity) {
  const { granted, canAskAgain } = permissionResponse(entity);
  if (canAskAgain && !granted) system.permission[entity] = system.answer[entity];
  return permissionResponse(entity);
}

/** The instant at which a date starts on the phone's clock. */
function localMidnight(date) {
  const format = new Intl.DateTimeFormat("sv", { timeZone: device.zone });
  let instant = Date.parse(date) - 14 * 3_600_000;
  while (format.format(instant) < date) instant += 15 * 60_000;
  return instant;
}

function isDate(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text);
}

function eventSpan({ allDay, start, end }) {
  return allDay && IOS
    ? [localMidnight(start), localMidnight(end) - 1000]
    : [Date.parse(start), Date.parse(end)];
}

function dueInstant({ due }) {
  return isDate(due) ? localMidnight(due) : Date.parse(due);
}

function writeDate(instant) {
  if (Number.isNaN(instant)) return null;
  const zero = IOS ? 48 : system.zeroDigit.charCodeAt(0);
  return new Date(instant).toISOString().replace(/\d/g, (d) => String.fromCharCode(zero + +d));
}

/** Fields are getters that call into native code, so spreading one of these copies nothing. */
class SharedObject {
  constructor(fields, record = undefined) {
    const resets = system.resetFor.size;
    for (const [name, value] of Object.entries({ ...fields, record })) {
      const get = () => {
        if (system.resetFor.size !== resets) system.spoiledReads += 1;
        return value ?? null;
      };
      Object.defineProperty(this, name, { get });
    }
  }
}

class ExpoCalendarAttendee extends SharedObject {}

class ExpoCalendarEvent extends SharedObject {
  getAttendees() {
    return call("getAttendees", [this.id], () => {
      requireAccess("event");
      return (this.record.attendees ?? []).map(
        ({ status, email, isCurrentUser = false }) =>
          new ExpoCalendarAttendee(IOS ? { status, isCurrentUser } : { status, email }),
      );
    });
  }
}

class ExpoCalendarReminder extends SharedObject {
  update(details, nullableFields) {
    return call("update", [this.id, details, nullableFields], () => {
      requireAccess("reminder");
      const { record } = this;
      if (!details.completed || !record.repeatsEveryDays)
        return void Object.assign(record, details);
      const next = new Date(Date.parse(record.due) + record.repeatsEveryDays * 86_400_000);
      record.due = next.toISOString().slice(0, isDate(record.due) ? 10 : undefined);
    });
  }
}

function wrapReminder(record) {
  const { id, calendarId, title, notes, location, completed = false, repeatsEveryDays } = record;
  const fields = { id, calendarId, title, notes, location, completed, allDay: false };
  const recurrenceRule = repeatsEveryDays && { frequency: "daily", interval: repeatsEveryDays };
  const dueDate = writeDate(dueInstant(record));
  return new ExpoCalendarReminder({ ...fields, dueDate, recurrenceRule }, record);
}

function findEvents(calendarIds, from, to) {
  requireAccess("event");
  const isListed = ({ id, isVisible = true }) =>
    (IOS || isVisible) && (calendarIds.length === 0 || calendarIds.includes(id));
  const ids = system.calendars.filter(isListed).map(({ id }) => id);
  return system.events
    .filter(({ calendarId }) => ids.includes(calendarId))
    .flatMap((record) => {
      const [start, end] = eventSpan(record);
      if (start > Date.parse(to) || Math.max(start, end) < Date.parse(from)) return [];
      if (record.malformedRule && !IOS) throw new Error("Invalid recurrence rule");
      const { id, calendarId, title, location, allDay = false, cancelled } = record;
      const status = cancelled ? (IOS ? "cancelled" : "canceled") : IOS ? "none" : null;
      const dates = { startDate: writeDate(start), endDate: writeDate(end) };
      const fields = { id, calendarId, title, location, allDay, status, ...dates };
      return new ExpoCalendarEvent(fields, record);
    });
}

class ExpoCalendar extends SharedObject {
  listEvents(from, to) {
    return call("listEvents", [this.id, from, to], () => findEvents([this.id], from, to));
  }

  listReminders(from, to, status) {
    return call("listReminders", [this.id, from, to, status], () => {
      requireAccess("reminder");
      const matches = (record) =>
        !!record.completed === (status === "completed") &&
        !(dueInstant(record) < Date.parse(from) || dueInstant(record) > Date.parse(to));
      return system.reminders
        .filter((record) => record.calendarId === this.id && (!status || matches(record)))
        .map(wrapReminder);
    });
  }
}

function wrapCalendar({ id, title, color, entity = "event", account, ...android }) {
  const { ownerAccount, isVisible = true } = android;
  const source = account ? { name: account } : IOS ? { name: "Default" } : null;
  const own = IOS ? { entityType: entity } : { ownerAccount, isVisible };
  return new ExpoCalendar({ id, title, color, source, ...own });
}

const iosOnly = {
  getRemindersPermissions: () =>
    call("getRemindersPermissions", [], () => permissionResponse("reminder")),
  requestRemindersPermissions: () =>
    call("requestRemindersPermissions", [], () => prompt("reminder")),
  getReminderById: (id) =>
    call("getReminderById", [id], () => {
      requireAccess("reminder");
      const record = system.reminders.find((reminder) => reminder.id === id);
      if (!record) throw new Error(`Reminder with id ${id} could not be found`);
      return wrapReminder(record);
    }),
};

export const calendarModule = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee,
  ExpoCalendarReminder,
  getCalendarPermissions: (...args) =>
    call("getCalendarPermissions", args, () => permissionResponse("event")),
  requestCalendarPermissions: (...args) =>
    call("requestCalendarPermissions", args, () => prompt("event")),
  getCalendars: (type) =>
    call("getCalendars", [type], () => {
      if (!IOS && type === "reminder") throw new Error("Reminders are not supported on Android");
      const entities = type ? [type] : IOS ? ["event", "reminder"] : ["event"];
      entities.forEach(requireAccess);
      return system.calendars
        .filter(({ entity = "event" }) => entities.includes(entity))
        .map(wrapCalendar);
    }),
  listEvents: (...args) => call("listEvents", args, () => findEvents(...args)),
  ...(IOS && iosOnly),
};
