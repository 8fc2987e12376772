export { ProfileScreen as default } from "@/pages/profile/screens/ProfileScreen";
