import type { ReactElement } from "react";
import { LaterScreen } from "@/later/LaterScreen";

export default (): ReactElement => <LaterScreen name="SettingsScreen" />;
