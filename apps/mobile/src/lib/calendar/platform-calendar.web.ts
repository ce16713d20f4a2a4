export { localCalendar as platformCalendar } from "./local-calendar";
