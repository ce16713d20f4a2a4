import { Linking, Platform } from "react-native";
import Toast from "react-native-simple-toast";

import { createSignal } from "@/lib/state/signal";
import { system } from "@test/native/calendar-module";
import { device } from "@test/native/device";

import { externalKey } from "./calendar-model";
import { createCalendarStore } from "./calendar-store";
import { platformCalendar } from "./platform-calendar";

const IOS = Platform.OS === "ios";
const onIos = IOS ? describe : () => {};
const onAndroid = IOS ? () => {} : describe;

const WORK = { id: "1", title: "Work", color: "#3D74DB", ownerAccount: "me@example.com" };
const HOME = { id: "2", title: "Home", color: "#CC7314" };
const ERRANDS = { id: "3", title: "Errands", color: "#9061D6", entity: "reminder" };

function event(title, fields = {}) {
  const times = { start: "2027-01-12T10:00:00Z", end: "2027-01-12T11:00:00Z" };
  return { id: title, calendarId: WORK.id, title, ...times, ...fields };
}

function reminder(title, fields = {}) {
  return { id: title, calendarId: ERRANDS.id, title, due: "2027-01-12T16:00:00Z", ...fields };
}

const flush = () => new Promise((resolve) => setTimeout(resolve));

function callsOf(name) {
  return system.calls.filter(([called]) => called === name).map(([, ...args]) => args);
}

/** Keeps back the answer to the next native call of that name, until the result is called. */
function holdNext(name) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  system.beforeAnswer = (called) => {
    if (called !== name) return;
    system.beforeAnswer = undefined;
    return held;
  };
  return () => (release(), flush());
}

let stop;
afterEach(() => stop());

/** A started store on the phone's adapter, on 12 January unless told otherwise. */
async function open({ date = "2027-01-12", zone = "Europe/London", off = [], ...stored } = {}) {
  const permission = { event: "granted", reminder: "granted" };
  Object.assign(system, { permission, calendars: [WORK, HOME, ERRANDS], ...stored });
  device.zone = zone;
  const clock = { reading: createSignal({ date, zone }) };
  const preferences = { values: createSignal({ disabledSourceIds: off }) };
  const store = createCalendarStore(platformCalendar, { clock, preferences });
  stop = store.start();
  await flush();
  const items = () => store.week.get().items;
  const titles = () => items().map(({ title }) => title);
  return { ...store, ...store.actions, clock, preferences, items, titles };
}

describe("access", () => {
  test("nothing is asked for or read until the user allows it", async () => {
    const permission = { event: "undetermined", reminder: "undetermined" };
    const store = await open({ permission, events: [event("Review")] });
    expect(store.week.get()).toEqual({ items: [], sources: [], loading: false });
    expect(system.permission.event).toBe("undetermined");

    store.askForAccess("calendar");
    await flush();
    expect(store.titles()).toEqual(["Review"]);
    // No argument means full access, which on Android is reading and writing together.
    expect(callsOf("requestCalendarPermissions")).toEqual([[]]);
  });

  test("access that is revoked while the app is open takes the events away, without a fault", async () => {
    const store = await open({ events: [event("Review")] });
    system.permission.event = "denied";
    await store.refresh();
    expect(store.items()).toEqual([]);
    expect(store.week.get().notice).toBeUndefined();
    expect(store.setup.get().access.calendar).toBe(IOS ? "blocked" : "refused");
  });

  test("when the prompt can't be shown again, asking opens system settings", async () => {
    const permission = { event: IOS ? "writeOnly" : "deniedForGood", reminder: "granted" };
    const store = await open({ permission });
    store.askForAccess("calendar");
    await flush();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(callsOf("requestCalendarPermissions")).toEqual([]);
  });
});

