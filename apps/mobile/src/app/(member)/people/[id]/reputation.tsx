export { ReputationScreen as default } from "@/pages/reputation/screens/ReputationScreen";
