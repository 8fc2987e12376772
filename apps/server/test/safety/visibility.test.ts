import { beforeAll, describe, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, DILEMMA, publish } from "#test/dilemmas";
import { listen } from "#test/live";
import { download, upload } from "#test/media";
import { becomeDesigner, deliver, pay } from "#test/requests";

const community = sharedCommunity();

const MEMBERS = ["owner", "follower", "stranger", "blocker", "blocked", "designer", "moderator"];
const VIEWERS = [...MEMBERS, "signedOut"];
const UNBLOCKED = ["owner", "follower", "stranger", "designer", "moderator"];
const INVITED = ["owner", "follower", "designer"];

/** Each kind has a style of its own, by which trends and search give it away. */
const STYLES = {
  public: "japandi",
  followers: "industrial",
  draft: "coastal",
  hidden: "scandinavian",
  deleted: "minimalist",
};

const OPENED = { public: UNBLOCKED, followers: INVITED, draft: ["owner"], hidden: ["moderator"] };
const LISTED = { public: UNBLOCKED, followers: ["owner", "follower"] };
const PARTIES = ["owner", "designer"];

/** Who finds each kind of content on each surface. Whatever is not named, nobody finds. */
const EXPECTED = {
  detail: { ...OPENED, privateFeedback: PARTIES },
  comments: { ...OPENED, draft: [] },
  media: { ...OPENED, public: [...UNBLOCKED, "signedOut"], privateFeedback: PARTIES },
  forYou: LISTED,
  following: { public: ["follower"], followers: ["follower"] },
  designerFeedback: { public: UNBLOCKED },
  profile: LISTED,
  // A designer's own history names the dilemma that they were hired for.
  reputation: { ...LISTED, followers: INVITED },
  search: { public: UNBLOCKED },
  // The notice that a dilemma was hidden names it to its owner.
  notifications: { ...OPENED, draft: [], hidden: ["owner", "moderator"] },
  // Trends are totals over what is public, the same for every member.
  trends: { public: MEMBERS },
  sockets: { ...OPENED, hidden: [], privateFeedback: PARTIES },
};

const people = {};
/** Each kind's `path`, the `mark` that only it carries, and a photo's address. */
const content = {};
/** A dilemma that all can see. Its event comes last, and shows that no other is on its way. */
let lastWord = { id: "" };

// Everyone follows and takes part while all is public, so that what they were once shown is tried too.
beforeAll(async () => {
  for (const name of MEMBERS) people[name] = await community.join(name, { stores: ["ikea"] });
  people.signedOut = community.anonymous;
  const { owner, follower, blocker, blocked, designer, moderator } = people;
  await becomeDesigner(designer);
  for (const person of [follower, blocker, blocked]) await person.put(`/users/${owner.id}/follow`);

  for (const [kind, style] of Object.entries(STYLES)) {
    const [mark, photo] = [`${kind}mark`, await upload(owner)];
    const fields = { ...DILEMMA, title: mark, styles: [style], media: [{ id: photo.id }] };
    const { id } = await owner.post("/dilemmas", fields);
    const path = `/dilemmas/${id}`;
    content[kind] = { id, path, mark, style, url: photo.url.split("?")[0] };
    if (kind === "draft") continue;
    await owner.post(`${path}/publish`);
    for (const name of MEMBERS) await comment(people[name], { id }, mark);
    const request = await pay(owner, designer, { id });
    await deliver(designer, request);
    await owner.put(`/requests/${request.id}/rating`, { rating: 5 });
    await owner.put(`${path}/status`, { status: "in_progress" });
  }

  const { id } = await pay(owner, designer, content.public, { keepPrivate: true });
  const [mark, sketch] = ["privatemark", await upload(designer)];
  await deliver(designer, { id }, { body: mark, images: [{ mediaId: sketch.id }] });
  content.privateFeedback = { id, mark, path: `/requests/${id}`, url: sketch.url.split("?")[0] };

  await owner.patch(content.followers.path, { visibility: "followers" });
  await owner.delete(content.deleted.path);
  const decision = { targetType: "dilemma", targetId: content.hidden.id, action: "hide" };
  await moderator.post("/moderation/decisions", decision);
  await blocker.put(`/users/${owner.id}/block`);
  await owner.put(`/users/${blocked.id}/block`);
  lastWord = await publish(await community.join(), { styles: [STYLES.public], stores: [] });
  await community.advance(0);
});

