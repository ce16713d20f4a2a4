export { TagsScreen as default } from "@/screens/TagsScreen";
