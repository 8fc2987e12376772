import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  question: "Un doute déco\u00a0?",
  answer: "Demandez.",
  pitch:
    "Publiez une photo ou un sondage. Amis, communauté et designers y épinglent leurs conseils.",
  signIn: "Se connecter",
  continue: "Continuer",
  providerFailed: "Le service de connexion n’a pas pu vous connecter. Réessayez.",
  standIn: {
    open: "Être quelqu’un d’autre",
    name: "Nom",
    hint: "Ce serveur est en mode local : chaque nom est un compte. Un nouveau nom en crée un.",
  },
  onboarding: {
    title: "Faites comme chez vous",
    intro:
      "Choisissez un pseudo, puis ce que vous aimez. Votre fil part de là, et tout reste modifiable.",
    handle: "Pseudo",
    handleHint: "De {{min}} à {{max}} caractères : a–z, chiffres et _.",
    styles: "Vos styles préférés",
    stores: "Vos enseignes préférées",
  },
};
