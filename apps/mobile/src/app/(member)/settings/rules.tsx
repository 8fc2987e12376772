export { RulesScreen as default } from "@/pages/settings/screens/RulesScreen";
