import type { designers as english } from "../en/designers";

export const designers: typeof english = {
  follow: "Suivre",
  following: "Suivi",
  within_one: "sous {{count}} jour",
  within_other: "sous {{count}} jours",
  notAccepting: "Indisponible",
  views: { label: "Les designers ou leurs avis", directory: "Annuaire", stream: "Avis" },
  noResults: "Pas encore de réalisation",
  rising: "Nouveaux talents",
  ranked: {
    forYou: "Les meilleurs pour vos styles",
    forStyle: "Les meilleurs en {{style}}",
    overall: "Les meilleurs",
  },
  filters: {
    title: "Filtres",
    style: "Style",
    price: "Prix",
    turnaround: "Délai",
    accepting: "Disponible",
    any: "Peu importe",
    upTo: "Jusqu’à {{price}}",
    days_one: "Sous {{count}} jour",
    days_other: "Sous {{count}} jours",
    clear: "Effacer les filtres",
  },
  empty: {
    directory: "Personne ne propose encore d’avis payant. Pourquoi pas vous ?",
    become: "Devenir designer",
    filtered: "Aucun designer ne correspond à ces filtres.",
    stream: "Pas encore d’avis public de designer dans vos styles et vos enseignes.",
    interests: "Modifier mes centres d’intérêt",
  },
};
