export { MissingScreen as default } from "@/pages/shell/screens/MissingScreen";
