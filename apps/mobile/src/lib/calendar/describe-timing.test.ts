import { createFormats } from "@/lib/clock/formats";

import { describeTiming } from "./describe-timing";

const VIEWPOINT = {
  today: "2027-01-06",
  zone: "America/New_York",
  formats: createFormats("en-US", true),
};

test.each([
  [{ start: "2027-01-06T18:30:00Z", end: "2027-01-06T19:00:00Z" }, "13:30–14:00"],
  [{ start: "2027-01-07T02:00:00Z", end: "2027-01-07T02:00:00Z" }, "21:00"],
  [
    { start: "2027-01-07T03:00:00Z", end: "2027-01-07T11:00:00Z" },
    "22:00, until 06:00 on Thursday, January 7",
  ],
  [{ allDay: true, start: "2027-01-06", end: "2027-01-07" }, "All day"],
  [{ allDay: true, start: "2027-01-06", end: "2027-01-09" }, "All day, until Friday, January 8"],
  [{ kind: "reminder", due: "2027-01-06T13:00:00Z" }, "08:00"],
  [{ kind: "reminder", allDay: true, due: "2027-01-06" }, "All day"],
])("%j is today, and reads %j", (item, detail) => {
  expect(describeTiming({ kind: "event", ...item }, VIEWPOINT)).toEqual({
    headline: "Wednesday, January 6",
    detail,
    overdue: false,
  });
});

test("only an open reminder of an earlier date is overdue, and another year is spelled out", () => {
  const reminder = { kind: "reminder", allDay: true, due: "2026-12-30" };
  expect(describeTiming(reminder, VIEWPOINT)).toMatchObject({
    headline: "Wed, Dec 30, 2026",
    overdue: true,
  });
  expect(describeTiming({ ...reminder, completed: true }, VIEWPOINT).overdue).toBe(false);
});
