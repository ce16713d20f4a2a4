import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import Toast from "react-native-simple-toast";

import { launchApp, press, restartApp, setAppState, settle, startApp } from "@test/app";
import { system } from "@test/native/calendar-module";
import { device } from "@test/native/device";

const IOS = Platform.OS === "ios";
const onIos = IOS ? describe : () => {};
const ALLOW = IOS ? ["Allow Calendar", "Allow Reminders"] : ["Allow Calendar"];

const CALENDARS = [
  { id: "1", title: "Office", color: "#3D74DB" },
  { id: "2", title: "Family", color: "#CC7314" },
  { id: "3", title: "Errands", color: "#9061D6", entity: "reminder" },
];

function event(title, start, end, fields = {}) {
  return { id: title, calendarId: "1", title, start, end, ...fields };
}

function reminder(title, due, fields = {}) {
  return { id: title, calendarId: "3", title, due, ...fields };
}

const REVIEW = event("Review", "2027-01-06T14:00Z", "2027-01-06T15:30Z", { location: "Room 2" });

async function launchWith({ now = undefined, ...stored }) {
  Object.assign(system, { calendars: CALENDARS, ...stored });
  await launchApp({ allow: ALLOW, now });
  await settle();
}

function texts(view, testId = /^(section-header|row-title)$/) {
  const words = (node) => (typeof node === "string" ? node : node.children.map(words).join(""));
  return within(screen.getByTestId(view)).queryAllByTestId(testId).map(words);
}

const titles = (view) => texts(view, "row-title");

async function addTask(title) {
  await press("Add task");
  fireEvent.changeText(screen.getByLabelText("Title"), title);
  await press("Save");
}

async function openSources() {
  await press("Settings");
  await press("Sources");
}

async function backToMainView() {
  act(() => router.dismissAll());
  await settle();
}

async function openRow(title) {
  fireEvent.press(screen.getByText(title));
  await settle();
}

test("Acceptance check 9: switching a calendar off removes its event from Today", async () => {
  const dinner = event("Dinner", "2027-01-06T19:00Z", "2027-01-06T21:00Z", { calendarId: "2" });
  await launchWith({ events: [REVIEW, dinner] });
  expect(titles("view-today")).toEqual(["Review", "Dinner"]);

  await openSources();
  await press("Office", "switch");
  await backToMainView();
  expect(titles("view-today")).toEqual(["Dinner"]);

  system.calendars = [...CALENDARS, { id: "4", title: "Club" }];
  await restartApp({ url: "/sources" });
  expect(await screen.findByRole("switch", { name: "Office" })).not.toBeChecked();
  expect(screen.getByRole("switch", { name: "Club" })).toBeChecked();
});