describe("events", () => {
  test("an event is a plain copy of the native object", async () => {
    const store = await open({ events: [event("Review", { location: "Room 2" })] });
    expect(JSON.parse(JSON.stringify(store.items()))).toEqual([
      {
        id: "Review",
        kind: "event",
        sourceId: WORK.id,
        title: "Review",
        allDay: false,
        start: "2027-01-12T10:00:00.000Z",
        end: "2027-01-12T11:00:00.000Z",
        completed: false,
        location: "Room 2",
      },
    ]);
  });

  test("with every source off, no events are asked for", async () => {
    const store = await open({ events: [event("Review")], off: ["1", "2", "3"] });
    expect(store.items()).toEqual([]);
    expect([...callsOf("listEvents"), ...callsOf("listReminders")]).toEqual([]);
    expect(store.week.get().sources.map(({ name }) => name)).toEqual(
      IOS ? ["Errands", "Home", "Work"] : ["Home", "Work"],
    );
  });

  test.each([
    "Europe/Berlin",
    "America/New_York",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "Asia/Kathmandu",
  ])("all-day events on the first and last day keep their dates in %s", async (zone) => {
    const days = [
      { start: "2027-01-12", end: "2027-01-13" },
      { start: "2027-01-19", end: "2027-01-20" },
    ];
    const events = days.map((dates) => event("Holiday", { allDay: true, ...dates }));
    expect((await open({ zone, events })).items()).toMatchObject(days);
  });

  test.each([
    ["that began before today", "Europe/London", "2027-02-01", "2027-01-30", "2027-02-03"],
    ["on a 23-hour day", "Europe/London", "2027-03-28", "2027-03-28", "2027-03-29"],
    ["on a day with no midnight", "America/Santiago", "2027-09-05", "2027-09-05", "2027-09-06"],
  ])("an all-day event %s keeps its dates", async (_case, zone, date, start, end) => {
    const store = await open({ zone, date, events: [event("Camp", { allDay: true, start, end })] });
    expect(store.items()).toMatchObject([{ allDay: true, start, end }]);
  });

  test("occurrences that share an id are all kept, under different keys", async () => {
    const next = { start: "2027-01-13T10:00:00Z", end: "2027-01-13T11:00:00Z" };
    const store = await open({ events: [event("Stand-up"), event("Stand-up", next)] });
    expect(new Set(store.items().map(externalKey)).size).toBe(2);
  });

  test("a cancelled event is hidden", async () => {
    const store = await open({ events: [event("Off", { cancelled: true }), event("On")] });
    expect(store.titles()).toEqual(["On"]);
  });

  test("a declined event goes after the first paint, and doesn't come back at a refresh", async () => {
    const me = { isCurrentUser: true, email: "Me@Example.com" };
    const events = [
      event("Declined", { attendees: [{ ...me, status: "declined" }] }),
      event("Accepted", {
        attendees: [
          { ...me, status: "accepted" },
          { email: "guest@example.com", status: "declined" },
        ],
      }),
    ];
    const release = holdNext("getAttendees");
    const store = await open({ events });
    expect(store.titles()).toEqual(["Declined", "Accepted"]);
    await release();
    expect(store.titles()).toEqual(["Accepted"]);

    const releaseAgain = holdNext("getAttendees");
    events[0].attendees[0].status = "accepted";
    await store.refresh();
    expect(store.titles()).toEqual(["Accepted"]);
    await releaseAgain();
    expect(store.titles()).toEqual(["Declined", "Accepted"]);
  });

  test("an event whose attendees can't be read stays", async () => {
    system.beforeAnswer = (name) => name === "getAttendees" && Promise.reject(new Error("Busy"));
    expect((await open({ events: [event("Review")] })).titles()).toEqual(["Review"]);
  });
});

describe("bad records", () => {
  test("a missing title, name or colour and an end before the start are mended", async () => {
    const store = await open({
      calendars: [{ id: WORK.id }],
      events: [event(null, { id: "a", end: "2027-01-12T09:00:00Z" }), event(" ", { end: "soon" })],
    });
    const mended = { title: "(No title)", end: "2027-01-12T10:00:00.000Z" };
    expect(store.items()).toMatchObject([mended, mended]);
    expect(store.week.get().sources).toMatchObject([{ name: "(No name)", color: "#74828A" }]);
  });

  test("an event with no readable start is left out, and its calendar is named", async () => {
    const store = await open({ events: [event("Broken", { start: "soon" }), event("Review")] });
    expect(store.titles()).toEqual(["Review"]);
    expect(store.week.get().notice).toBe("Couldn't read Work. Some items may be missing.");
  });

  test("a store that won't answer at all ends the loading with a notice, until it does", async () => {
    system.beforeAnswer = (name) => name === "getCalendars" && Promise.reject(new Error("Busy"));
    const store = await open();
    expect(store.week.get()).toMatchObject({
      loading: false,
      notice: expect.stringContaining("your calendars"),
    });
    system.beforeAnswer = undefined;
    await store.refresh();
    expect(store.week.get().notice).toBeUndefined();
  });
});

