import type { annotate as english } from "../en/annotate";

export const annotate: typeof english = {
  photos: "Photos",
  photoOf: "Photo {{number}} sur {{total}}",
  open: "Ouvrir la photo annotée {{number}} sur {{total}}",
  picture_one: "Photo avec {{count}} annotation",
  picture_other: "Photo avec {{count}} annotations",
  pin: "Repère {{number}}",
  pinWithNote: "Repère {{number}} : {{summary}}",
  paintCode: "couleur {{code}}",
  noNote: "Aucune note",
  hide: "Masquer les annotations",
  show: "Afficher les annotations",
};
