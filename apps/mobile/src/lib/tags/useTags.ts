import { useQuery } from "@tanstack/react-query";

import { tagsQuery } from "@/lib/planner/record-queries";
import { usePlanner } from "@/lib/planner/usePlanner";

import { showTags, type ShownTag } from "./tag-model";

const NONE: ShownTag[] = [];

export function useTags(): ShownTag[] {
  return useQuery({ ...tagsQuery(usePlanner().records), select: showTags }).data ?? NONE;
}
