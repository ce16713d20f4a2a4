import * as fc from "fast-check";

import { tidyItem } from "./tidy";

test.each([
  [
    { allDay: true, start: "2027-01-06" },
    { start: "2027-01-06", end: "2027-01-07" },
  ],
  [{ allDay: true, start: "2027-01-06", end: "2027-01-02" }, { end: "2027-01-07" }],
  [{ start: "2027-01-06T10:00:00+01:00" }, { end: "2027-01-06T09:00:00.000Z" }],
  [
    { kind: "reminder", due: "2027-01-06" },
    { allDay: true, due: "2027-01-06" },
  ],
])("%j is mended", (item, mended) => {
  expect(tidyItem({ kind: "event", ...item }, "UTC")).toMatchObject(mended);
});

test.each([
  { start: "Room 1" },
  { start: "2027-13-45T00:00:00Z" },
  { allDay: true, start: "2027-02-30" },
  { kind: "reminder", due: "soon" },
])("%j has no usable date", (item) => {
  expect(tidyItem({ kind: "event", ...item }, "UTC")).toBeUndefined();
});

test("whatever comes in, what comes out has a title and real dates in order", () => {
  const instant = fc.date({ min: new Date("1900"), max: new Date("2200"), noInvalidDate: true });
  const text = fc.oneof(
    fc.constant(null),
    fc.string(),
    instant.map((date) => date.toISOString()),
  );
  const kind = fc.constantFrom("event", "reminder");
  const fields = { kind, allDay: fc.boolean(), title: text, start: text, end: text, due: text };
  fc.assert(
    fc.property(fc.record(fields), (untidy) => {
      const item = tidyItem(untidy, "Australia/Lord_Howe");
      if (!item) return;
      const { due, start = due, end = due } = item;
      expect(item.title.trim()).not.toBe("");
      expect(Date.parse(end)).toBeGreaterThanOrEqual(Date.parse(start));
      expect(start).toHaveLength(item.allDay ? 10 : 24);
    }),
    { seed: 3, numRuns: 500 },
  );
});
