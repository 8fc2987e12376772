import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  timeout: "Le serveur met trop de temps à répondre. Réessayez.",
  unreachable: "Le serveur est injoignable. Vérifiez votre connexion et réessayez.",
  unexpected: "Un problème est survenu. Réessayez.",
  fields: {
    required: "Ce champ est obligatoire.",
    tooShort: "Saisissez au moins {{count}} caractères.",
    tooLong: "Saisissez au plus {{count}} caractères.",
    tooFew: "Choisissez-en au moins {{count}}.",
    tooMany: "Choisissez-en au plus {{count}}.",
    tooLow: "Le minimum est {{count}}.",
    tooHigh: "Le maximum est {{count}}.",
    notAChoice: "Faites un choix dans la liste.",
    wrongType: "Cette valeur ne convient pas.",
    repeated: "Chaque choix ne peut figurer qu’une fois.",
    unstorable: "Ce texte contient un caractère impossible à enregistrer, comme NUL.",
    handleCharacters: "Utilisez seulement les lettres a–z, les chiffres et _.",
    textOrMedia: "Écrivez quelques mots, ou ajoutez une photo ou une vidéo.",
    roomSpace: "Cette pièce ne correspond pas à l’espace choisi.",
  },
  refusals: {
    // Any route
    invalid_input: "Certains champs sont à corriger.",
    invalid_json: "Le corps de la requête n’est pas du JSON valide.",
    invalid_cursor: "Ce curseur ne vient pas de cette liste.",
    bad_request: "La requête n’a pas été comprise.",
    signed_out: "Connectez-vous pour continuer.",
    not_owner: "Seul le propriétaire peut faire cela.",
    local_only: "Ce serveur est en mode local et ne répond qu’aux requêtes locales directes.",
    not_found: "Ce contenu n’est plus disponible.",
    id_taken: "Cet identifiant a déjà servi à autre chose.",
    body_too_large: "La requête est trop volumineuse.",
    rate_limited: "Vous allez un peu vite. Réessayez dans un instant.",
    internal: "Un problème est survenu de notre côté. Réessayez.",
    unavailable: "Le service est momentanément indisponible. Réessayez dans un instant.",

    // Sign-in and people
    invalid_credential: "La connexion n’a pas pu être vérifiée. Réessayez.",
    account_hidden: "Ce compte a été suspendu par la modération.",
    handle_taken: "Ce pseudo est déjà pris.",
    not_yourself: "Vous ne pouvez pas faire cela sur votre propre compte.",

    // Media
    media_not_found: "Cette photo ou vidéo ne fait pas partie de vos envois.",
    media_not_ready: "L’envoi de cette photo ou vidéo n’est pas terminé.",
    media_in_use: "Cette photo ou vidéo est déjà utilisée ailleurs.",
    media_not_photo: "Seule une photo peut être utilisée ici.",
    photo_too_large: "Cette photo est trop lourde. La limite est de 20 Mo.",
    photo_too_many_pixels: "Cette photo est trop grande. La limite est de 100 mégapixels.",
    video_too_large: "Cette vidéo est trop lourde. La limite est de 200 Mo.",
    video_too_long: "Cette vidéo est trop longue. La limite est de 60 secondes.",
    video_no_picture: "Ce fichier a du son mais pas d’image.",
    video_codec:
      "L’image ou le son de cette vidéo est dans un format inutilisable. Exportez-la en MP4 H.264.",
    media_empty: "Ce fichier est vide.",
    media_unsupported: "Ce fichier n’est pas une photo ou une vidéo utilisable.",
    media_damaged: "Ce fichier est endommagé ou incomplet.",
    upload_quota: "Vous avez trop d’envois en attente. Publiez-les ou réessayez plus tard.",
    range_outside_file: "Cette plage d’octets est en dehors du fichier.",

    // Dilemmas and polls
    too_many_updates: "Ce dilemme ne peut plus recevoir de mises à jour.",
    not_published: "Ce dilemme n’est pas encore publié.",
    status_step: "Un dilemme avance ou recule d’une étape à la fois.",
    dilemma_has_open_request: "Une demande payante est encore ouverte sur ce dilemme.",
    poll_closed: "Ce sondage est clos.",
    poll_locked: "Un sondage ne peut plus être modifié après un vote ou sa clôture.",
    option_not_found: "Cette option ne fait pas partie du sondage.",

    // Comments
    pin_not_on_photo: "Un repère doit être placé sur une photo de ce dilemme.",
    parent_not_found: "Le commentaire auquel vous répondez n’est plus disponible.",
    delivery_permanent: "Un avis livré ne peut pas être supprimé.",

    // Orders and requests
    designer_not_accepting: "Ce designer ne prend pas de demandes pour le moment.",
    dilemma_done: "Ce dilemme est terminé et n’accepte plus de demandes.",
    request_already_open: "Vous avez déjà une demande ouverte ici auprès de ce designer.",
    no_credit: "Vous n’avez pas d’avoir pour ce prix.",
    store_not_offered: "Ce serveur n’accepte pas les paiements de cette boutique.",
    store_unavailable: "La boutique est injoignable. Votre achat est conservé : réessayez bientôt.",
    purchase_invalid: "La boutique ne reconnaît pas cet achat.",
    purchase_pending: "Cet achat attend encore une approbation.",
    purchase_cancelled: "Cet achat a été annulé ou remboursé.",
    purchase_mismatch: "Cet achat concerne une autre commande ou un autre prix.",
    purchase_used: "Cet achat a déjà réglé une autre commande.",
    designer_only: "Seul le designer peut faire cela.",
    requester_only: "Seule la personne qui a fait la demande peut faire cela.",
    request_not_accepted: "Acceptez cette demande avant de livrer.",
    request_accepted: "Le designer a déjà accepté cette demande.",
    request_ended: "Cette demande est terminée.",
    not_delivered: "Un avis peut être noté une fois livré.",
    already_rated: "Vous avez déjà noté cet avis.",
    nothing_to_pay: "Rien n’est dû à une personne ayant un contact de paiement.",

    // Reputation
    credit_too_early: "Un conseil peut être crédité une fois les travaux commencés ou terminés.",
    too_many_credits: "Vous pouvez créditer jusqu’à 3 conseils par dilemme.",
    own_comment: "Vous ne pouvez pas distinguer votre propre commentaire.",

    // Moderation
    staff_only: "Seule la modération peut faire cela.",
  },
};
