export { OtherVersionsScreen as default } from "@/screens/OtherVersionsScreen";
