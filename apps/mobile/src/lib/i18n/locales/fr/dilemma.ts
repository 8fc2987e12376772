import type { dilemma as english } from "../en/dilemma";

export const dilemma: typeof english = {
  title: "Dilemme",
  edited: "modifié",
  followersOnly: "Abonnés uniquement",
  draft: "Brouillon",
  draftNotice: "Ce dilemme n’est pas publié : personne d’autre ne le voit.",
  status: "Statut : {{status}}",
  stage: "Étape {{number}} sur {{total}} : {{stage}}",
  share: "Partager le lien",
  request: {
    title: "Demande payée à {{name}}",
    paid: "En attente d’acceptation",
    accepted: "Acceptée. L’avis est en préparation",
  },
  gallery: {
    photo: "Photo {{number}} sur {{total}}",
    video: "Vidéo {{number}} sur {{total}}",
    previous: "Image précédente",
    next: "Image suivante",
    show: "Afficher l’image {{number}}",
    play: "Lire la vidéo",
    playFailed: "Cette vidéo n’a pas pu être lue. Touchez pour réessayer.",
    showPins: "Afficher les repères",
  },
  beforeAfter: {
    label: "Avant et après",
    value: "{{before}} % avant, {{after}} % après",
    before: "Avant",
    after: "Après",
    start: "Au départ",
    result: "Le résultat",
  },
  brief: { title: "Contraintes", budget: "Budget", measurements: "Mesures", mustKeep: "À garder" },
  move: {
    forward: { in_progress: "Commencer les travaux", done: "Marquer comme terminé" },
    back: { open: "Revenir à « ouvert »", in_progress: "Revenir à « en cours »" },
  },
  milestone: {
    in_progress: "C’est parti",
    done: "C’est terminé",
    afterPhoto: "Ajouter une photo « après »",
    afterPhotoHint:
      "Une photo prise du même endroit que la première donne le meilleur avant-après.",
    credit: "Citez les conseils suivis",
    creditHint: "Choisissez-en {{count}} au plus. Chacun renforce la réputation de son auteur.",
    more: "Afficher plus de commentaires",
  },
  updates: {
    latest: "Dernières nouvelles",
    earlier: "Nouvelles précédentes",
    add: "Donner des nouvelles",
    body: "Qu’est-ce qui a changé ?",
    resultBody: "Comment est le résultat ?",
    media: "Photos et vidéos",
    send: "Publier",
    posted: "Nouvelles publiées.",
    alreadyPosted: "Une version précédente a été publiée. Publiez encore pour ajouter celle-ci.",
  },
  deletion: {
    title: "Supprimer ce dilemme ?",
    message: "Ses photos, son sondage et ses commentaires disparaîtront pour de bon.",
    done: "Dilemme supprimé.",
    blocked: {
      title: "Suppression impossible pour l’instant",
      message:
        "Une demande payée est en cours. Vous pourrez supprimer ce dilemme une fois la demande livrée ou close.",
      action: "Voir la demande",
    },
  },
};
