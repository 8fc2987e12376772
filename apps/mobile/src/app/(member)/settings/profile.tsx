export { EditProfileScreen as default } from "@/pages/profile/screens/EditProfileScreen";
