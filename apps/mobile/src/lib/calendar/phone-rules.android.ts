import type { PhoneRules } from "./phone-rules";

export const phoneRules: PhoneRules = {
  // Android has no system reminders, and every reminder call throws there.
  kinds: ["calendar"],
  allDayZone: () => "UTC",
  isUser: ({ email }, calendarOwner) =>
    !!email && email.toLowerCase() === calendarOwner?.toLowerCase(),
};
