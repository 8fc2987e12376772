// Ids are stored, and a tag's position is its bit in `tagMask`: add to the end of a list only.

export const STYLE_NAMES = {
  modern: "Modern",
  "mid-century": "Mid-century",
  scandinavian: "Scandinavian",
  japandi: "Japandi",
  minimalist: "Minimalist",
  industrial: "Industrial",
  bohemian: "Bohemian",
  farmhouse: "Farmhouse",
  traditional: "Traditional",
  transitional: "Transitional",
  coastal: "Coastal",
  mediterranean: "Mediterranean",
  "art-deco": "Art deco",
  rustic: "Rustic",
  eclectic: "Eclectic",
  maximalist: "Maximalist",
  cottage: "Cottage",
  "french-country": "French country",
  craftsman: "Craftsman",
  vintage: "Vintage",
} as const;

export const STORE_NAMES = {
  ikea: "IKEA",
  "west-elm": "West Elm",
  "crate-and-barrel": "Crate & Barrel",
  cb2: "CB2",
  "pottery-barn": "Pottery Barn",
  wayfair: "Wayfair",
  target: "Target",
  article: "Article",
  anthropologie: "Anthropologie",
  "zara-home": "Zara Home",
  "hm-home": "H&M Home",
  muji: "Muji",
  hay: "HAY",
  "ferm-living": "Ferm Living",
  "maisons-du-monde": "Maisons du Monde",
  "la-redoute": "La Redoute",
  habitat: "Habitat",
  "john-lewis": "John Lewis",
  rh: "RH",
  "room-and-board": "Room & Board",
  "world-market": "World Market",
  homegoods: "HomeGoods",
  etsy: "Etsy",
  "home-depot": "The Home Depot",
  lowes: "Lowe’s",
  "leroy-merlin": "Leroy Merlin",
  "farrow-and-ball": "Farrow & Ball",
  "benjamin-moore": "Benjamin Moore",
  "sherwin-williams": "Sherwin-Williams",
  "second-hand": "Second-hand",
} as const;

export const SPACES = ["interior", "exterior"] as const;
export type Space = (typeof SPACES)[number];

export const ROOMS = {
  "living-room": { name: "Living room", space: "interior" },
  kitchen: { name: "Kitchen", space: "interior" },
  "dining-room": { name: "Dining room", space: "interior" },
  bedroom: { name: "Bedroom", space: "interior" },
  bathroom: { name: "Bathroom", space: "interior" },
  "kids-room": { name: "Kids’ room", space: "interior" },
  office: { name: "Office", space: "interior" },
  hallway: { name: "Hallway", space: "interior" },
  "other-interior": { name: "Other room", space: "interior" },
  facade: { name: "Facade", space: "exterior" },
  porch: { name: "Porch", space: "exterior" },
  garden: { name: "Garden", space: "exterior" },
  patio: { name: "Patio", space: "exterior" },
  balcony: { name: "Balcony", space: "exterior" },
  "other-exterior": { name: "Other outdoor space", space: "exterior" },
} as const satisfies Record<string, { name: string; space: Space }>;

export const TIER_CURRENCY = "USD";

/** List prices in minor units. A tier's id is also its product id in the app stores. */
export const TIER_PRICES = {
  tier_1: 499,
  tier_2: 999,
  tier_3: 1999,
  tier_4: 2999,
  tier_5: 4999,
  tier_6: 9999,
} as const;

export type StyleId = keyof typeof STYLE_NAMES;
export type StoreId = keyof typeof STORE_NAMES;
export type RoomId = keyof typeof ROOMS;
export type TierId = keyof typeof TIER_PRICES;

export const STYLE_IDS = Object.keys(STYLE_NAMES) as StyleId[];
export const STORE_IDS = Object.keys(STORE_NAMES) as StoreId[];
export const ROOM_IDS = Object.keys(ROOMS) as RoomId[];
export const TIER_IDS = Object.keys(TIER_PRICES) as TierId[];

export const roomsOf = (space: Space): RoomId[] =>
  ROOM_IDS.filter((id) => ROOMS[id].space === space);

/** One bit per tag, so that the overlap of two sets is a count of bits. Holds 31 of each kind. */
export const tagMask = <Id extends string>(all: readonly Id[], chosen: readonly Id[]): number =>
  chosen.reduce((mask, id) => mask | (1 << all.indexOf(id)), 0);
