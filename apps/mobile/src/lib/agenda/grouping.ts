import type { PlainDate } from "@/lib/clock/dates";
import { tagsAmong, type ShownTag } from "@/lib/tags/tag-model";
import { compareText, foldText } from "@/lib/text/text";

import type {
  AfterMidnightNote,
  AgendaEntry,
  GroupHeading,
  RowData,
  ViewName,
} from "./agenda-model";
import type { Week } from "./view-week";

function afterMidnightNotes(
  nightRows: readonly RowData[],
): Map<PlainDate | undefined, AfterMidnightNote> {
  const notes = new Map<PlainDate | undefined, AfterMidnightNote>();
  for (const { date, time, title } of nightRows) {
    if (!time) continue;
    const note = notes.get(date);
    if (note) note.others += 1;
    else
      notes.set(date, {
        type: "after-midnight",
        key: `after-midnight:${date}`,
        time,
        title,
        others: 0,
      });
  }
  return notes;
}

/** `nightRows` are those of Later that are still to do, which the evenings point to. */
export function groupByTime(
  view: ViewName,
  rows: readonly RowData[],
  nightRows: readonly RowData[],
  week: Week,
): AgendaEntry[] {
  const entries: AgendaEntry[] = [];
  const notes = afterMidnightNotes(nightRows);

  function endDay(date: PlainDate): void {
    const note = notes.get(week.dates[week.dates.indexOf(date) + 1] ?? "");
    if (note) entries.push(note);
  }

  let day: PlainDate | undefined;
  let section: RowData["dayPart"] | undefined;
  for (const row of rows) {
    if (view === "later" && row.date && row.date !== day) {
      if (day) endDay(day);
      day = row.date;
      section = undefined;
      entries.push({ type: "date", key: `date:${day}`, date: day });
    }
    if (row.dayPart !== section) {
      section = row.dayPart;
      const startsAt = day ? undefined : week.dayParts[`${section}Start`];
      entries.push({
        type: "day-part",
        key: `part:${day ?? ""}:${section}`,
        dayPart: section,
        startsAt,
      });
    }
    entries.push(row);
  }
  const lastDay = view === "today" ? week.today : day;
  if (lastDay) endDay(lastDay);
  return entries;
}

interface Group {
  heading: GroupHeading;
  rows: RowData[];
}

function newGroup(key: string, name: string, color?: string): Group {
  return { heading: { type: "group", key, name, color }, rows: [] };
}

/** Tags in their own order, then Untagged, then sources by name. */
export function groupByTag(rows: readonly RowData[], tags: readonly ShownTag[]): AgendaEntry[] {
  const byTag = new Map(tags.map((tag) => [tag, newGroup(`tag:${tag.id}`, tag.name, tag.color)]));
  const untagged = newGroup("untagged", "Untagged");
  const bySource = new Map<string, Group>();

  for (const row of rows) {
    if (row.kind === "task") {
      const own = tagsAmong(tags, row.tagIds);
      if (own.length === 0) untagged.rows.push(row);
      // The first keeps the plain key, so that regrouping moves a row instead of replacing it.
      own.forEach((tag, index) =>
        byTag.get(tag)?.rows.push(index === 0 ? row : { ...row, key: `${row.key}:${tag.id}` }),
      );
    } else {
      const { sourceId } = row.item;
      const group =
        bySource.get(sourceId) ??
        newGroup(`source:${sourceId}`, row.source?.name ?? "Calendar", row.source?.color);
      bySource.set(sourceId, group);
      group.rows.push(row);
    }
  }

  const sources = [...bySource.values()].sort(
    ({ heading: a }, { heading: b }) =>
      compareText(foldText(a.name), foldText(b.name)) || compareText(a.key, b.key),
  );
  return [...byTag.values(), untagged, ...sources].flatMap((group) =>
    group.rows.length > 0 ? [group.heading, ...group.rows] : [],
  );
}
