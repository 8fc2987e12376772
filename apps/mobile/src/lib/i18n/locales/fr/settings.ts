import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Réglages",
  you: "Vous",
  interests: "Centres d’intérêt",
  noInterests: "Choisissez les styles et enseignes qui composent votre fil",
  interestsIntro:
    "« Pour vous » affiche les dilemmes qui partagent ces styles et enseignes, les plus proches d’abord.",
  designer: "Réglages designer",
  designerOn: "Prix, délai et revenus",
  designerOff: "Faites payer vos avis",
  theme: "Thème",
  themes: { dark: "Sombre", light: "Clair", automatic: "Automatique" },
  language: "Langue",
  safety: "Sécurité",
  blocked: "Personnes bloquées",
  contact: "Contacter l’exploitant",
  noContact: "Ce serveur n’a pas publié de contact",
  contactFailed: "Aucune application de cet appareil ne peut ouvrir cette adresse.",
  account: "Compte @{{handle}}",
  deleteAccount: "Supprimer le compte",
  signOut: "Se déconnecter",
  blockedIntro: "Vous et les personnes que vous bloquez ne vous voyez plus nulle part dans l’app.",
  noneBlocked: "Vous n’avez bloqué personne. Vous pouvez bloquer quelqu’un depuis son profil.",
  unblock: "Débloquer",
  unblockPerson: "Débloquer @{{handle}}",
  unblocked: "Vous avez débloqué @{{handle}}.",
  deletion: {
    effects: "Ce qui va se passer",
    removed: {
      label: "Votre profil et vos contenus sont supprimés",
      hint: "Dilemmes, photos, commentaires, votes, réputation et brouillons de cet appareil.",
    },
    refunded: {
      label: "Les demandes en cours sont remboursées",
      hint: "Celles que vous avez envoyées et celles que vous n’avez pas encore livrées.",
    },
    kept: {
      label: "Quelques traces restent, sans votre nom",
      hint: "Les paiements, et les avis que d’autres vous ont achetés.",
    },
    owed: "Sommes qui vous sont dues",
    nothingOwed: "Vous n’avez ni revenus à percevoir ni avoir inutilisé.",
    payable: { label: "Revenus à verser", hint: "Envoyés avec le prochain versement." },
    pending: { label: "Revenus en attente", hint: "Versés pour les avis livrés seulement." },
    credit: { label: "Avoir inutilisé", hint: "Il vous est reversé." },
    contact: "Contact de versement",
    contactHint: "Où l’exploitant peut vous envoyer l’argent. Il est effacé après le versement.",
    start: "Supprimer mon compte",
    unrecorded: {
      paid: "Un paiement n’est pas encore confirmé et serait perdu. Réessayez bientôt.",
      pending: "Un achat attend encore une approbation. Réglez cela d’abord dans Demandes.",
    },
    question: "Supprimer @{{handle}} ?",
    final: "Cette action est définitive.",
    finalUnpaid:
      "Cette action est définitive. Sans contact de versement, les sommes dues ne pourront pas vous parvenir.",
    confirm: "Supprimer définitivement",
    done: "Votre compte est supprimé.",
  },
  rules: {
    title: "Règles de la communauté",
    kind: {
      title: "Parlez de la pièce, pas de la personne",
      body: "Soyez sincère et bienveillant. Insultes, menaces, haine et contenus sexuels ne sont pas tolérés.",
    },
    own: {
      title: "Publiez ce qui vous appartient",
      body: "Utilisez vos propres photos et vidéos, ou celles que vous avez le droit de partager.",
    },
    privacy: {
      title: "Protégez le domicile de chacun",
      body: "Nous retirons la position de chaque fichier. Gardez hors champ numéros de rue, courrier et visages, et ne partagez jamais l’adresse de quelqu’un.",
    },
    spam: {
      title: "Pas de spam",
      body: "Ne recommandez un produit que s’il répond à la question, et dites-le si vous y gagnez quelque chose.",
    },
    paid: {
      title: "Tenez parole",
      body: "Un designer qui accepte une demande livre son propre travail, à temps. Pas d’échange de mentions ni de notes.",
    },
    report: {
      title: "Signalez et bloquez",
      body: "Signalez ce qui enfreint ces règles et bloquez qui vous voulez. La modération masque les contenus et suspend les comptes.",
    },
  },
};
