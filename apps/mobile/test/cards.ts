import { person } from "./people";

export const card = (title, changes = {}) => ({
  id: `id-of-${title}`,
  ownerId: "id-of-owner",
  owner: person("owner"),
  title,
  roomType: "kitchen",
  styles: ["japandi"],
  stores: ["ikea"],
  visibility: "public",
  status: "open",
  commentCount: 2,
  publishedAt: "2027-01-01T00:00:00.000Z",
  cover: null,
  poll: null,
  ...changes,
});
