import fc from "fast-check";

import { shiftDate } from "@/lib/clock/dates";
import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { liveWindowOn, patchLiveTasks } from "@/lib/tasks/live-window";
import { agendaInput, event, reminder, task } from "@test/records";

import { VIEWS } from "./agenda-model";
import { buildAgenda } from "./build-agenda";

const RUNS = { seed: 20270106, numRuns: 150 };
const QUARTER_HOUR = 900_000;
const PARTS = ["morning", "midday", "evening"];

/** Each date is one on which that zone's clocks change, some of them at midnight. */
const PLACES = [
  ["Europe/London", "2027-03-28"],
  ["Europe/London", "2027-10-31"],
  ["America/New_York", "2027-03-14"],
  ["America/Santiago", "2027-09-05"],
  ["America/Santiago", "2027-04-04"],
  ["America/Havana", "2027-11-07"],
  ["Australia/Lord_Howe", "2027-04-04"],
  ["Pacific/Chatham", "2027-09-26"],
];

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const clockTime = fc
  .nat(95)
  .map((quarter) => new Date(quarter * QUARTER_HOUR).toISOString().slice(11, 16));

const inputs = fc
  .tuple(fc.constantFrom(...PLACES), fc.integer({ min: -3, max: 1 }))
  .chain(([[zone, change], shift]) => {
    const today = shiftDate(change, shift);
    const date = fc.integer({ min: -2, max: 9 }).map((days) => shiftDate(today, days));
    const instant = (days) =>
      fc
        .integer({ min: -2 * 96, max: days * 96 })
        .map((quarters) => Date.parse(today) + quarters * QUARTER_HOUR);
    const iso = (ms) => new Date(ms).toISOString();
    const tasks = fc.record({
      date: maybe(date),
      time: maybe(clockTime),
      dayPart: maybe(fc.constantFrom(...PARTS)),
      urgent: fc.boolean(),
      deleted: fc.nat(5).map((n) => n === 0),
      completedAt: maybe(instant(2).map(iso)),
      tagIds: fc.subarray([...STARTER_TAGS.slice(0, 3).map(({ id }) => id), "unknown"]),
    });
    const items = fc.oneof(
      fc
        .tuple(instant(9), fc.nat(200))
        .map(([start, quarters]) =>
          event("same", iso(start), iso(start + quarters * QUARTER_HOUR)),
        ),
      fc
        .tuple(date, fc.integer({ min: 1, max: 4 }))
        .map(([start, days]) => event("same", start, shiftDate(start, days))),
      fc.oneof(date, instant(9).map(iso)).map((due) => reminder("same", due)),
    );
    return fc
      .record({
        tasks: fc
          .array(tasks, { maxLength: 20, size: "max" })
          .map((all) => all.map((fields, index) => task("same", { ...fields, id: `t${index}` }))),
        items: fc
          .array(items, { maxLength: 10 })
          .map((all) => all.map((item, index) => ({ ...item, id: `i${index}` }))),
        dayParts: fc
          .uniqueArray(clockTime, { minLength: 3, maxLength: 3 })
          .map((times) =>
            Object.fromEntries(times.sort().map((time, index) => [`${PARTS[index]}Start`, time])),
          ),
        groupBy: fc.constantFrom("time", "tag"),
      })
      .map((fields) => agendaInput({ ...fields, today, zone }));
  });

/** The rules again, written the slow and obvious way. */
function expectedRows(view, { tasks, items, today, zone }) {
  const format = new Intl.DateTimeFormat("sv-SE", { timeZone: zone });
  const localDate = (text) => (text.includes("T") ? format.format(Date.parse(text)) : text);
  const inLater = (date) => date > today && date <= shiftDate(today, 7);
  const due = (date) => (view === "today" ? date <= today : view === "later" && inLater(date));

  const rows = tasks
    .filter(
      ({ deleted, completedAt }) => !deleted && (!completedAt || localDate(completedAt) === today),
    )
    .filter(
      ({ date, urgent }) => (view === "today" && urgent) || (date ? due(date) : view === "todo"),
    )
    .map(({ id, date }) => `${id} ${date}`);
  for (const item of items) {
    if (item.kind === "reminder") {
      if (due(localDate(item.due))) rows.push(`${item.id} ${localDate(item.due)}`);
      continue;
    }
    const dates = new Set([localDate(item.start)]);
    for (let at = Date.parse(item.start); at < Date.parse(item.end); at += QUARTER_HOUR) {
      dates.add(item.allDay ? new Date(at).toISOString().slice(0, 10) : format.format(at));
    }
    for (const date of dates) if (due(date) && date >= today) rows.push(`${item.id} ${date}`);
  }
  return rows.sort();
}

const identify = (row) => `${row.taskId ?? row.item.id} ${row.date}`;
const rowsIn = (entries) => entries.filter(({ type }) => type === "row");

function forEveryView(check) {
  fc.assert(
    fc.property(inputs, (input) => VIEWS.forEach((view) => check(view, input))),
    RUNS,
  );
}

test("no live item is missing or doubled", () => {
  forEveryView((view, input) => {
    const { entries } = buildAgenda(view, input);
    const knownTags = (name) =>
      input.tasks
        .find(({ id }) => name.startsWith(`${id} `))
        ?.tagIds.filter((id) => id !== "unknown").length;
    const copies = (name) => (input.groupBy === "tag" && knownTags(name)) || 1;
    expect(rowsIn(entries).map(identify).sort()).toEqual(
      expectedRows(view, input).flatMap((name) => Array(copies(name)).fill(name)),
    );
    expect(new Set(entries.map(({ key }) => key)).size).toBe(entries.length);
  });
});

test("the order doesn't depend on the order of the input", () => {
  forEveryView((view, input) => {
    const reversed = {
      ...input,
      tasks: [...input.tasks].reverse(),
      items: [...input.items].reverse(),
    };
    expect(buildAgenda(view, reversed)).toEqual(buildAgenda(view, input));
  });
});

test("each row is under the header for its time, in clock order, and no section is empty", () => {
  forEveryView((view, input) => {
    const { morningStart, middayStart, eveningStart } = input.dayParts;
    const { entries } = buildAgenda(view, { ...input, groupBy: "time" });
    let section;
    let latest;
    entries.forEach((entry, index) => {
      if (entry.type === "day-part") {
        [section, latest] = [entry.dayPart, ""];
        expect(entries[index + 1].type).toBe("row");
      }
      if (entry.type !== "row" || !entry.time) return;
      const passed = [morningStart, middayStart, eveningStart].filter(
        (start) => start <= entry.time,
      );
      expect(section).toBe(PARTS.at(passed.length - 1));
      expect(entry.time >= latest).toBe(true);
      latest = entry.time;
    });
  });
});

test("the live window holds every task that a view shows", () => {
  forEveryView((view, input) => {
    const tasks = patchLiveTasks([], input.tasks, liveWindowOn(input.today));
    expect(buildAgenda(view, { ...input, tasks })).toEqual(buildAgenda(view, input));
  });
});
