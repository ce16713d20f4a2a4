export { PlannerStack as default } from "@/components/shell/PlannerStack";

export const unstable_settings = { anchor: "index" };
