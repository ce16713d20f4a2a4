import { impactAsync } from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import Toast from "react-native-simple-toast";

import * as rowCard from "@/components/rows/RowCard";
import { actOn, addTask, outline, storedTasks, storeTasks } from "@test/agenda";
import {
  launchApp,
  press,
  resizeWindow,
  restartApp,
  setAppState,
  settle,
  startApp,
} from "@test/app";
import { device } from "@test/native/device";
import { disk } from "@test/native/sqlite-module";
import { task } from "@test/records";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));

const date = "2027-01-06";
const checkbox = (name) => screen.getByRole("checkbox", { name });

async function launchWith(tasks, options) {
  await storeTasks(tasks);
  await launchApp(options);
  await settle();
}

test("Acceptance check 2: an empty Today says that the day is clear", async () => {
  await launchApp();
  expect(await screen.findByText("Your day is clear")).toBeOnTheScreen();
  await press("To-do", "tab");
  expect(screen.getByText("Nothing without a date")).toBeOnTheScreen();
  await press("Later", "tab");
  expect(screen.getByText("Nothing planned this week")).toBeOnTheScreen();
});

test("Acceptance check 3: a task today at 13:30 is under Midday, also after a restart", async () => {
  device.locale = "en-US";
  await launchApp();
  await addTask({ title: "Budget", time: "13:30" });
  expect(outline("today")).toEqual(["Midday", "Budget"]);
  await restartApp();
  expect(outline("today")).toEqual(["Midday", "Budget"]);
  expect(screen.getByText("13:30")).toBeOnTheScreen();
});

test("Acceptance check 6: a task with no date is in To-do only", async () => {
  await launchApp();
  await press("To-do", "tab");
  await addTask({ title: "Passport" });
  expect(outline("todo")).toEqual(["Morning", "Passport"]);
  await press("Today", "tab");
  expect(outline("today")).toEqual([]);
  await press("Later", "tab");
  expect(outline("later")).toEqual([]);
});

test("Acceptance check 10: grouped by tag, a task is under each of its tags", async () => {
  await launchApp();
  await addTask({ title: "School run", tags: ["Kids", "Work"] });
  await press("Tag");
  await restartApp();
  expect(outline("today")).toEqual(["Work", "School run", "Kids", "School run"]);
});

test("a ticked task stays until midnight, when tomorrow's move in and the rest is overdue", async () => {
  const tasks = [
    task("Done", { date }),
    task("Left", { date }),
    task("Next", { date: "2027-01-07" }),
    task("Far", { date: "2027-01-14" }),
  ];
  await launchWith(tasks, { now: new Date("2027-01-06T23:58:00Z") });
  await press("Done", "checkbox");
  expect(checkbox("Done")).toBeChecked();
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await settle(130_000);
  await settle(600);
  expect(outline("today").sort()).toEqual(["Left", "Morning", "Next"]);
  expect(screen.getByRole("button", { name: "Task: Left, Overdue, Wed 6 Jan" })).toBeOnTheScreen();
  await press("Later", "tab");
  expect(outline("later")).toEqual(["Thursday 14 January", "Morning", "Far"]);
});

test("resuming in New York at 02:00 UTC on the 13th goes back to the 12th", async () => {
  await launchWith([task("Flight", { date: "2027-01-13" })], {
    now: new Date("2027-01-13T02:00:00Z"),
  });
  expect(outline("today")).toEqual(["Morning", "Flight"]);
  device.zone = "America/New_York";
  await setAppState("active");
  await settle(600);
  expect(screen.getByText("Tuesday 12 January")).toBeOnTheScreen();
  expect(outline("today")).toEqual([]);
});

