export { SettingsScreen as default } from "@/pages/settings/screens/SettingsScreen";
