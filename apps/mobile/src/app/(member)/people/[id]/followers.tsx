export { FollowersScreen as default } from "@/pages/profile/screens/FollowersScreen";
