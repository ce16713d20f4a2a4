import type { PlainDate, PlainTime } from "@/lib/clock/dates";
import { tagNameKey, type ShownTag } from "@/lib/tags/tag-model";
import { TITLE_LIMIT, type DayPart } from "@/lib/tasks/task-model";

import { findMentions, type Mention, type Span } from "./mentions";
import { resolveWhen } from "./resolve";
import { keepMeant } from "./surroundings";

export interface CaptureSuggestion {
  /** The title without the words that were understood. Never empty. */
  title: string;
  date?: PlainDate;
  time?: PlainTime;
  dayPart?: DayPart;
  tagIds: string[];
}

export interface CaptureContext {
  today: PlainDate;
  time: PlainTime;
  /** The date that the task already has. A time alone goes on it, if it is still ahead. */
  planned?: PlainDate;
  locale: string;
  tags: readonly ShownTag[];
}

/** Each "#name" of an existing tag. Names may hold spaces, so the longest that fits wins. */
function findTags(title: string, tags: readonly ShownTag[]): (Span & { id: string })[] {
  const longestFirst = [...tags].sort((a, b) => b.name.length - a.name.length);
  return [...title.matchAll(/(^|\s)#/g)].flatMap(({ index, 0: opening }) => {
    const start = index + opening.length;
    const tag = longestFirst.find(
      ({ name }) =>
        tagNameKey(title.slice(start, start + name.length)) === tagNameKey(name) &&
        /^(?:$|[\s,.;:!?)])/.test(title.slice(start + name.length)),
    );
    return tag ? [{ id: tag.id, from: start - 1, to: start + tag.name.length }] : [];
  });
}

/** Widens a mention over the preposition that would dangle without it. */
function withPreposition({ from, to, meaning }: Mention, title: string): Span {
  // "On" stays in "heating on tomorrow", and "by" in "drop by tomorrow".
  const takesOn = meaning.kind !== "time" && !/^(?:to|tm|this|next|in )/i.test(title.slice(from));
  const before = title.slice(0, from);
  const [preposition = ""] =
    /(?:\b(?:on|at|by|for|before|after|around|in the)\s+(?:the\s+)?|\bthe\s+|@\s*)$/i.exec(
      before,
    ) ?? [];
  const stays =
    /\b(?:drop|stop|swing|pop|come) by\s+$/i.test(before) || (/^on/i.test(preposition) && !takesOn);
  return {
    from: stays ? from : from - preposition.length,
    to: /m\./i.test(title.slice(to - 1, to + 1)) ? to + 1 : to,
  };
}

/** Cuts the spans out, with the commas, dashes and brackets that only set them off. */
function removeSpans(title: string, spans: Span[]): string {
  const cut = "\0";
  const marked = [...spans]
    .sort((a, b) => b.from - a.from)
    .reduce(
      (text, { from, to }) => text.slice(0, from) + cut.repeat(to - from) + text.slice(to),
      title,
    );
  return marked
    .replace(/\0(?:[\s,]*\0)*/g, cut)
    .replace(/\(\s*\0\s*\)/g, cut)
    .replace(/^\s*\0[\s,:.–—-]*|[\s,:–—-]*\0[\s,]*(?=[.!?]*$)/g, "")
    .replace(/[\s,]*\0(?=[,;:.!?)])/g, "")
    .replace(/\s*\0\s*/g, " ")
    .trim();
}

/** What a title such as "Dentist friday 3pm #kids" says about its task, if anything. */
export function suggestFromTitle(
  title: string,
  context: CaptureContext,
): CaptureSuggestion | undefined {
  // Far past the limit, so that a pasted page can't slow each keystroke.
  if (title.length > 2 * TITLE_LIMIT) return undefined;
  const { today, locale, tags } = context;

  const tagged = findTags(title, tags);
  const mentions = keepMeant(
    findMentions(title, today, locale).filter(
      ({ from }) => !tagged.some((tag) => tag.from <= from && from < tag.to),
    ),
    title,
    ({ meaning }) => meaning.kind === "date" && meaning.date < today,
  );
  const when = resolveWhen(
    mentions.map(({ meaning }) => meaning),
    context,
    title,
  );
  const spans = [
    ...tagged,
    ...(when ? mentions.map((mention) => withPreposition(mention, title)) : []),
  ];
  if (spans.length === 0) return undefined;

  const rest = removeSpans(title, spans);
  if (/^[\s,.:;!?–—-]*$/.test(rest)) return undefined;
  return { title: rest, ...when, tagIds: [...new Set(tagged.map(({ id }) => id))] };
}