test("quick deletes share one Undo, which is announced and lasts five seconds", async () => {
  await launchWith(["A", "B", "C"].map((title) => task(title, { date })));
  await actOn("A", "Delete");
  await actOn("B", "Delete");
  expect(outline("today")).toEqual(["Morning", "C"]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "2 tasks deleted. Undo is available.",
  );
  await press("Undo");
  expect(outline("today").sort()).toEqual(["A", "B", "C", "Morning"]);
  expect(storedTasks().find(({ id }) => id === "A").ancestry).toHaveLength(3);

  await actOn("C", "Delete");
  await settle(4200);
  expect(screen.getByText("Task deleted")).toBeOnTheScreen();
  await settle(400);
  expect(screen.queryByText("Undo")).toBeNull();
});

test("swiping right moves a task, and Undo puts every field back", async () => {
  await launchWith([task("A", { date, time: "18:30", urgent: true })]);
  act(() =>
    fireGestureHandler(getByGestureTestId("swipe-task:A"), [
      { translationX: 0 },
      { translationX: 20 },
      { translationX: 160 },
    ]),
  );
  await settle();
  await press("Move to To-do");
  expect(storedTasks()[0]).toMatchObject({ dayPart: "evening", urgent: false });
  expect(storedTasks()[0]).not.toHaveProperty("date");
  await press("Undo");
  expect(storedTasks()[0]).toMatchObject({ date, time: "18:30", urgent: true });
});

test("a tick or a delete that can't be written is taken back, with a message", async () => {
  await launchWith([task("A", { date })]);
  disk.refuse = /INSERT INTO tasks/;
  fireEvent.press(checkbox("A"));
  expect(checkbox("A")).toBeChecked();
  await settle();
  expect(checkbox("A")).not.toBeChecked();
  expect(Toast.show).toHaveBeenCalledWith("Couldn't save that change", Toast.LONG);

  await actOn("A", "Delete");
  expect(outline("today")).toEqual(["Morning", "A"]);
  expect(screen.queryByText("Undo")).toBeNull();
});

test("500 rows mount fewer than 60, one tick renders one, and a passing minute none", async () => {
  const rendered = jest.spyOn(rowCard, "RowCard");
  const tasks = Array.from({ length: 500 }, (_, index) =>
    task(`Row ${String(index).padStart(3, "0")}`, { date, time: "10:00" }),
  );
  await launchWith(tasks);
  expect(screen.getAllByTestId("row").length).toBeLessThan(60);

  rendered.mockClear();
  await press("Row 002", "checkbox");
  expect(screen.getByText("next in 1 h")).toBeOnTheScreen();
  await settle(60_000);
  expect(screen.getByText("next in 59 min")).toBeOnTheScreen();
  expect(rendered.mock.calls.map(([{ title }]) => title)).toEqual(["Row 002"]);
  rendered.mockRestore();
});

test("a tablet shows three views on its side and two upright, and remembers the second", async () => {
  const inSight = () => screen.getAllByTestId(/^view-/).map(({ props }) => props.testID);
  await launchApp();
  resizeWindow(1194, 834);
  expect(inSight()).toEqual(["view-todo", "view-today", "view-later"]);
  resizeWindow(834, 1194);
  expect(inSight()).toEqual(["view-today", "view-later"]);
  await press("To-do");
  await restartApp();
  resizeWindow(834, 1194);
  expect(inSight()).toEqual(["view-todo", "view-today"]);
});

test("a database that won't open is left alone, and Retry opens it", async () => {
  await launchWith([task("A", { date })]);
  disk.refuse = /PRAGMA/;
  await restartApp();
  expect(screen.getByText("Couldn't open your tasks")).toBeOnTheScreen();
  disk.refuse = undefined;
  await press("Retry");
  await settle();
  expect(outline("today")).toEqual(["Morning", "A"]);
});

test("a database from a newer version says so", async () => {
  await storeTasks([task("A")]);
  disk.sqlite.exec("PRAGMA user_version = 999");
  await startApp();
  expect(screen.getByText("Your tasks were saved by a newer version")).toBeOnTheScreen();
  expect(storedTasks()).toHaveLength(1);
});
