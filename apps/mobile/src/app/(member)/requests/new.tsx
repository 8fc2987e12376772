export { NewRequestScreen as default } from "@/pages/requests/screens/NewRequestScreen";
