import { ROOM_IDS, ROOMS, type RoomId, STYLE_NAMES, type StyleId } from "@dfc/rules/catalog";

export const catalog = {
  styles: STYLE_NAMES as Record<StyleId, string>,
  rooms: Object.fromEntries(ROOM_IDS.map((id) => [id, ROOMS[id].name])) as Record<RoomId, string>,
  secondHand: "Second-hand",
  spaces: { interior: "Interior", exterior: "Exterior" },
  stages: { open: "Open", feedback: "Feedback", in_progress: "In progress", done: "Done" },
  levels: {
    newcomer: "Newcomer",
    contributor: "Contributor",
    trusted: "Trusted",
    expert: "Expert",
    master: "Master",
  },
  labels: { styles: "Styles", stores: "Stores", room: "Room" },
};
