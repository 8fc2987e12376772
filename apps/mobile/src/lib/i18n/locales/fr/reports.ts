import type { reports as english } from "../en/reports";

export const reports: typeof english = {
  report: "Signaler",
  titles: {
    dilemma: "Signaler ce dilemme",
    comment: "Signaler ce commentaire",
    user: "Signaler cette personne",
  },
  reasons: {
    spam: "Spam",
    abuse: "Abus",
    other: "Autre chose",
  },
  hints: {
    spam: "Publicité, arnaque ou messages répétés",
    abuse: "Harcèlement, haine ou informations privées",
    other: "Une autre infraction aux règles de la communauté",
  },
  sent: "Merci. Un modérateur va l’examiner.",
};
