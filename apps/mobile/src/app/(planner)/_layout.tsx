export { PlannerStack as default } from "@/components/shell/PlannerStack";

// Expo Router looks for this exact name. It puts the first screen beneath one opened by a link.
export const unstable_settings = { anchor: "index" };
