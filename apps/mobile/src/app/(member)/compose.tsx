export { ComposeScreen as default } from "@/pages/compose/screens/ComposeScreen";
