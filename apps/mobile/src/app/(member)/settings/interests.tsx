export { InterestsScreen as default } from "@/pages/settings/screens/InterestsScreen";
