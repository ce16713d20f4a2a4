import type { GlyphName } from "@/components/controls/Glyph";
import type { SourceKind } from "@/lib/calendar/calendar-model";

interface KindWords {
  /** As the system's settings call the permission. */
  permission: string;
  contents: string;
  icon: GlyphName;
}

export const SOURCE_KINDS: Record<SourceKind, KindWords> = {
  calendar: { permission: "Calendar", contents: "events", icon: "calendar-outline" },
  reminderList: { permission: "Reminders", contents: "reminders", icon: "notifications-outline" },
};
