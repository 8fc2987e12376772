import { FRENCH_ROOM_NAMES, FRENCH_STYLE_NAMES } from "@dfc/rules/catalog-french";
import type { catalog as english } from "../en/catalog";

export const catalog: typeof english = {
  styles: FRENCH_STYLE_NAMES,
  rooms: FRENCH_ROOM_NAMES,
  secondHand: "Seconde main",
  spaces: { interior: "Intérieur", exterior: "Extérieur" },
  stages: { open: "Ouvert", feedback: "Conseils", in_progress: "En cours", done: "Terminé" },
  levels: {
    newcomer: "Nouveau",
    contributor: "Contributeur",
    trusted: "Confirmé",
    expert: "Expert",
    master: "Maître",
  },
  labels: { styles: "Styles", stores: "Enseignes", room: "Pièce" },
};