describe("refreshing", () => {
  test("a slow old read never replaces a newer one", async () => {
    const store = await open({ calendars: [WORK], events: [event("Old")] });
    const release = holdNext("listEvents");
    void store.refresh();
    await flush();
    system.events = [event("New")];
    await store.refresh();
    expect(store.titles()).toEqual(["New"]);
    await release();
    expect(store.titles()).toEqual(["New"]);
  });

  test("what didn't change keeps its identity", async () => {
    const store = await open({ events: [event("Review")] });
    const before = store.week.get();
    await store.refresh();
    await flush();
    expect(store.week.get()).toBe(before);

    system.events.unshift(event("Earlier"));
    await store.refresh();
    expect(store.items()[1]).toBe(before.items[0]);
    expect(store.week.get().sources).toBe(before.sources);
  });

  test("a new day is loading until it is read, and a new minute reads nothing", async () => {
    const far = { start: "2027-01-21T10:00:00Z", end: "2027-01-21T11:00:00Z" };
    const store = await open({ events: [event("Far", far)] });
    const calls = system.calls.length;
    store.clock.reading.set({ ...store.clock.reading.get() });
    expect(system.calls).toHaveLength(calls);

    store.clock.reading.set({ date: "2027-01-14", zone: "Europe/London" });
    expect(store.week.get()).toMatchObject({ loading: true, items: [] });
    await flush();
    expect(store.week.get()).toMatchObject({ loading: false, items: [{ title: "Far" }] });
  });

  test("a source that is switched off goes at once, and comes back when switched on", async () => {
    const store = await open({ events: [event("Review")] });
    store.preferences.values.set({ disabledSourceIds: [WORK.id] });
    expect(store.items()).toEqual([]);
    await flush();
    store.preferences.values.set({ disabledSourceIds: [] });
    await flush();
    expect(store.titles()).toEqual(["Review"]);
  });
});

onAndroid("Android", () => {
  test("a hidden calendar is marked as hidden", async () => {
    const store = await open({ calendars: [{ ...WORK, isVisible: false }, HOME] });
    expect(store.week.get().sources.filter(({ hidden }) => hidden)).toMatchObject([{ id: "1" }]);
  });

  test.each([
    ["Arabic", "٠"],
    ["Persian", "۰"],
    ["Bengali", "০"],
    ["Devanagari", "०"],
    ["Burmese", "၀"],
  ])("dates in %s digits are read", async (_script, zeroDigit) => {
    const times = { start: "2027-01-13T14:56:00.000Z", end: "2027-01-18T19:00:00.000Z" };
    const store = await open({ zeroDigit, events: [event("Trip", times)] });
    expect(store.items()).toMatchObject([times]);
  });

  test("a malformed repeat rule costs only its own calendar, which is named", async () => {
    const store = await open({
      events: [event("Broken", { malformedRule: true }), event("Dinner", { calendarId: HOME.id })],
    });
    expect(store.titles()).toEqual(["Dinner"]);
    expect(store.week.get().notice).toBe("Couldn't read Work. Some items may be missing.");
  });

  test("no reminder call is made", async () => {
    const store = await open();
    expect(store.setup.get()).toEqual({ kinds: ["calendar"], access: { calendar: "granted" } });
    expect(store.week.get().notice).toBeUndefined();
    expect(JSON.stringify(system.calls)).not.toMatch(/reminder/i);
  });
});

