import type { billing as english } from "../en/billing";

export const billing: typeof english = {
  price: "Prix",
  pay: "Payer {{price}}",
  useCredit: "Payer avec mon avoir",
  sent: "Votre demande est envoyée.",
  returned: "La demande n’a pas pu aboutir. Ouvrez-la pour voir votre remboursement.",
  offline: "Vous êtes hors ligne. Reconnectez-vous pour payer ; votre texte est conservé.",
  noStore:
    "Aucune boutique d’applications n’est disponible ici. Payez depuis l’app iPhone ou Android.",
  storeNotOffered:
    "Cette communauté n’accepte pas encore les paiements de la boutique de ce téléphone.",
  appleInBrief: "Sur l’App Store, nous remboursons par un avoir pour une autre demande.",
  storeAway: "La boutique ne peut pas vendre cet article pour l’instant. Rien n’a été débité.",
  appleRefund: "Demander un remboursement à Apple",
  results: {
    cancelled: "Achat annulé. Rien n’a été débité.",
    failed: "L’achat n’a pas abouti. Votre texte est conservé : vous pouvez réessayer.",
    price_changed: "Le prix de ce designer vient de changer. Rien n’a été débité.",
  },
  terms: {
    credit:
      "Une demande précédente vous a laissé un avoir à ce prix. Il sert en premier : vous ne payez rien.",
    what: "Des conseils écrits, avec jusqu’à 6 photos annotées par le designer.",
    when_one: "Le designer a {{hours}} heures pour accepter, puis {{count}} jour pour livrer.",
    when_other: "Le designer a {{hours}} heures pour accepter, puis {{count}} jours pour livrer.",
    refund:
      "Remboursement intégral en cas de refus ou de retard, ou si vous annulez avant l’acceptation.",
    appleRefund:
      "En cas de refus ou de retard, ou si vous annulez avant l’acceptation, vous recevez un avoir sans date limite pour une autre demande à ce prix. Seul Apple peut rendre l’argent lui-même.",
  },
  checkout: {
    pending: {
      title: "En attente d’approbation",
      message:
        "Votre demande partira chez @{{handle}} dès que l’achat sera approuvé. Vous pouvez fermer l’app et revenir plus tard.",
    },
    paid: {
      title: "Payée, pas encore envoyée",
      message:
        "Votre paiement est en sécurité. La demande partira d’elle-même chez @{{handle}} dès que le serveur pourra le confirmer. Ne payez pas à nouveau.",
    },
    refused: {
      title: "Achat non confirmé",
      message:
        "La boutique n’a pas confirmé cet achat : @{{handle}} n’a reçu aucune demande. En cas de débit, demandez un remboursement à la boutique.",
    },
  },
  stopWaiting: {
    action: "Ne plus attendre",
    title: "Ne plus attendre ?",
    message:
      "À faire si l’achat a été refusé. S’il est approuvé plus tard, la demande partira quand même.",
  },
  sandbox: {
    label: "Boutique de test",
    hint: "Le mode local ne débite rien. Choisissez la réponse de la boutique.",
    approve: "Approuver (test)",
    answers: { purchased: "Accord", pending: "Attente", cancelled: "Annulation", failed: "Échec" },
  },
  settings: {
    title: "Réglages designer",
    mode: "Mode designer",
    modeOff:
      "Choisissez vos conditions ci-dessous, puis activez-le pour proposer vos avis à {{price}}, sous {{days}}.",
    modeOn: "Votre profil affiche votre badge et votre prix.",
    accepting: "Accepter les demandes",
    acceptingHint: "Une pause ne change rien aux demandes en cours.",
    turnaround: "Délai",
    turnaroundHint: "Dès l’acceptation.",
    price: "Prix d’une demande",
    takeHome: "Gain : {{amount}}",
    share: "Vous gagnez {{share}} % du prix.",
    shareAfterFee:
      "Vous gagnez {{share}} % de ce qui reste après la commission de {{fee}} % de la boutique. Les prix locaux et les taxes font un peu varier ce montant.",
    contact: "Contact pour les versements",
    contactHint: "Un e-mail ou un numéro pour organiser vos versements. Seule l’équipe le voit.",
    contactSaved: "Contact enregistré.",
  },
  ledger: {
    title: "Gains",
    empty: "Rien pour l’instant.",
    rule: "Un gain devient versable {{days}} jours après la livraison.",
    needsContact: "Ajoutez un contact ci-dessus pour recevoir vos versements.",
    states: { pending: "En attente", payable: "À verser", paid_out: "Versé", reversed: "Annulé" },
    afterDelivery: "Acquis à la livraison",
    payableOn: "Versable le {{date}}",
    share: "Votre part de {{gross}}",
    refunded: "La demande a été remboursée",
    clawback: "Remboursée après le versement",
    test: "Achat de test, jamais versé",
  },
};
