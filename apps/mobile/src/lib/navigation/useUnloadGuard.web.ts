import { useEffect } from "react";

import type * as Native from "./useUnloadGuard";

export const useUnloadGuard: typeof Native.useUnloadGuard = (unsaved) => {
  useEffect(() => {
    if (!unsaved) return;
    const hold = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener("beforeunload", hold);
    return () => removeEventListener("beforeunload", hold);
  }, [unsaved]);
};