onIos("reminders", () => {
  test.each([
    [{ event: "granted", reminder: "denied" }, "Review"],
    [{ event: "denied", reminder: "granted" }, "Parcel"],
  ])("either permission works without the other: %j", async (permission, title) => {
    const stored = { permission, events: [event("Review")], reminders: [reminder("Parcel")] };
    const store = await open(stored);
    expect(store.titles()).toEqual([title]);
    expect(store.week.get().notice).toBeUndefined();
  });

  test("the first read after a grant waits for the read before it, and uses nothing older", async () => {
    const permission = { event: "granted", reminder: "undetermined" };
    const release = holdNext("getAttendees");
    const events = [event("Review", { attendees: [{ status: "accepted" }] })];
    const store = await open({ permission, events, reminders: [reminder("Parcel")] });
    store.askForAccess("reminderList");
    await flush();
    await release();
    expect(store.titles()).toEqual(["Parcel", "Review"]);
    expect(system.spoiledReads).toBe(0);
  });

  test("overdue reminders are read, but not completed, undated or distant ones", async () => {
    const reminders = [
      reminder("Overdue", { due: "2025-06-01" }),
      reminder("Last day", { due: "2027-01-19T23:30:00Z" }),
      reminder("Distant", { due: "2027-01-21" }),
      reminder("Done", { completed: true }),
      reminder("Undated", { due: undefined }),
    ];
    const store = await open({ reminders });
    expect(store.titles()).toEqual(["Overdue", "Last day"]);
    expect(store.week.get().notice).toBeUndefined();
  });

  test.each([
    ["Europe/Berlin", "2027-01-12"],
    ["America/New_York", "2027-01-12"],
    ["America/Santiago", "2027-09-05"],
  ])("a reminder due at the start of the day in %s has only a date", async (zone, due) => {
    const store = await open({ zone, date: due, reminders: [reminder("Renew", { due })] });
    expect(store.items()).toMatchObject([{ allDay: true, due }]);
  });

  test("a tick shows at once, writes that one field, and lasts until the next refresh", async () => {
    const store = await open({ reminders: [reminder("Parcel", { notes: "Bring ID" })] });
    system.reminders = [reminder("Parcel", { notes: "Changed elsewhere" })];
    store.toggleReminder(store.items()[0]);
    expect(store.items()).toMatchObject([{ completed: true }]);
    await flush();
    expect(callsOf("update")).toEqual([["Parcel", { completed: true }, []]]);
    expect(system.reminders).toMatchObject([{ completed: true, notes: "Changed elsewhere" }]);
    expect(store.items()).toMatchObject([{ completed: true }]);
    await store.refresh();
    expect(store.items()).toEqual([]);
  });

  test("a one-off reminder can be unticked, even before the tick is written", async () => {
    const store = await open({ reminders: [reminder("Parcel")] });
    const release = holdNext("getReminderById");
    store.toggleReminder(store.items()[0]);
    store.toggleReminder(store.items()[0]);
    await flush();
    await release();
    expect(store.items()).toMatchObject([{ completed: false }]);
    expect(system.reminders).toMatchObject([{ completed: false }]);
  });

  test("a read that began before the tick doesn't undo it", async () => {
    const store = await open({ reminders: [reminder("Parcel")] });
    const release = holdNext("listReminders");
    void store.refresh();
    await flush();
    store.toggleReminder(store.items()[0]);
    await flush();
    await release();
    expect(store.items()).toMatchObject([{ completed: true }]);
  });

  test("a repeating reminder moves on once, however often it is tapped", async () => {
    const daily = reminder("Tablets", { due: "2027-01-12", repeatsEveryDays: 1 });
    const store = await open({ reminders: [daily] });
    const [first] = store.items();
    store.toggleReminder(first);
    store.toggleReminder(first);
    await flush();
    store.toggleReminder(store.items()[0]);
    expect(store.items()).toMatchObject([{ due: "2027-01-12", completed: true }]);

    await store.refresh();
    store.toggleReminder(first);
    await flush();
    expect(daily.due).toBe("2027-01-13");
    expect(store.items()).toMatchObject([{ due: "2027-01-13", completed: false }]);
  });

  test.each([
    ["is gone", () => (system.reminders = [])],
    ["may no longer be changed", () => (system.permission.reminder = "denied")],
    ["has moved on elsewhere", () => (system.reminders[0].due = "2027-01-13")],
  ])("the tick reverts with a message if the reminder %s", async (_case, change) => {
    const store = await open({ reminders: [reminder("Tablets", { repeatsEveryDays: 1 })] });
    change();
    store.toggleReminder(store.items()[0]);
    await flush();
    expect(store.items()).toMatchObject([{ completed: false }]);
    expect(Toast.show).toHaveBeenCalledWith("Couldn't update reminder", Toast.LONG);
    expect(callsOf("update")).toEqual([]);
  });

  test("an untick that fails leaves the reminder ticked", async () => {
    const store = await open({ reminders: [reminder("Parcel")] });
    store.toggleReminder(store.items()[0]);
    await flush();
    system.permission.reminder = "denied";
    store.toggleReminder(store.items()[0]);
    await flush();
    expect(store.items()).toMatchObject([{ completed: true }]);
  });
});
