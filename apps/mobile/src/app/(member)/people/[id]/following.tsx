export { FollowingScreen as default } from "@/pages/profile/screens/FollowingScreen";
