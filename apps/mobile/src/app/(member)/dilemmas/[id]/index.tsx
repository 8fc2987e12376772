export { DilemmaScreen as default } from "@/pages/dilemma/screens/DilemmaScreen";
