export { UpdateScreen as default } from "@/pages/dilemma/screens/UpdateScreen";
