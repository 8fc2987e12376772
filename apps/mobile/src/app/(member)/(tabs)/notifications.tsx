export { NotificationsScreen as default } from "@/pages/notifications/screens/NotificationsScreen";
