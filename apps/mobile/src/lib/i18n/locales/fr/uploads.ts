import type { uploads as english } from "../en/uploads";

export const uploads: typeof english = {
  media: "Photos et vidéos",
  photos: "Photos",
  camera: "Appareil photo",
  library: "Galerie",
  names: { photo: "Photo {{number}}", video: "Vidéo {{number}}" },
  sending: "Envoi de {{name}}",
  waiting: "{{name}} attend une connexion",
  retry: "Refaire",
  retryItem: "Refaire l’envoi de {{name}}",
  remove: "Retirer {{name}}",
  fault: "{{name}} : {{reason}}",
  overLimit: "La limite est de {{count}} : le reste n’a pas été ajouté.",
  libraryFailed: "Impossible d’ouvrir ce fichier depuis votre galerie. Réessayez.",
  faults: {
    missing: "Ce fichier n’est plus sur votre appareil. Retirez-le, puis ajoutez-le de nouveau.",
    notKept: "Ce fichier n’a pas pu être enregistré. Libérez de l’espace, puis rajoutez-le.",
  },
  blockers: {
    unusable_one: "Retirez le fichier inutilisable.",
    unusable_other: "Retirez les {{count}} fichiers inutilisables.",
    failed_one: "Un envoi a échoué. Relancez-le ou retirez-le.",
    failed_other: "{{count}} envois ont échoué. Relancez-les ou retirez-les.",
    offline_one: "{{count}} fichier sera envoyé au retour de la connexion.",
    offline_other: "{{count}} fichiers seront envoyés au retour de la connexion.",
    pending_one: "{{count}} fichier en cours d’envoi…",
    pending_other: "{{count}} fichiers en cours d’envoi…",
  },
};
