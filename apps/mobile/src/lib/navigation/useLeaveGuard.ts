import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { ask } from "@/lib/feedback/question";
import { usePlanner } from "@/lib/planner/usePlanner";

import { goBack } from "./go-back";
import { useUnloadGuard } from "./useUnloadGuard";

/** Asks before a screen with unsaved changes is left. Returns the way out that doesn't ask. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  useUnloadGuard(unsaved);

  const { drafting } = usePlanner();
  useEffect(() => {
    drafting.set(unsaved);
    return () => drafting.set(false);
  }, [drafting, unsaved]);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await ask({
        title: "Discard your changes?",
        yes: "Discard",
        no: "Keep editing",
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    if (released.current) return;
    released.current = true;
    goBack();
  };
}
