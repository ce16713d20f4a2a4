import * as z from "zod/mini";

import { readFlag, writeFlag } from "@/lib/storage/flags";
import { dateSchema } from "@/lib/tasks/task-model";

import type { Access, SourceKind } from "./calendar-model";
import type { CalendarService, OpenSource } from "./calendar-service";
import { SAMPLE_SOURCES, sampleItems } from "./samples";
import { tidyItem, tidySource, type UntidyItem, type UntidySource } from "./tidy";

/** What a browser test puts in the local calendar. It may change this at any time. */
interface Scenario {
  permissions?: { calendar?: boolean; reminders?: boolean };
  sources?: UntidySource[];
  items?: UntidyItem[];
}

const KINDS = ["calendar", "reminderList"] as const;
const SAMPLES = "sampleCalendars";
const samplesSchema = z.object({ addedOn: dateSchema, completedIds: z.array(z.string()) });

function scenario(): Scenario {
  return (globalThis as { plannerScenario?: Scenario }).plannerScenario ?? {};
}

function wouldAllow(kind: SourceKind): boolean {
  return scenario().permissions?.[kind === "calendar" ? "calendar" : "reminders"] ?? true;
}

async function access(kind: SourceKind): Promise<Access> {
  const answer = await readFlag(`${kind}Allowed`, z.boolean());
  if (answer === undefined) return "unasked";
  return answer && wouldAllow(kind) ? "granted" : "refused";
}

function askForAccess(kind: SourceKind): Promise<void> {
  return writeFlag(`${kind}Allowed`, wouldAllow(kind));
}

async function openSources(kind: SourceKind): Promise<OpenSource[]> {
  const { sources = [], items = [] } = scenario();
  const samples = await readFlag(SAMPLES, samplesSchema);
  return [...sources, ...(samples ? SAMPLE_SOURCES : [])]
    .filter((source) => source.kind === kind)
    .map((source) => ({
      source: tidySource(source),
      read: async (range) =>
        [...items, ...(samples ? sampleItems(samples.addedOn, range) : [])]
          .filter((item) => item.sourceId === source.id && (item.kind === "event" || item.due))
          .filter(({ id, completed }) => !completed && !samples?.completedIds.includes(id))
          .map((item) => ({ item: tidyItem(item, range.zone) })),
    }));
}

/** Stands in for the system's stores where there are none. It starts empty. */
export const localCalendar: CalendarService = {
  kinds: KINDS,
  access,
  askForAccess,
  openSources,

  async setCompleted({ id, sourceId }, completed) {
    if ((await access("reminderList")) !== "granted") throw new Error("No access to reminders");
    const samples = await readFlag(SAMPLES, samplesSchema);
    if (samples && SAMPLE_SOURCES.some((source) => source.id === sourceId)) {
      const others = samples.completedIds.filter((other) => other !== id);
      return writeFlag(SAMPLES, { ...samples, completedIds: completed ? [...others, id] : others });
    }
    const reminder = scenario().items?.find((item) => item.sourceId === sourceId && item.id === id);
    if (!reminder) throw new Error("The reminder is gone");
    reminder.completed = completed;
  },

  samples: {
    isOn: async () => !!(await readFlag(SAMPLES, samplesSchema)),
    async turnOn(today) {
      await Promise.all(KINDS.map(askForAccess));
      await writeFlag(SAMPLES, { addedOn: today, completedIds: [] });
    },
    turnOff: () => writeFlag(SAMPLES, null),
  },
};