test("Acceptance check 12: with access refused, Today shows tasks only and Sources offers access", async () => {
  await launchWith({ events: [REVIEW], answer: { event: "denied", reminder: "granted" } });
  await addTask("Pay the nursery");
  expect(titles("view-today")).toEqual(["Pay the nursery"]);

  await press("Settings");
  expect(screen.getByText(/Access is off, so your events don't show/)).toBeOnTheScreen();
  await press("Sources");
  system.answer.event = "granted";
  await press("Grant access");
  // iOS never prompts twice, so there the user allows it in system settings and comes back.
  expect(Linking.openSettings).toHaveBeenCalledTimes(IOS ? 1 : 0);
  if (IOS) system.permission.event = "granted";
  await setAppState("active");
  expect(screen.getByRole("switch", { name: "Office" })).toBeChecked();
});

test("Welcome shows each answer, and offers reminders only where the system has them", async () => {
  system.answer.reminder = "denied";
  await startApp();
  await press("Allow Calendar");
  expect(screen.getByText("Calendar allowed")).toBeOnTheScreen();
  expect(screen.queryByText("Add samples")).toBeNull();
  if (!IOS) return expect(screen.queryByText("Allow Reminders")).toBeNull();
  await press("Allow Reminders");
  expect(screen.getByText(/Not allowed, so reminders won't show/)).toBeOnTheScreen();
});

test("tasks don't wait for a slow calendar, and outlast the loss of access", async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  await launchWith({ events: [REVIEW] });
  system.beforeAnswer = (name) => name === "listEvents" && slow;
  await restartApp();
  expect(screen.queryByText("Your day is clear")).toBeNull();
  await addTask("Pay the nursery");
  expect(titles("view-today")).toEqual(["Pay the nursery"]);

  answer();
  await settle();
  expect(titles("view-today")).toEqual(["Pay the nursery", "Review"]);

  system.permission.event = "denied";
  await setAppState("active");
  expect(titles("view-today")).toEqual(["Pay the nursery"]);
});

test("a calendar that fails is named, and bad records in another still draw", async () => {
  await launchWith({
    events: [event(null, "2027-01-06T14:00Z", "2027-01-06T13:00Z", { id: "untitled" })],
    beforeAnswer: (name, id) => name === "listEvents" && id === "2" && Promise.reject(new Error()),
  });
  expect(titles("view-today")).toEqual(["(No title)"]);
  expect(screen.getByText(/Couldn't read Family/)).toBeOnTheScreen();
});

test.each(["Europe/Berlin", "America/New_York"])(
  "in %s an all-day event is on its own date only, and the views move on at midnight",
  async (zone) => {
    device.zone = zone;
    const now = new Date(zone === "Europe/Berlin" ? "2027-01-11T22:59Z" : "2027-01-12T04:59Z");
    const events = [event("Holiday", "2027-01-12", "2027-01-13", { allDay: true })];
    await launchWith({ now, events });
    expect(titles("view-today")).toEqual([]);
    await settle(61_000);
    expect(titles("view-today")).toEqual(["Holiday"]);
    await press("Later", "tab");
    expect(titles("view-later")).toEqual([]);
  },
);

test("a camp that began before today is in Today, and in Later on its last day", async () => {
  const events = [event("Camp", "2027-01-30", "2027-02-03", { allDay: true })];
  await launchWith({ now: new Date("2027-02-01T09:00Z"), events });
  expect(titles("view-today")).toEqual(["Camp"]);
  expect(screen.getByText(/day 3 of 4/)).toBeOnTheScreen();
  await press("Later", "tab");
  expect(titles("view-later")).toEqual(["Camp"]);
  expect(screen.getByText(/day 4 of 4/)).toBeOnTheScreen();
});

test("resuming in New York after London shows that zone's day and times", async () => {
  const events = [
    event("Holiday", "2027-01-12", "2027-01-13", { allDay: true }),
    event("Call home", "2027-01-13T03:00Z", "2027-01-13T03:30Z"),
    event("Breakfast", "2027-01-13T13:00Z", "2027-01-13T14:00Z"),
  ];
  await launchWith({ now: new Date("2027-01-13T02:00Z"), events });
  expect(titles("view-today")).toEqual(["Breakfast", "Call home"]);
  device.zone = "America/New_York";
  await setAppState("active");
  expect(titles("view-today")).toEqual(["Holiday", "Call home"]);
  expect(screen.getByText(/22:00–22:30/)).toBeOnTheScreen();
});

test("an event has no checkbox, and its sheet shows it until it is gone", async () => {
  device.locale = "en-US";
  await launchWith({ events: [REVIEW] });
  expect(screen.queryByRole("checkbox", { name: "Review" })).toBeNull();
  await openRow("Review");
  const sheet = within(screen.getByLabelText("Event"));
  for (const text of ["Wednesday, January 6", "14:00–15:30", "Office", "Room 2"]) {
    expect(sheet.getByText(text)).toBeOnTheScreen();
  }
  expect(sheet.queryByText("Complete")).toBeNull();

  system.events = [];
  await setAppState("active");
  expect(sheet.getByText(/no longer here/)).toBeOnTheScreen();
});

onIos("reminders", () => {
  test("Acceptance check 7: a reminder due in three days is in Later, and in nine is hidden", async () => {
    await launchWith({ reminders: [reminder("Renew", "2027-01-09T10:00Z")] });
    await press("Later", "tab");
    expect(titles("view-later")).toEqual(["Renew"]);
    system.reminders[0].due = "2027-01-15T10:00Z";
    await setAppState("active");
    expect(titles("view-later")).toEqual([]);
  });

  test("Acceptance check 8: ticking a reminder completes it in the system store", async () => {
    const parcel = reminder("Parcel", "2027-01-06T16:00Z", { notes: "Bring ID" });
    await launchWith({ reminders: [{ ...parcel }] });
    await press("Parcel", "checkbox");
    expect(system.reminders).toEqual([{ ...parcel, completed: true }]);
    expect(screen.getByRole("checkbox", { name: "Parcel" })).toBeChecked();
    await setAppState("active");
    expect(titles("view-today")).toEqual([]);
  });

  test("a tick that the system refuses is taken back, with a message", async () => {
    await launchWith({ reminders: [reminder("Parcel", "2027-01-06T16:00Z")] });
    system.permission.reminder = "denied";
    await press("Parcel", "checkbox");
    expect(screen.getByRole("checkbox", { name: "Parcel" })).not.toBeChecked();
    expect(Toast.show).toHaveBeenCalledWith("Couldn't update reminder", Toast.LONG);
  });

  test("a reminder with no time tops Morning, and its sheet completes it", async () => {
    await launchWith({
      events: [event("Run", "2027-01-06T06:00Z", "2027-01-06T07:00Z")],
      reminders: [reminder("Renew", "2027-01-06", { notes: "Policy 42" })],
    });
    expect(texts("view-today")).toEqual(["Morning", "Renew", "Run"]);
    expect(screen.getByText(/all day/)).toBeOnTheScreen();

    await openRow("Renew");
    expect(screen.getByText("Policy 42")).toBeOnTheScreen();
    await press("Complete");
    expect(system.reminders[0].completed).toBe(true);
    expect(screen.getByRole("checkbox", { name: "Renew" })).toBeChecked();
  });
});
