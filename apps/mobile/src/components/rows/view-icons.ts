import type { GlyphName } from "@/components/controls/Glyph";
import type { ViewName } from "@/lib/agenda/agenda-model";

export const VIEW_ICONS: Record<ViewName, { outline: GlyphName; filled: GlyphName }> = {
  todo: { outline: "file-tray-outline", filled: "file-tray" },
  today: { outline: "sunny-outline", filled: "sunny" },
  later: { outline: "calendar-outline", filled: "calendar" },
};
