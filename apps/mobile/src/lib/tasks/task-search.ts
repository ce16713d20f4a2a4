import type { Sql } from "@/lib/storage/database";
import { selectRecords } from "@/lib/storage/record-tables";
import type { ShownTag } from "@/lib/tags/tag-model";
import { foldText } from "@/lib/text/text";

import type { Task } from "./task-model";

export const SEARCH_LIMIT = 100;

/** Longer queries are cut here, which can only widen the result. */
const WORD_LIMIT = 12;

export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter(Boolean).slice(0, WORD_LIMIT);
}

/** Tasks with each word in their title, notes or a tag's name: open ones, then the latest done. */
export function searchTasks(
  sql: Sql,
  words: readonly string[],
  tags: readonly ShownTag[],
): Promise<Task[]> {
  const tests = words.map((word) => {
    const tagIds = tags
      .filter(({ name }) => `#${foldText(name)}`.includes(word))
      .flatMap(({ ids }) => ids.map((id) => JSON.stringify(id)));
    return {
      source: `(${["instr(search_text, ?)", ...tagIds.map(() => "instr(tag_ids, ?)")].join(" OR ")})`,
      params: [word, ...tagIds],
    };
  });
  // The index holds the text, so only the matches' bodies are read.
  return selectRecords<Task>(
    sql,
    `SELECT body FROM tasks INDEXED BY tasks_search
     WHERE search_rank IS NOT NULL AND ${tests.map(({ source }) => source).join(" AND ")}
     ORDER BY search_rank DESC LIMIT ${SEARCH_LIMIT}`,
    tests.flatMap(({ params }) => params),
  );
}
