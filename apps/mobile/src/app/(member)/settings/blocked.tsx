export { BlockedScreen as default } from "@/pages/settings/screens/BlockedScreen";
