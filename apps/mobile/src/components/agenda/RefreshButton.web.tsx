import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";

import { useRefresh } from "./useRefresh";

export function RefreshButton(): ReactNode {
  const { refreshing, refresh } = useRefresh();
  return (
    <IconButton label="Refresh" icon="refresh-outline" aria-busy={refreshing} onPress={refresh} />
  );
}
