import fc from "fast-check";

import { instantAt, wallClockAt } from "./zones";

test("the cached offsets agree with Intl all year", () => {
  const zones = ["Europe/London", "America/Santiago", "Asia/Kathmandu", "Australia/Lord_Howe"];
  fc.assert(
    fc.property(fc.constantFrom(...zones), fc.nat(365 * 24 * 60), (timeZone, minutes) => {
      const instant = Date.UTC(2027, 0, 1, 0, minutes);
      const { date, time } = wallClockAt(instant, timeZone);
      expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString("sv-SE", { timeZone }));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["an ordinary time", "2027-07-01", "09:00", "Europe/London", "2027-07-01T08:00:00.000Z"],
  ["a skipped time", "2027-03-28", "01:30", "Europe/London", "2027-03-28T01:30:00.000Z"],
  ["just after the skip", "2027-03-28", "02:00", "Europe/London", "2027-03-28T01:00:00.000Z"],
  ["a repeated time", "2027-10-31", "01:30", "Europe/London", "2027-10-31T00:30:00.000Z"],
  ["a skipped midnight", "2027-09-05", "00:00", "America/Santiago", "2027-09-05T04:00:00.000Z"],
])("%s has one instant", (_name, date, time, zone, expected) => {
  expect(new Date(instantAt(date, time, zone)).toISOString()).toBe(expected);
});
