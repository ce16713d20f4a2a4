import { DEFAULT_DAY_PARTS } from "@/lib/preferences/day-parts";
import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { showTags } from "@/lib/tags/tag-model";

/** A stored task whose id is its title, unless `fields` says otherwise. */
export function task(title, fields = {}) {
  const createdAt = "2027-01-01T08:00:00.000Z";
  return {
    id: title,
    title,
    urgent: false,
    tagIds: [],
    deleted: false,
    createdAt,
    updatedAt: createdAt,
    ancestry: ["first"],
    ...fields,
  };
}

export function event(title, start, end, fields = {}) {
  return {
    id: title,
    kind: "event",
    sourceId: "work",
    title,
    start,
    end,
    allDay: !start.includes("T"),
    completed: false,
    ...fields,
  };
}

export function reminder(title, due, fields = {}) {
  return {
    id: title,
    kind: "reminder",
    sourceId: "errands",
    title,
    due,
    allDay: !due?.includes("T"),
    completed: false,
    ...fields,
  };
}

/** The agenda's input for Wednesday 6 January 2027 in London. */
export function agendaInput(fields = {}) {
  return {
    today: "2027-01-06",
    zone: "Europe/London",
    dayParts: DEFAULT_DAY_PARTS,
    groupBy: "time",
    tasks: [],
    items: [],
    tags: showTags(STARTER_TAGS),
    sources: [
      { id: "work", kind: "calendar", name: "Office", color: "#3D74DB" },
      { id: "errands", kind: "reminderList", name: "Errands", color: "#9061D6" },
    ],
    ...fields,
  };
}
