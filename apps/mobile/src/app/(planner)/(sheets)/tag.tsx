export { TagEditorScreen as default } from "@/screens/TagEditorScreen";
