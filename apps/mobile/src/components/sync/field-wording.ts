import type { Formats } from "@/lib/clock/formats";
import type { TaskField } from "@/lib/sync/merge";
import { tagsAmong, type ShownTag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

interface FieldWording {
  name: string;
  /** Empty or undefined when the task has no value for it. */
  show: (task: Task, formats: Formats, tags: ShownTag[]) => string | undefined;
}

const DAY_PART_NAMES = { morning: "Morning", midday: "Midday", evening: "Evening" };

export const FIELD_WORDING: Record<TaskField, FieldWording> = {
  title: { name: "Title", show: ({ title }) => title },
  notes: { name: "Notes", show: ({ notes }) => notes },
  date: { name: "Date", show: ({ date }, formats) => date && formats.dateWithYear(date) },
  time: { name: "Time", show: ({ time }, formats) => time && formats.time(time) },
  dayPart: { name: "Part of day", show: ({ dayPart }) => dayPart && DAY_PART_NAMES[dayPart] },
  urgent: { name: "Urgency", show: ({ urgent }) => (urgent ? "Urgent" : "Not urgent") },
  tagIds: {
    name: "Tags",
    show: ({ tagIds }, _, tags) =>
      tagsAmong(tags, tagIds)
        .map(({ name }) => name)
        .join(", "),
  },
  completedAt: { name: "Status", show: ({ completedAt }) => (completedAt ? "Done" : "Not done") },
  deleted: { name: "Deleted", show: ({ deleted }) => (deleted ? "Yes" : "No") },
};
