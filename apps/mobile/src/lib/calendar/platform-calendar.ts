export { phoneCalendar as platformCalendar } from "./phone-calendar";
