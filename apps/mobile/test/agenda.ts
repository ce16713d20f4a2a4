import { fireEvent, screen, within } from "expo-router/testing-library";

import { disk } from "./native/sqlite-module";
import { press, settle } from "./app";
import { createSqlite, openTestRecords } from "./sqlite";

/** Puts tasks in the device's database before the app starts. */
export async function storeTasks(tasks) {
  disk.sqlite ??= await createSqlite();
  const records = await openTestRecords({ sqlite: disk.sqlite });
  await records.write("import", ({ putTasks }) => putTasks(tasks));
}

export function storedTasks() {
  return (disk.sqlite.exec("SELECT body FROM tasks")[0]?.values ?? []).map(([body]) =>
    JSON.parse(body),
  );
}

function textOf(node) {
  return typeof node === "string" ? node : node.children.map(textOf).join("");
}

/** The headers and row titles of "todo", "today" or "later", top to bottom. */
export function outline(view) {
  return within(screen.getByTestId(`view-${view}`))
    .queryAllByTestId(/^(date-header|section-header|row-title)$/)
    .map(textOf);
}

export function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Chooses a "Date" or a "Time" as the system's picker reports one. */
export async function pick(label, value) {
  await press(label);
  const moment = new Date(label === "Date" ? `${value}T12:00:00Z` : `2027-01-06T${value}:00Z`);
  fireEvent(screen.UNSAFE_getByProps({ testID: "moment-picker" }), "valueChange", {}, moment);
  await settle();
  if (screen.queryByRole("button", { name: "Done" })) await press("Done");
}

export async function addTask({ title, date, time, tags = [] }) {
  await press("Add task");
  type("Title", title);
  if (date) await pick("Date", date);
  if (time) await pick("Time", time);
  for (const tag of tags) await press(tag, "checkbox");
  await press("Save");
}

/** Runs one of a task's screen-reader actions, and waits for the rows to come to rest. */
export async function actOn(title, actionName) {
  const row = screen.getByRole("button", { name: new RegExp(`^Task: ${title}`) });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
  await settle(600);
}
