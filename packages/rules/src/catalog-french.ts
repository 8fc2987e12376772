import type { RoomId, StyleId } from "./catalog";

// The app shows these, and search finds a dilemma by them.

export const FRENCH_STYLE_NAMES: Record<StyleId, string> = {
  modern: "Moderne",
  "mid-century": "Années 50",
  scandinavian: "Scandinave",
  japandi: "Japandi",
  minimalist: "Minimaliste",
  industrial: "Industriel",
  bohemian: "Bohème",
  farmhouse: "Maison de ferme",
  traditional: "Classique",
  transitional: "Classique revisité",
  coastal: "Bord de mer",
  mediterranean: "Méditerranéen",
  "art-deco": "Art déco",
  rustic: "Rustique",
  eclectic: "Éclectique",
  maximalist: "Maximaliste",
  cottage: "Cottage",
  "french-country": "Campagne chic",
  craftsman: "Arts & Crafts",
  vintage: "Vintage",
};

export const FRENCH_ROOM_NAMES: Record<RoomId, string> = {
  "living-room": "Salon",
  kitchen: "Cuisine",
  "dining-room": "Salle à manger",
  bedroom: "Chambre",
  bathroom: "Salle de bain",
  "kids-room": "Chambre d’enfant",
  office: "Bureau",
  hallway: "Entrée",
  "other-interior": "Autre pièce",
  facade: "Façade",
  porch: "Porche",
  garden: "Jardin",
  patio: "Terrasse",
  balcony: "Balcon",
  "other-exterior": "Autre extérieur",
};
