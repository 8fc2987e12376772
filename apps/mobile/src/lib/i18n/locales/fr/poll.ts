import type { poll as english } from "../en/poll";

export const poll: typeof english = {
  title: "Sondage",
  votes_one: "{{count}} vote",
  votes_other: "{{count}} votes",
  percent: "{{percent}} %",
  option: "{{label}}, {{votes}}, {{percent}}",
  timeLeft: "encore {{span}}",
  final: "Résultats définitifs",
  hint: "Touchez une option pour voter.",
  changeHint: "Vous pouvez changer votre vote jusqu’à la clôture.",
  offline: "Vous êtes hors ligne. Reconnectez-vous pour voter.",
  noPicture: "Sans image",
  compare: "Comparer",
  close: {
    action: "Clore maintenant",
    title: "Clore ce sondage ?",
    message: "Le vote prend fin et les résultats deviennent définitifs.",
    stillOpen: "Le sondage reçoit encore des votes. Le clore rend les résultats définitifs.",
    done: "Le sondage est clos.",
    confirm: "Clore le sondage",
  },
};
