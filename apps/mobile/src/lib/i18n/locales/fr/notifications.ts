import type { notifications as english } from "../en/notifications";

export const notifications: typeof english = {
  empty: "Les votes, commentaires, abonnements et nouvelles de vos demandes s’afficheront ici.",
  post: "Publier un dilemme",
  markAllRead: "Tout marquer comme lu",
  unread: "Non lu",
  view: "Voir",
  quoted: "« {{excerpt}} »",
  someone: "Quelqu’un",
  vote_one: "Votre sondage compte {{count}} vote",
  vote_other: "Votre sondage compte {{count}} votes",
  comment: "{{name}} a commenté votre dilemme",
  reply: "{{name}} a répondu à votre commentaire",
  status: "{{name}} a passé un dilemme à l’étape {{stage}}",
  helpful: "{{name}} a trouvé votre conseil utile",
  credit: "{{name}} a suivi votre conseil",
  follow: "{{name}} vous suit désormais",
  level: "Vous avez atteint le niveau {{level}}",
  request_paid: "{{name}} a payé pour recevoir votre avis",
  request_accepted: "{{name}} a accepté votre demande",
  request_declined: "{{name}} a refusé votre demande, qui vous est remboursée",
  request_expired: {
    requester: "Votre demande n’a pas été acceptée à temps et vous est remboursée",
    designer: "Une demande a expiré avant que vous l’acceptiez",
  },
  request_refunded: {
    cancelled: "{{name}} a annulé sa demande",
    duplicate: "Vous avez payé une demande deux fois, le second paiement vous est rendu",
    overdue: {
      requester: "Votre designer n’a pas livré à temps, votre demande vous est remboursée",
      designer: "Vous n’avez pas livré à temps, la demande est remboursée",
    },
    unavailable: {
      requester: "Votre demande n’a pas pu aboutir et vous est remboursée",
      designer: "Une demande reçue n’a pas pu aboutir et est remboursée",
    },
    store_refund: {
      requester: "La boutique a remboursé votre demande",
      designer: "La boutique a remboursé une demande, qui ne vous rapporte donc rien",
    },
  },
  request_delivered: "{{name}} a livré son avis",
  request_message: "{{name}} vous a envoyé un message",
  request_rated: "{{name}} a noté votre avis",
  dilemma_hidden: "La modération a masqué votre dilemme. Voir les règles de la communauté",
  comment_hidden: "La modération a masqué votre commentaire. Voir les règles de la communauté",
};
