import type { Pace } from "./pacer";

const CHARACTERS_AT_ONCE = 50_000;
const RECORDS_AT_ONCE = 200;
/** The document, one of its lists, a record in that list. */
const RECORD_DEPTH = 3;

/** The text stops inside a list, an object or a string. */
export class UnfinishedJson extends SyntaxError {}

/** Cuts the records out of a document, and leaves `[n]` in the outline where record n stood. */
async function cutOutRecords(
  text: string,
  pace: Pace,
): Promise<{ outline: string; records: string[] }> {
  const records: string[] = [];
  let outline = "";
  let cutAt = 0;
  let depth = 0;
  let inString = false;

  for (let at = 0; at < text.length; await pace()) {
    for (const end = Math.min(at + CHARACTERS_AT_ONCE, text.length); at < end; at += 1) {
      const character = text[at];
      if (character === '"') {
        inString = !inString;
      } else if (inString) {
        if (character === "\\") at += 1;
      } else if (character === "{" || character === "[") {
        depth += 1;
        if (depth !== RECORD_DEPTH) continue;
        outline += `${text.slice(cutAt, at)}[${records.length}]`;
        cutAt = at;
      } else if (character === "}" || character === "]") {
        depth -= 1;
        if (depth !== RECORD_DEPTH - 1) continue;
        records.push(text.slice(cutAt, at + 1));
        cutAt = at + 1;
      }
    }
  }
  if (depth > 0 || inString) throw new UnfinishedJson();
  return { outline: outline + text.slice(cutAt), records };
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** `JSON.parse`, a record at a time: one call on a large backup would freeze the screen. */
export async function parseJsonPaced(text: string, pace: Pace): Promise<unknown> {
  const { outline, records } = await cutOutRecords(text, pace);
  const parsed: unknown[] = [];
  for (const record of records) {
    if (parsed.push(JSON.parse(record)) % RECORDS_AT_ONCE === 0) await pace();
  }

  const document: unknown = JSON.parse(outline);
  const lists = isContainer(document) ? Object.values(document).filter(isContainer) : [];
  for (const list of lists) {
    for (const key of Object.keys(list)) {
      const marker = list[key];
      if (Array.isArray(marker)) list[key] = parsed[marker[0] as number];
    }
  }
  return document;
}
