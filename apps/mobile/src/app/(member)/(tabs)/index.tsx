import type { ReactElement } from "react";
import { Later } from "@/later/Later";
import { HomeScreen } from "@/pages/home/screens/HomeScreen";

const HomeRoute = (): ReactElement => (
  <HomeScreen trending={<Later name="TrendList" />} requests={<Later name="HomeRequests" />} />
);

export default HomeRoute;
