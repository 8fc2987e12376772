export { RequestScreen as default } from "@/pages/requests/screens/RequestScreen";
