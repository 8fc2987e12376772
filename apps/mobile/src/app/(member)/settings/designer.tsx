export { DesignerSettingsScreen as default } from "@/pages/designer-settings/screens/DesignerSettingsScreen";
