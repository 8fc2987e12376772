import type { search as english } from "../en/search";

export const search: typeof english = {
  label: "Rechercher",
  kinds: "Que chercher",
  dilemmas: "Dilemmes",
  people: "Personnes",
  dilemmasHint: "Canapé, peinture, petite cuisine…",
  peopleHint: "@pseudo",
  clear: "Effacer la recherche",
  style: "Style",
  store: "Enseigne",
  room: "Pièce",
  noDilemmas: "Aucun dilemme ne correspond. Essayez avec moins de mots ou de filtres.",
  noneYet: "Personne n’a encore publié de dilemme public.",
  suggested: "Ont publié récemment",
  typeHandle: "Saisissez un pseudo pour trouver quelqu’un.",
  noPeople: "Personne ne porte ce pseudo.",
  browseDesigners: "Parcourir les designers",
};
