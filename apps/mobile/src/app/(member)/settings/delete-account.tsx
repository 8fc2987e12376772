export { DeleteAccountScreen as default } from "@/pages/settings/screens/DeleteAccountScreen";
