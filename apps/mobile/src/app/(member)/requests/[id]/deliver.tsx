import type { ReactElement } from "react";
import { Later } from "@/later/Later";

export default (): ReactElement => <Later name="DeliverScreen" />;
