import { agendaInput, task } from "@test/records";

import { moveChanges, reversalOf } from "./task-moves";

const urgent = task("A", { date: "2027-01-09", time: "18:30", urgent: true });

test.each([
  ["today", { date: "2027-01-06" }],
  ["later", { date: "2027-01-07", urgent: false }],
  ["todo", { date: null, time: null, dayPart: "evening", urgent: false }],
])("moving to %s changes only what it must", (target, changes) => {
  expect(moveChanges(urgent, target, agendaInput())).toEqual(changes);
});

test("a reversal puts back each changed field, and clears one that was absent", () => {
  const changes = moveChanges(urgent, "todo", agendaInput());
  expect(reversalOf(changes, urgent)).toEqual({
    date: "2027-01-09",
    time: "18:30",
    dayPart: null,
    urgent: true,
  });
});
