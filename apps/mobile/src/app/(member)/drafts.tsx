export { DraftsScreen as default } from "@/pages/compose/screens/DraftsScreen";
