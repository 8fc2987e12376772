import type { home as english } from "../en/home";

export const home: typeof english = {
  views: {
    label: "Vues de l’accueil",
    forYou: "Pour vous",
    following: "Suivis",
    trending: "Tendances",
    requests: "Demandes",
  },
  post: "Publier",
  drafts: "Brouillons",
  postFirst: "Publier un dilemme",
  forYouEmpty: "Rien ne correspond encore à vos styles et enseignes.",
  editInterests: "Modifier mes centres d’intérêt",
  followingEmpty: "Suivez des personnes pour voir leurs dilemmes ici.",
  findPeople: "Trouver des personnes à suivre",
  trends: {
    styles: "Styles de la semaine",
    stores: "Enseignes de la semaine",
    empty: "Aucune tendance pour l’instant. Elles sont recalculées chaque heure.",
    score_one: "{{count}} contribution",
    score_other: "{{count}} contributions",
    follow: "Suivre",
    following: "Suivi",
    followName: "Suivre {{name}}",
    unfollowName: "Ne plus suivre {{name}}",
    swap: "Remplacer lequel par {{name}} ?",
  },
  card: {
    votes_one: "{{count}} vote",
    votes_other: "{{count}} votes",
    comments_one: "{{count}} commentaire",
    comments_other: "{{count}} commentaires",
    pollOpen: "Sondage",
    video: "Vidéo",
    followersOnly: "Abonnés",
  },
};