const read = async (viewer, ...paths) =>
  JSON.stringify(await Promise.all(paths.map(viewer.try.get)));
const kindsWhere = async (isFound) => {
  const kinds = [];
  for (const [kind, item] of Object.entries(content)) if (await isFound(item)) kinds.push(kind);
  return kinds;
};
const kindsIn = async (viewer, ...paths) => {
  const text = await read(viewer, ...paths);
  return kindsWhere(({ mark }) => text.includes(mark));
};
const each = (toPath) => Object.values(content).map(toPath);

const SURFACES = {
  detail: (viewer) => kindsIn(viewer, ...each(({ path }) => path)),
  comments: (viewer) => kindsIn(viewer, ...each(({ id }) => `/dilemmas/${id}/comments`)),
  media: ({ token }) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return kindsWhere(
      async ({ url }) => (await download(community, url, { headers })).status === 200,
    );
  },
  forYou: (viewer) => kindsIn(viewer, "/feed/for-you"),
  following: (viewer) => kindsIn(viewer, "/feed/following"),
  designerFeedback: (viewer) => kindsIn(viewer, "/feed/designer-feedback"),
  profile: (viewer) => kindsIn(viewer, `/users/${people.owner.id}/dilemmas`),
  reputation: (viewer) =>
    kindsIn(
      viewer,
      ...["reputation/history", "reviews", "portfolio"].map(
        (list) => `/users/${people.designer.id}/${list}`,
      ),
    ),
  search: (viewer) =>
    kindsIn(
      viewer,
      ...each(({ mark }) => `/search/dilemmas?q=${mark}`),
      ...Object.values(STYLES).map((style) => `/search/dilemmas?style=${style}`),
      "/search/dilemmas?store=ikea",
      `/search/dilemmas?room=${DILEMMA.roomType}`,
    ),
  notifications: async (viewer) => {
    const text = JSON.stringify(
      viewer.token ? await viewer.all("/notifications") : await read(viewer, "/notifications"),
    );
    return kindsWhere(({ mark }) => text.includes(mark));
  },
  trends: async (viewer) => {
    const text = await read(viewer, "/trending");
    return kindsWhere(({ style }) => text.includes(`"${style}"`));
  },
  sockets: async (viewer, expected) => {
    const dilemmaIds = [...Object.keys(STYLES).map((kind) => content[kind].id), lastWord.id];
    const live = await listen({ ...viewer, token: viewer.token ?? "" }, dilemmaIds);
    if (!viewer.token) return live.events;
    // A draft or a deleted dilemma has no route that signals, so the signal is sent here.
    for (const dilemmaId of dilemmaIds.slice(0, -1))
      community.ctx().signals.send({ kind: "dilemma", dilemmaId, ownerId: people.owner.id });
    await community.sql("update feedback_requests set rating = null where id = $1", [
      content.privateFeedback.id,
    ]);
    await people.owner.put(`${content.privateFeedback.path}/rating`, { rating: 3 });

    const isAbout = (id) => (event) => (event.dilemmaId ?? event.requestId) === id;
    for (const kind of expected)
      await live.next(
        kind === "privateFeedback" ? "request" : "dilemma",
        isAbout(content[kind].id),
      );
    await comment(people.stranger, lastWord);
    await live.next("comment", isAbout(lastWord.id));
    return kindsWhere(({ id }) => live.events.some(isAbout(id)));
  },
};

describe.each(Object.keys(SURFACES))("%s", (surface) => {
  test.each(VIEWERS)("shows the %s just what they may see", async (name) => {
    const expected = Object.keys(content).filter((kind) => EXPECTED[surface][kind]?.includes(name));
    expect(await SURFACES[surface](people[name], expected)).toEqual(expected);
  });
});
