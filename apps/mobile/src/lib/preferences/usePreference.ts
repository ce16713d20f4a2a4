import { showMessage } from "@/lib/feedback/message";
import { usePlanner } from "@/lib/planner/usePlanner";
import { useSignalPart } from "@/lib/state/useSignal";

import type { Preferences } from "./preference-store";

/** The setter tells the user if it failed, and resolves to whether the value was stored. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => Promise<boolean>] {
  const { preferences } = usePlanner();
  const value = useSignalPart(preferences.values, (values) => values[key]);

  function set(next: Preferences[Key]): Promise<boolean> {
    return preferences.set(key, next).then(
      () => true,
      () => {
        showMessage("Couldn't save that setting");
        return false;
      },
    );
  }

  return [value, set];
}
