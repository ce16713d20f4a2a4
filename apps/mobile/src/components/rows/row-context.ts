import { createContext, use } from "react";

import type { WordsContext } from "@/lib/agenda/row-words";
import type { TaskActions } from "@/lib/agenda/useTaskActions";
import type { ShownTag } from "@/lib/tags/tag-model";

/** What every row of a list needs, subscribed to once for the list. */
export interface RowSurroundings extends WordsContext {
  tags: readonly ShownTag[];
  withOtherVersion: ReadonlySet<string>;
  taskActions: TaskActions;
}

export const RowContext = createContext<RowSurroundings | undefined>(undefined);

export function useRowSurroundings(): RowSurroundings {
  const surroundings = use(RowContext);
  if (!surroundings) throw new Error("A row needs a RowProvider above it");
  return surroundings;
}
