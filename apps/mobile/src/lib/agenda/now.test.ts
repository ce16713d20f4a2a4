import { instantAt } from "@/lib/clock/zones";
import { agendaInput, event, task } from "@test/records";

import { buildAgenda } from "./build-agenda";
import { eventPhase, minutesUntilNext, nowLineIndex } from "./now";

const date = "2027-01-06";
const input = agendaInput({
  tasks: [
    task("Post", { date }),
    task("Dentist", { date, time: "12:15", completedAt: "2027-01-06T08:00:00.000Z" }),
    task("Budget", { date, time: "13:30" }),
    task("Late", { date: "2027-01-04", time: "15:00" }),
  ],
  items: [event("Stand-up", "2027-01-06T09:30:00Z", "2027-01-06T09:45:00Z")],
});
const { entries, rows } = buildAgenda("today", input);

function at(time, day = date) {
  return { date: day, time, zone: input.zone, minute: instantAt(day, time, input.zone) };
}

test.each([
  ["03:00", "morning", 390],
  ["09:00", "Stand-up", 30],
  ["09:30", "Post", 240],
  ["12:00", "Dentist", 90],
  ["13:05", "Budget", 25],
  ["14:00", "Late", undefined],
  ["20:00", undefined, undefined],
])("at %s the line stands above %s, and the next is in %s minutes", (time, below, minutes) => {
  const entry = entries[nowLineIndex(entries, at(time), input.dayParts)];
  expect(entry?.title ?? entry?.dayPart).toBe(below);
  expect(minutesUntilNext(rows, at(time))).toBe(minutes);
});

test("a day with nothing timed has no line", () => {
  const untimed = buildAgenda("today", agendaInput({ tasks: [task("Post", { date })] }));
  expect(nowLineIndex(untimed.entries, at("09:00"), input.dayParts)).toBeUndefined();
});

test("the wait leaves out the hour that the clocks skip", () => {
  const today = "2027-03-28";
  const spring = buildAgenda(
    "today",
    agendaInput({ today, tasks: [task("Run", { date: today, time: "06:00" })] }),
  );
  expect(minutesUntilNext(spring.rows, at("00:00", today))).toBe(300);
});

test.each([
  ["09:29", "ahead"],
  ["09:30", "running"],
  ["09:45", "finished"],
])("at %s the stand-up is %s", (time, phase) => {
  expect(eventPhase(rows[0], at(time))).toBe(phase);
});
