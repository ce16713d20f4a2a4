import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { event, reminder, task } from "@test/records";

const tagged = (...names) => names.map((name) => `starter-${name}`);

/** A believable week around Wednesday 6 January 2027, seen at 13:05. */
export const BUSY_TASKS = [
  task("Send the meter reading", { date: "2027-01-04", tagIds: tagged("household") }),
  task("Book the dentist", {
    date: "2027-01-06",
    time: "12:15",
    tagIds: tagged("kids"),
    completedAt: "2027-01-06T12:20:00.000Z",
  }),
  task("Review the budget draft", {
    date: "2027-01-06",
    time: "13:30",
    urgent: true,
    tagIds: tagged("work", "financial"),
  }),
  task("Pack swimming bags", { date: "2027-01-06", dayPart: "evening", tagIds: tagged("kids") }),
  task("Book a table", { date: "2027-01-07", time: "18:30", tagIds: tagged("spouse") }),
  task("Pay the nursery", {
    date: "2027-01-08",
    dayPart: "midday",
    notes: "January",
    tagIds: tagged("financial"),
  }),
  task("Service the bike", { date: "2027-01-11", tagIds: tagged("hobbies") }),
  task("Renew the passport", { tagIds: tagged("self") }),
  task("Fix the garden gate", { tagIds: tagged("household") }),
  task("Plan the hiking weekend", { dayPart: "evening", tagIds: tagged("friends", "hobbies") }),
];

export const BUSY_OPTIONS = {
  now: new Date("2027-01-06T13:05:00Z"),
  allow: ["Allow Calendar", "Allow Reminders"],
  scenario: {
    sources: [
      { id: "work", kind: "calendar", name: "Office", color: "#3D74DB" },
      { id: "family", kind: "calendar", name: "Family", color: "#CC7314" },
      { id: "errands", kind: "reminderList", name: "Errands", color: "#9061D6" },
    ],
    items: [
      event("School closed", "2027-01-05", "2027-01-08", { sourceId: "family" }),
      event("Team stand-up", "2027-01-06T09:30:00Z", "2027-01-06T09:45:00Z"),
      event("Quarterly planning", "2027-01-08T13:00:00Z", "2027-01-08T15:00:00Z", {
        location: "Room 4",
      }),
      reminder("Collect the parcel", "2027-01-06T16:00:00Z"),
      reminder("Put the bins out", "2027-01-07T07:00:00Z"),
    ],
  },
};

/** For each view, the longest titles there can be, with all eight tags. */
export const LONGEST_TASKS = [undefined, "2027-01-02", "2027-01-07"].flatMap((date) =>
  ["Ring the council about the bins ".repeat(7).slice(0, 199) + ".", "W".repeat(200)].map(
    (title, index) =>
      task(title, {
        id: `${date}-${index}`,
        date,
        time: "13:30",
        tagIds: STARTER_TAGS.map(({ id }) => id),
      }),
  ),
);

/** `count` untimed tasks for one day, which sort by their number. */
export function numberedTasks(count, fields = { date: "2027-01-06" }) {
  return Array.from({ length: count }, (_, index) =>
    task(`Row ${String(index).padStart(3, "0")}`, fields),
  );
}
