import type { Mention } from "./mentions";

/* Whether a mention really says when the task is, judged by the words around it. */

/** What may stand between two parts of one phrase, as in "Friday at 3pm" or "Monday or Friday". */
const JOINER = /^[\s,]*(?:(?:at|on|by|in the|the|around|@|to|or|and|[-–])\s*)?$/i;

const INTRODUCED = /(?:^|\s)(?:on|by|due|before|at|around|@|in the)\s*$/i;

/** The date is the task's subject, is past, or repeats. */
const NOT_WHEN =
  /\b(?:last|past|since|every|every other|each|about|re|of|from|to|until|till|after|and|or|than|an?|my|our|your)\s+$/i;

const NAMED_DAY =
  /\b(?:black|good|cyber|easter|palm|ash|shrove|pancake|maundy|holy|mothering|remembrance|super|giving|casual|blue|freaky|taco)\s+$/i;

/** After these, numbers count or measure something. */
const NUMBERED =
  /(?:\b(?:chapters?|ch|pages?|parts?|steps?|lessons?|episodes?|seasons?|level|sizes?|scored?|rated?|rating|ratio|scale|mix|dilute|pace|under|psalms?|verses?|version|issue|room|flat|unit|question|exercise|week|round)\.?|\d|[#$£€])\s*$/i;

/** A word that starts a new part of the sentence, so the mention before it describes no noun. */
const NEW_CLAUSE =
  /^\s+(?:about|after|at|because|before|for|if|in|latest|on|or|please|re|sharp|so|then|to|when|with|and|ask|book|bring|buy|call|cancel|check|clean|collect|do|drop|email|finish|get|go|make|meet|order|pay|phone|pick|renew|return|ring|see|send|submit|take|text|visit|write)\b/i;

const NAMED_ZONE = /^ (?:UTC|GMT|BST|IST|JST|CES?T|A?[ECMP][SD]T|ET)\b/i;

const PHRASE_END = /^\s*(?:$|[#(),;!?–—]|[-.:](?:\s|$))/;

function isLetter(character = ""): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** Part of a longer word, an address, a possessive or a quotation. */
function isEmbedded(before: string, after: string): boolean {
  return (
    isLetter(before.at(-1)) ||
    isLetter(after[0]) ||
    /(?:[#/_=]|\w[-.@])$/.test(before) ||
    /^(?:[-./@_'’]\w|["%])/.test(after) ||
    (before.match(/["“”]/g) ?? []).length % 2 === 1
  );
}

/** "USA Today", "Tomorrow Never Dies", "the SAT". */
function isName(before: string, words: string, after: string): boolean {
  if (words === "SAT") return /[a-z]/.test(before + after);
  if (words === "Today" && /\s[A-Z]\w+ $/.test(before)) return true;
  return /^To(?:day|night|morrow)$/.test(words) && /^ [A-Z][a-z]/.test(after);
}

function isRuledOut({ from, to, meaning, certainty }: Mention, title: string): boolean {
  const [before, words, after] = [title.slice(0, from), title.slice(from, to), title.slice(to)];
  if (isEmbedded(before, after) || isName(before, words, after)) return true;
  if (meaning.kind === "dayPart") return false;
  // In "look at 3" and "aim at 10" the "at" belongs to the verb.
  if (/^at /i.test(words))
    return certainty === "doubtful" && /\b(?:look|aim|set|sell|price)\b/i.test(before);
  // "Learn Python in 30 days" says how long, not when.
  if (/^in /i.test(words) && /\b(?:learn|master|lose|run|swim|cycle)\b/i.test(before)) return true;
  if (/^(?:in|next|this) /i.test(words)) return NOT_WHEN.test(before);
  if (meaning.kind === "time" && /\bafter\s+$/i.test(before)) return false;
  return (
    NOT_WHEN.test(before) ||
    (meaning.kind !== "dayOfYear" && /\bthe\s+$/i.test(before)) ||
    (meaning.kind === "weekday" && NAMED_DAY.test(before)) ||
    (/^\d+[/:]/.test(words) && certainty !== "sure" && NUMBERED.test(before))
  );
}

function continues(phrase: readonly Mention[], next: Mention, title: string): boolean {
  const last = phrase.at(-1);
  if (!last || !JOINER.test(title.slice(last.to, next.from))) return false;
  // In "parents' evening Thursday" the part of the day is the task's name.
  const opensWithDayPart = phrase.length === 1 && last.meaning.kind === "dayPart";
  return (
    !opensWithDayPart ||
    INTRODUCED.test(title.slice(0, last.from)) ||
    /^first/i.test(title.slice(last.from))
  );
}

function endsWell(mention: Mention, title: string): boolean {
  const after = title.slice(mention.to);
  // A time in a named zone may not be that time on the user's clock.
  if (mention.meaning.kind === "time" && NAMED_ZONE.test(after)) return false;
  if (mention.certainty === "sure" || PHRASE_END.test(after)) return true;
  // "Saturday morning parkrun" opens with its day, where "Saturday Night Live" is a name.
  const followsOpeningDay = /^\w+day $/i.test(title.slice(0, mention.from));
  if (mention.meaning.kind === "dayPart" && followsOpeningDay && /^ [a-z]/.test(after)) return true;
  if (mention.certainty === "likely") {
    const introduced =
      INTRODUCED.test(title.slice(0, mention.from)) ||
      /^(?:at|this|next) /i.test(title.slice(mention.from));
    return introduced || NEW_CLAUSE.test(after);
  }
  // "Add 1/2 to the mix" goes on like a date would.
  return mention.meaning.kind !== "dayOfYear" && NEW_CLAUSE.test(after);
}

/** The mentions that say when the task is to be done. `isPast` tells which can't. */
export function keepMeant(
  mentions: readonly Mention[],
  title: string,
  isPast: (mention: Mention) => boolean,
): Mention[] {
  // "Every Monday at 9am" is no more a time than it is a date, so a phrase falls as a whole.
  const phrases: Mention[][] = [];
  for (const mention of mentions) {
    const phrase = phrases.at(-1);
    if (phrase && continues(phrase, mention, title)) phrase.push(mention);
    else phrases.push([mention]);
  }

  // In "Friday stand-up 9am" the time shows that the only day named is meant.
  const days = mentions.filter(
    ({ meaning }) => meaning.kind !== "time" && meaning.kind !== "dayPart",
  );
  const hasTime = mentions.some(
    (mention) =>
      mention.meaning.kind === "time" && mention.certainty !== "hint" && endsWell(mention, title),
  );
  const vouchedFor = hasTime && days.length === 1 && days[0]?.certainty === "likely" && days[0];

  return phrases.flatMap((phrase) => {
    const [first] = phrase;
    if (!first || phrase.some(isPast) || isRuledOut(first, title)) return [];
    // From the right, since "sun" in "tomorrow sun cream" belongs to what follows.
    for (let last = phrase.at(-1); last; last = phrase.at(-1)) {
      const standsAlone = !isEmbedded("", title.slice(last.to));
      if (standsAlone && (last === vouchedFor || endsWell(last, title))) break;
      phrase.pop();
    }
    const isLoneHint = phrase.length === 1 && first.certainty === "hint";
    return isLoneHint && !INTRODUCED.test(title.slice(0, first.from)) ? [] : phrase;
  });
}
