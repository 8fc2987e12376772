import type { camera as english } from "../en/camera";

export const camera: typeof english = {
  title: "Appareil photo",
  viewfinder: "Viseur",
  mode: "Mode de prise de vue",
  modes: { photo: "Photo", video: "Vidéo" },
  takePhoto: "Prendre une photo",
  startRecording: "Commencer à filmer",
  stopRecording: "Arrêter de filmer",
  timeLeft: "Encore {{count}} s",
  flip: "Changer d’objectif",
  flash: { off: "Flash : désactivé", auto: "Flash : automatique", on: "Flash : activé" },
  retake: "Refaire",
  takeAnother: "Une autre",
  use: { photo: "Utiliser la photo", video: "Utiliser la vidéo" },
  shot: { photo: "La photo que vous avez prise", video: "La vidéo que vous avez filmée" },
  added_one: "{{count}} ajout",
  added_other: "{{count}} ajouts",
  failed: "Cela n’a pas fonctionné. Réessayez.",
  silent: "Le micro est désactivé : les vidéos seront muettes.",
  denied:
    "L’appareil photo est désactivé pour cette app. Autorisez-le dans les réglages pour photographier et filmer votre espace.",
  unavailable: "L’appareil photo ne démarre pas. Une autre app l’utilise peut-être.",
  openSettings: "Ouvrir les réglages",
  browserSettings:
    "Touchez l’icône à côté de l’adresse de la page, puis autorisez l’appareil photo et le micro.",
  useLibrary: "Choisir dans la galerie",
};
