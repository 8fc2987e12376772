export { DesignersScreen as default } from "@/pages/designers/screens/DesignersScreen";
