export { ItemScreen as default } from "@/screens/ItemScreen";
