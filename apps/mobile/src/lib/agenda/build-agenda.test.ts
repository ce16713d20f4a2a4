import { createFormats } from "@/lib/clock/formats";
import { agendaInput, event, reminder, task } from "@test/records";

import { VIEWS } from "./agenda-model";
import { buildAgenda } from "./build-agenda";
import { whenWords } from "./row-words";

const TODAY = "2027-01-06";

function outline(view, fields) {
  return buildAgenda(view, agendaInput(fields)).entries.map((entry) =>
    entry.type === "row"
      ? entry.title
      : `[${entry.dayPart ?? entry.name ?? entry.date ?? `after midnight: ${entry.title}`}]`,
  );
}

function labels(view, fields, formats = createFormats("en-GB", true)) {
  const input = agendaInput(fields);
  return buildAgenda(view, input).rows.map((row) =>
    whenWords(row, { today: input.today, formats, dayUnsaid: false }).join(" · "),
  );
}

function viewsOf(fields) {
  return VIEWS.filter((view) => buildAgenda(view, agendaInput(fields)).rows.length > 0);
}

test.each([
  ["with no date", {}, ["todo"]],
  ["with a time and no date", { time: "08:00" }, ["todo"]],
  ["that is urgent with no date", { urgent: true }, ["todo", "today"]],
  ["from last year", { date: "2026-03-01" }, ["today"]],
  ["dated tomorrow", { date: "2027-01-07" }, ["later"]],
  ["that is urgent and dated Friday", { date: "2027-01-08", urgent: true }, ["today", "later"]],
  ["on the week's last day", { date: "2027-01-13" }, ["later"]],
  ["beyond the week", { date: "2027-01-14" }, []],
  ["completed today", { completedAt: "2027-01-06T00:00:00.000Z" }, ["todo"]],
  ["completed yesterday", { date: TODAY, completedAt: "2027-01-05T23:59:59.999Z" }, []],
  ["that was deleted", { deleted: true }, []],
  ["that is another's other version", { versionOf: "x" }, []],
])("a task %s is in the right views", (_name, fields, views) => {
  expect(viewsOf({ tasks: [task("A", fields)] })).toEqual(views);
});

test.each([
  ["00:00", "evening"],
  ["04:59", "evening"],
  ["05:00", "morning"],
  ["11:59", "morning"],
  ["12:00", "midday"],
  ["16:59", "midday"],
  ["17:00", "evening"],
])("%s is in the %s, whatever part the task asks for", (time, part) => {
  expect(
    outline("today", { tasks: [task("A", { date: TODAY, time, dayPart: "midday" })] }),
  ).toEqual([`[${part}]`, "A"]);
});

test("a section runs all-day, timed, then untimed, and ties go event, reminder, task", () => {
  const tasks = [
    task("Newer", { date: TODAY, createdAt: "2027-01-03T00:00:00.000Z" }),
    task("Older", { date: TODAY }),
    task("A task at nine", { date: TODAY, time: "09:00" }),
    task("Early", { date: TODAY, time: "06:00" }),
  ];
  const items = [
    reminder("B reminder at nine", "2027-01-06T09:00:00Z"),
    event("C event at nine", "2027-01-06T09:00:00Z", "2027-01-06T10:00:00Z"),
    reminder("Bins", TODAY),
    event("Holiday", TODAY, "2027-01-07"),
  ];
  expect(outline("today", { tasks, items })).toEqual([
    "[morning]",
    "Holiday",
    "Bins",
    "Early",
    "C event at nine",
    "B reminder at nine",
    "A task at nine",
    "Older",
    "Newer",
  ]);
});

test("Later goes by date and then by day part", () => {
  const tasks = [
    task("C", { date: "2027-01-09" }),
    task("B", { date: "2027-01-07", dayPart: "evening" }),
    task("A", { date: "2027-01-07" }),
  ];
  expect(outline("later", { tasks })).toEqual([
    "[2027-01-07]",
    "[morning]",
    "A",
    "[evening]",
    "B",
    "[2027-01-09]",
    "[morning]",
    "C",
  ]);
});

test("a night item stays on its own date, and the evening before points to it", () => {
  const tasks = [
    task("Pack", { date: TODAY, time: "20:00" }),
    task("Taxi", { date: "2027-01-07", time: "01:00" }),
    task("Dinner", { date: "2027-01-07", time: "19:00" }),
    task("Stars", { date: "2027-01-08", time: "02:00" }),
  ];
  expect(outline("today", { tasks })).toEqual(["[evening]", "Pack", "[after midnight: Taxi]"]);
  expect(outline("later", { tasks })).toEqual([
    "[2027-01-07]",
    "[evening]",
    "Taxi",
    "Dinner",
    "[after midnight: Stars]",
    "[2027-01-08]",
    "[evening]",
    "Stars",
  ]);
  expect(labels("later", { tasks })[0]).toBe("01:00 · night");
});

