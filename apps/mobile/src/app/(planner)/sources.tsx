export { SourcesScreen as default } from "@/screens/SourcesScreen";
