import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert } from "react-native";
import Toast from "react-native-simple-toast";

import { addTask, outline, storedTasks, storeTasks, type } from "@test/agenda";
import { launchApp, press, resizeWindow, restartApp, setAppState, settle } from "@test/app";
import { device } from "@test/native/device";
import { disk } from "@test/native/sqlite-module";
import { task } from "@test/records";

const date = "2027-01-06";
const saveButton = () => screen.getByRole("button", { name: "Save" });

async function openNewTask() {
  await launchApp();
  await press("Add task");
}

async function openStored(fields) {
  await storeTasks([task("A", { date, ...fields })]);
  await launchApp();
  await press(/^Task: A/);
}

test("Return saves once however often it is pressed, and the text comes back as typed", async () => {
  const title = `"Rob'); DROP TABLE tasks;-- <b>شراء</b> 👩‍👧 \\n $1`;
  await openNewTask();
  type("Title", `  ${title} `);
  fireEvent(screen.getByLabelText("Title"), "submitEditing");
  fireEvent.press(saveButton());
  await settle();
  await restartApp();
  expect(outline("today")).toEqual(["Morning", title]);
  expect(storedTasks()).toEqual([
    expect.objectContaining({ title, date, ancestry: [expect.any(String)] }),
  ]);
});

test("an empty title and text over the limits each get a message, and Save is disabled", async () => {
  await openNewTask();
  await press("Save");
  expect(screen.getByText("Enter a title")).toBeOnTheScreen();
  type("Title", "😀".repeat(200));
  expect(saveButton()).toBeEnabled();
  type("Title", "😀".repeat(201));
  type("Notes", "x".repeat(2001));
  expect(screen.getByText("Too long: 201 of 200 characters")).toBeOnTheScreen();
  expect(screen.getByText("Too long: 2001 of 2000 characters")).toBeOnTheScreen();
  expect(saveButton()).toBeDisabled();
});

test("a failed save keeps the draft, through a rotation too, and can be tried again", async () => {
  await openNewTask();
  type("Title", "Keep me");
  disk.refuse = /INSERT INTO tasks/;
  await press("Save");
  resizeWindow(1194, 834);
  expect(screen.getByText(/^Couldn't save the task/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Keep me");
  disk.refuse = undefined;
  await press("Save");
  expect(outline("today")).toEqual(["Morning", "Keep me"]);
});

test("saving without a change writes nothing", async () => {
  await openStored();
  type("Title", "A ");
  await press("Save");
  expect(screen.queryByLabelText("Title")).toBeNull();
  expect(storedTasks()[0].ancestry).toEqual(["first"]);
});

test("changing tags keeps an id whose tag hasn't arrived yet", async () => {
  await openStored({ tagIds: ["not-here-yet", "starter-kids"] });
  await press("Kids", "checkbox");
  await press("Work", "checkbox");
  await press("Save");
  expect(storedTasks()[0].tagIds).toEqual(["not-here-yet", "starter-work"]);
});

test("leaving with changes asks first", async () => {
  const alert = jest.spyOn(Alert, "alert");
  const answer = async (label) => {
    await press("Cancel");
    await act(async () => alert.mock.lastCall[2].find(({ text }) => text === label).onPress());
    await settle();
  };
  await openStored();
  type("Notes", "Second thoughts");
  await answer("Keep editing");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Second thoughts");
  await answer("Discard");
  expect(screen.queryByLabelText("Notes")).toBeNull();
  expect(storedTasks()[0]).not.toHaveProperty("notes");
});

test("Delete closes the editor and offers Undo", async () => {
  await openStored();
  await press("Delete");
  expect(storedTasks()[0].deleted).toBe(true);
  await press("Undo");
  expect(storedTasks()[0].deleted).toBe(false);
});

test("words in a title change nothing until the suggestion is tapped", async () => {
  await launchApp();
  await addTask({ title: "Dentist friday 3pm #kids" });
  await press("Add task");
  type("Title", "Dentist friday 3pm #kids");
  await press("Use Fri 8 Jan · 15:00 · Kids");
  expect(screen.getByText("Goes to Later · Fri 8 Jan · Midday")).toBeOnTheScreen();
  await press("Save");
  expect(storedTasks()).toMatchObject([
    { title: "Dentist friday 3pm #kids", date, tagIds: [] },
    { title: "Dentist", date: "2027-01-08", time: "15:00", tagIds: ["starter-kids"] },
  ]);
});

test("a time alone is suggested on the day that the task already has", async () => {
  await openNewTask();
  await press("Tomorrow");
  type("Title", "Dentist 3pm");
  expect(await screen.findByRole("button", { name: "Use Thu 7 Jan · 15:00" })).toBeOnTheScreen();
});

test("a trial that ends waits for an open draft to be saved", async () => {
  await openNewTask();
  type("Title", "Just in time");
  jest.setSystemTime(new Date("2027-02-01T09:00:00Z"));
  await setAppState("active");
  await press("Save");
  expect(storedTasks()).toMatchObject([{ title: "Just in time" }]);
  expect(await screen.findByRole("button", { name: "Restore" })).toBeOnTheScreen();
});

test("in Later, + takes the day picked in the strip", async () => {
  await launchApp();
  await press("Later", "tab");
  await press("Sun 10, 0 items");
  await addTask({ title: "Roast" });
  expect(outline("later")).toEqual(["Sunday 10 January", "Morning", "Roast"]);
  expect(screen.getByRole("button", { name: "Sun 10, 1 item" })).toBeSelected();
});

test("the time picker follows the 24-hour switch, not the locale", async () => {
  device.locale = "en-US";
  await openStored({ time: "13:30" });
  expect(screen.getByRole("button", { name: "Time" })).toHaveTextContent(/13:30/);
  await press("Time");
  expect(screen.UNSAFE_getByProps({ testID: "moment-picker" }).props).toMatchObject({
    is24Hour: true,
    value: new Date("2027-01-06T13:30:00Z"),
  });
});

test("a task beyond the week says when it will appear, and Search finds it", async () => {
  await launchApp();
  await addTask({ title: "Crème brûlée class", date: "2027-02-05" });
  expect(Toast.show).toHaveBeenCalledWith("Saved. Will appear in Later on Fri 29 Jan.", Toast.LONG);
  await press("Search");
  expect(screen.queryByTestId("row")).toBeNull();
  type("Search tasks", "CREME");
  expect(
    await screen.findByRole("button", { name: "Task: Crème brûlée class, Fri 5 Feb" }),
  ).toBeOnTheScreen();
});

test("a task completed long ago can be found and reopened", async () => {
  await storeTasks([task("Tax return", { date, completedAt: "2026-02-01T10:00:00.000Z" })]);
  await launchApp();
  await press("Search");
  type("Search tasks", "tax");
  await press(/^Task: Tax return/);
  await press("Reopen");
  await press("Close");
  expect(outline("today")).toEqual(["Morning", "Tax return"]);
});
