import { person } from "./people";

const CREATED = "2027-01-01T00:00:00.000Z";

export const photo = (id, changes = {}) => ({
  id,
  kind: "photo",
  uploadState: "ready",
  width: 1200,
  height: 900,
  durationSec: null,
  caption: "",
  url: `/media/${id}`,
  pictures: {
    thumb: `/media/${id}-t`,
    card: `/media/${id}-c`,
    large: `/media/${id}`,
    placeholder: "",
  },
  ...changes,
});

export const poll = (changes = {}) => ({
  id: "poll",
  dilemmaId: "sofa",
  question: "",
  durationDays: 1,
  closesAt: new Date(Date.now() + 86_400_000).toISOString(),
  isClosed: false,
  voteCount: 0,
  myOptionId: null,
  options: ["Linen", "Velvet"].map((label) => ({
    id: label,
    label,
    swatch: null,
    mediaId: null,
    media: null,
    voteCount: 0,
    percent: 0,
  })),
  ...changes,
});

export const dilemma = ({ owner = person("owner"), ...changes } = {}) => ({
  id: "sofa",
  ownerId: owner.id,
  owner,
  title: "Which sofa?",
  description: "",
  space: "interior",
  roomType: "living-room",
  styles: ["japandi"],
  stores: [],
  visibility: "public",
  status: "open",
  stage: "feedback",
  commentCount: 0,
  brief: { budget: "", measurements: "", mustKeep: "" },
  media: [],
  poll: null,
  updates: [],
  after: null,
  createdAt: CREATED,
  updatedAt: CREATED,
  publishedAt: CREATED,
  editedAt: null,
  ...changes,
});

export const comment = (id, { author = person("adviser"), ...changes } = {}) => ({
  id,
  dilemmaId: "sofa",
  authorId: author.id,
  author,
  parentId: null,
  body: `Advice ${id}`,
  pin: null,
  isDesignerFeedback: false,
  images: [],
  helpfulCount: 0,
  isMarkedHelpful: false,
  isCredited: false,
  hidden: false,
  createdAt: CREATED,
  ...changes,
});
