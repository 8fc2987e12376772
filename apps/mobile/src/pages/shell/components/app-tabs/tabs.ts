import Bell from "lucide-react-native/icons/bell";
import House from "lucide-react-native/icons/house";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import Search from "lucide-react-native/icons/search";
import UserRound from "lucide-react-native/icons/user-round";

/** `sf` and `md` name the system's own symbols, for the native bars. */
export const TABS = [
  { route: "index", name: "home", icon: House, sf: "house", md: "home" },
  { route: "search", name: "search", icon: Search, sf: "magnifyingglass", md: "search" },
  {
    route: "designers",
    name: "designers",
    icon: PencilRuler,
    sf: "pencil.and.ruler",
    md: "design_services",
  },
  { route: "notifications", name: "notifications", icon: Bell, sf: "bell", md: "notifications" },
  { route: "profile", name: "profile", icon: UserRound, sf: "person", md: "person" },
] as const;

export type AppTabsProps = { unreadCount: number };

const BADGE_LIMIT = 99;

export const badgeText = (count: number): string =>
  count > BADGE_LIMIT ? `${BADGE_LIMIT}+` : String(count);
