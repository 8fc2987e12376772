// Everything that Sign-in and Home's feeds can do without. One module makes it one download on the web.
import "@/lib/i18n/field-messages";

export { OnboardingScreen } from "@/pages/auth/screens/OnboardingScreen";
export { CameraScreen } from "@/pages/camera/screens/CameraScreen";
export { ComposeScreen } from "@/pages/compose/screens/ComposeScreen";
export { DraftsScreen } from "@/pages/compose/screens/DraftsScreen";
export { DeliverScreen } from "@/pages/deliver/screens/DeliverScreen";
export { DesignerSettingsScreen } from "@/pages/designer-settings/screens/DesignerSettingsScreen";
export { DesignersScreen } from "@/pages/designers/screens/DesignersScreen";
export { DilemmaScreen } from "@/pages/dilemma/screens/DilemmaScreen";
export { UpdateScreen } from "@/pages/dilemma/screens/UpdateScreen";
export { HomeRequests } from "@/pages/home/components/home-requests/HomeRequests";
export { TrendList } from "@/pages/home/components/trend-list/TrendList";
export { NotificationsScreen } from "@/pages/notifications/screens/NotificationsScreen";
export { EditProfileScreen } from "@/pages/profile/screens/EditProfileScreen";
export { FollowersScreen } from "@/pages/profile/screens/FollowersScreen";
export { FollowingScreen } from "@/pages/profile/screens/FollowingScreen";
export { ProfileScreen } from "@/pages/profile/screens/ProfileScreen";
export { ReputationScreen } from "@/pages/reputation/screens/ReputationScreen";
export { RequestsInBackground } from "@/pages/requests/components/requests-in-background/RequestsInBackground";
export { NewRequestScreen } from "@/pages/requests/screens/NewRequestScreen";
export { RequestScreen } from "@/pages/requests/screens/RequestScreen";
export { SearchScreen } from "@/pages/search/screens/SearchScreen";
export { BlockedScreen } from "@/pages/settings/screens/BlockedScreen";
export { DeleteAccountScreen } from "@/pages/settings/screens/DeleteAccountScreen";
export { InterestsScreen } from "@/pages/settings/screens/InterestsScreen";
export { RulesScreen } from "@/pages/settings/screens/RulesScreen";
export { SettingsScreen } from "@/pages/settings/screens/SettingsScreen";
