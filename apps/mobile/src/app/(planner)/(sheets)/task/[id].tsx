export { EditTaskScreen as default } from "@/screens/EditTaskScreen";