test("tags come in their own order, then Untagged, then sources by name", () => {
  const tasks = [
    task("Both", { date: TODAY, tagIds: ["starter-kids", "starter-work"] }),
    task("Stray", { date: TODAY, tagIds: ["not-here-yet"] }),
  ];
  const items = [event("Meeting", TODAY, "2027-01-07"), reminder("Parcel", TODAY)];
  expect(outline("today", { tasks, items, groupBy: "tag" })).toEqual([
    "[Work]",
    "Both",
    "[Kids]",
    "Both",
    "[Untagged]",
    "Stray",
    "[Errands]",
    "Parcel",
    "[Office]",
    "Meeting",
  ]);
});

test.each([
  ["an earlier hour is not overdue", { date: TODAY, time: "06:00" }, "06:00"],
  ["an earlier date is", { date: "2027-01-04" }, "Overdue · Mon 4 Jan"],
  [
    "another year is named",
    { date: "2026-12-31", time: "18:00" },
    /^Overdue · Thu,? 31 Dec 2026 · 18:00$/,
  ],
  [
    "a done task is no longer overdue",
    { date: "2027-01-04", completedAt: "2027-01-06T08:00:00.000Z" },
    "Mon 4 Jan",
  ],
  ["an urgent task says its own day", { date: "2027-01-08", urgent: true }, "Fri 8 Jan"],
  ["an untimed task says nothing", { date: TODAY }, ""],
])("%s", (_name, fields, label) => {
  expect(labels("today", { tasks: [task("A", fields)] })).toEqual([
    typeof label === "string" ? label : expect.stringMatching(label),
  ]);
});

test("the 24-hour switch outranks the locale", () => {
  const fields = { tasks: [task("A", { date: TODAY, time: "13:30" })] };
  expect(labels("today", fields, createFormats("en-US", true))).toEqual(["13:30"]);
  expect(labels("today", fields, createFormats("en-US", null))[0]).toMatch(/^1:30\sPM$/);
});

test.each(["Europe/Berlin", "America/New_York", "Pacific/Kiritimati"])(
  "a camp over the month's end is on each of its days in %s",
  (zone) => {
    const fields = {
      today: "2027-02-01",
      zone,
      items: [event("Camp", "2027-01-30", "2027-02-03")],
    };
    expect(labels("today", fields)).toEqual(["all day · day 3 of 4"]);
    expect(outline("later", fields)).toEqual(["[2027-02-02]", "[morning]", "Camp"]);
  },
);

test.each([
  ["overnight", "2027-01-06T22:00:00Z", "2027-01-07T06:00:00Z", ["22:00–06:00"], ["until 06:00"]],
  ["ending at midnight", "2027-01-06T22:00:00Z", "2027-01-07T00:00:00Z", ["22:00–00:00"], []],
  [
    "of no length at midnight",
    "2027-01-07T00:00:00Z",
    "2027-01-07T00:00:00Z",
    [],
    ["00:00 · night"],
  ],
  ["ending before it starts", "2027-01-06T10:00:00Z", "2027-01-05T10:00:00Z", ["10:00"], []],
  [
    "over three days",
    "2027-01-06T09:00:00Z",
    "2027-01-08T17:00:00Z",
    ["09:00–Fri 8 Jan 17:00"],
    ["until Fri 8 Jan 17:00", "until 17:00"],
  ],
  ["with a start that won't parse", "soonT", "2027-01-06T10:00:00Z", [], []],
])("an event %s is on the right days", (_name, start, end, today, later) => {
  const fields = { items: [event("E", start, end)] };
  expect([labels("today", fields), labels("later", fields)]).toEqual([today, later]);
});

test.each([
  ["overdue", "2027-01-02T18:00:00Z", ["today"]],
  ["due in three days", "2027-01-09", ["later"]],
  ["due in nine days", "2027-01-15", []],
  ["with no due date", undefined, []],
])("a reminder %s is in the right views", (_name, due, views) => {
  expect(viewsOf({ items: [reminder("R", due)] })).toEqual(views);
});

test("travel moves an event's clock time and never a task's", () => {
  const fields = {
    zone: "America/New_York",
    tasks: [task("T", { date: TODAY, time: "15:00" })],
    items: [event("E", "2027-01-06T15:00:00Z", "2027-01-06T16:00:00Z")],
  };
  expect(labels("today", fields)).toEqual(["10:00–11:00", "15:00"]);
});
