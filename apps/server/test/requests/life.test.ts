import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@dfc/rules/time";
import { describe, expect, test } from "vitest";
import { createClock } from "#lib/clock";
import { sharedCommunity } from "#test/community";
import { comment, publish } from "#test/dilemmas";
import { hire, ledgerOf, meet, noticesOf, skipAhead } from "#test/hiring";
import { listen } from "#test/live";
import { download, upload, uploadVideo } from "#test/media";
import { deliver, pay } from "#test/requests";

const START = Date.now();
const community = sharedCommunity({}, { clock: createClock(() => START) });

const PIN = { type: "pin", x: 0.25, y: 0.5, note: "Sage here" };
const statesOf = async (designer) => (await ledgerOf(designer)).map((entry) => entry.state);

test("check 6: a purchase makes a paid request, and the designer is told", async () => {
  const { owner, designer, dilemma } = await meet(community);
  const live = await listen(designer);
  const request = await pay(owner, designer, dilemma);
  expect(request).toMatchObject({ status: "paid", amountMinor: 999, refund: null });
  expect(await live.next("request")).toMatchObject({ requestId: request.id, status: "paid" });
  expect(await designer.all("/notifications")).toMatchObject([
    { type: "request_paid", targetId: request.id },
  ]);
  expect(await designer.all("/requests?role=received")).toMatchObject([
    { id: request.id, note: "Help with colour.", earningMinor: 699, storeTransactionId: null },
  ]);
});

test("check 7: a request left for 48 hours is expired, refunded and reversed", async () => {
  const { owner, designer, path } = await hire(community);
  await community.advance(48 * HOUR_MS);
  expect(await noticesOf(owner)).toEqual(["request_expired"]);
  expect(await owner.get(path)).toMatchObject({
    status: "expired",
    refund: { state: "refunded", reason: "expired" },
  });
  expect(await statesOf(designer)).toEqual(["reversed"]);
});

test("check 8: a delivery is pinned first, and the ledger shows 70% pending", async () => {
  const { owner, designer, dilemma, request } = await hire(community);
  const photo = await upload(owner);
  await owner.patch(`/dilemmas/${dilemma.id}`, { media: [{ id: photo.id }] });
  await comment(await community.join(), dilemma);
  const images = [photo, await upload(designer)].map(({ id }) => ({
    mediaId: id,
    annotations: [PIN],
  }));
  await deliver(designer, request, { images });

  expect(await owner.all(`/dilemmas/${dilemma.id}/comments`)).toMatchObject([
    { isDesignerFeedback: true, authorId: designer.id, images },
    { isDesignerFeedback: false },
  ]);
  expect(await designer.get("/me/ledger")).toMatchObject({
    items: [{ state: "pending", grossMinor: 999, designerShareMinor: 699 }],
    totals: [{ currency: "USD", pending: 699, payable: 0, paidOut: 0 }],
  });
});

test("a request is called off when it is declined, or at the deadline that it missed", async () => {
  const [declined, ignored] = [await hire(community), await hire(community)];
  await skipAhead(community, HOUR_MS);
  const { createdAt, calledOffAt } = await declined.designer.post(`${declined.path}/decline`, {});
  expect(Date.parse(calledOffAt) - Date.parse(createdAt)).toBe(HOUR_MS);
  await skipAhead(community, 3 * DAY_MS);
  expect((await ignored.owner.get(ignored.path)).calledOffAt).toBe(ignored.request.deadline);
});

describe("a deadline holds to the second, with no job run", () => {
  test("for accepting", async () => {
    const [early, late] = [await hire(community), await hire(community)];
    await skipAhead(community, 48 * HOUR_MS - SECOND_MS);
    expect((await early.designer.post(`${early.path}/accept`)).status).toBe("accepted");
    await skipAhead(community, SECOND_MS);
    expect((await late.designer.try.post(`${late.path}/accept`)).code).toBe("request_ended");
    expect(await statesOf(late.designer)).toEqual(["reversed"]);
  });

  test("for delivering", async () => {
    const [early, late] = [await hire(community), await hire(community)];
    for (const { designer, path } of [early, late]) await designer.post(`${path}/accept`);
    const send = ({ designer, path }) => designer.try.post(`${path}/deliver`, { body: "Sage." });
    await skipAhead(community, 3 * DAY_MS - SECOND_MS);
    expect((await send(early)).body.status).toBe("delivered");
    await skipAhead(community, SECOND_MS);
    expect((await send(late)).code).toBe("request_ended");
    expect((await late.owner.get(late.path)).refund.reason).toBe("overdue");
    expect((await late.owner.get(`/users/${late.designer.id}/reputation/history`)).items).toEqual([
      expect.objectContaining({ kind: "missed", points: -20 }),
    ]);
  });

  test("for a hired designer's sight of a followers-only dilemma", async () => {
    const { owner, designer, dilemma } = await hire(community, { visibility: "followers" });
    const path = `/dilemmas/${dilemma.id}`;
    await owner.patch(path, { media: [{ id: (await upload(owner)).id }] });
    await skipAhead(community, 48 * HOUR_MS - SECOND_MS);
    const [{ url }] = (await designer.get(path)).media;
    expect((await download(community, url)).status).toBe(200);
    await skipAhead(community, SECOND_MS);
    expect((await download(community, url)).status).toBe(404);
    expect((await designer.try.get(path)).status).toBe(404);
  });

  test("for an earning to become payable", async () => {
    const { designer, request } = await hire(community);
    await deliver(designer, request);
    await skipAhead(community, 14 * DAY_MS - SECOND_MS);
    expect(await statesOf(designer)).toEqual(["pending"]);
    await skipAhead(community, SECOND_MS);
    expect(await statesOf(designer)).toEqual(["payable"]);
  });
});

const hide = async (targetType, { id }) =>
  (await community.join("moderator")).post("/moderation/decisions", {
    targetType,
    targetId: id,
    action: "hide",
  });

test.each([
  ["a decline", "declined", "declined", (h) => h.designer.post(`${h.path}/decline`)],
  ["a cancellation", "refunded", "cancelled", (h) => h.owner.post(`${h.path}/cancel`)],
  [
    "the owner's block",
    "refunded",
    "unavailable",
    (h) => h.owner.put(`/users/${h.designer.id}/block`),
  ],
  [
    "the designer's block",
    "refunded",
    "unavailable",
    (h) => h.designer.put(`/users/${h.owner.id}/block`),
  ],
  ["the owner leaving", "refunded", "unavailable", (h) => h.owner.delete("/me")],
  ["the designer leaving", "refunded", "unavailable", (h) => h.designer.delete("/me")],
  ["hiding the dilemma", "refunded", "unavailable", (h) => hide("dilemma", h.dilemma)],
  ["hiding the owner", "refunded", "unavailable", (h) => hide("user", h.owner)],
  ["hiding the designer", "refunded", "unavailable", (h) => hide("user", h.designer)],
])("%s refunds an open request at once", async (_cause, status, reason, act) => {
  const hired = await hire(community);
  await act(hired);
  const rows = await community.sql(
    `select status, refund_reason as reason, refund_state as refund, state from feedback_requests
     join ledger_entries on request_id = feedback_requests.id where request_id = $1`,
    [hired.request.id],
  );
  expect(rows).toEqual([{ status, reason, refund: "refunded", state: "reversed" }]);
});

test("a wrong role or state is refused clearly, and a repeated step is not", async () => {
  const { owner, designer, dilemma, path } = await hire(community);
  const tryTo = async (person, step, body = "Sage.") =>
    (await person.try.post(`${path}/${step}`, { body })).code;
  const rate = async (person) => (await person.try.put(`${path}/rating`, { rating: 5 })).code;

  for (const step of ["accept", "decline", "deliver"])
    expect(await tryTo(owner, step)).toBe("designer_only");
  expect(await tryTo(designer, "cancel")).toBe("requester_only");
  expect(await tryTo(designer, "deliver")).toBe("request_not_accepted");
  expect(await rate(owner)).toBe("not_delivered");

  for (const _ of [1, 2]) expect(await tryTo(designer, "accept")).toBeUndefined();
  expect(await tryTo(designer, "decline")).toBe("request_accepted");
  expect(await tryTo(owner, "cancel")).toBe("request_accepted");
  expect((await owner.try.delete(`/dilemmas/${dilemma.id}`)).code).toBe("dilemma_has_open_request");

  for (const _ of [1, 2]) expect(await tryTo(designer, "deliver")).toBeUndefined();
  expect(await tryTo(designer, "deliver", "Other words.")).toBe("request_ended");
  expect(await tryTo(owner, "messages")).toBe("request_ended");
  expect(await rate(designer)).toBe("requester_only");
  expect([await rate(owner), await rate(owner)]).toEqual([undefined, "already_rated"]);

  expect(await noticesOf(owner)).toEqual(["request_accepted", "request_delivered"]);
  const [pinned, ...others] = await owner.all(`/dilemmas/${dilemma.id}/comments`);
  expect(others).toEqual([]);
  expect((await designer.try.delete(`/comments/${pinned.id}`)).code).toBe("delivery_permanent");
});

test("a delivery past a limit names its field, and leaves the request and uploads usable", async () => {
  const { owner, designer, dilemma, path } = await hire(community);
  await designer.post(`${path}/accept`);
  const image = { mediaId: (await upload(designer)).id, annotations: Array(100).fill(PIN) };
  const faults = [
    ["body", { body: "x".repeat(5001) }],
    ["images", { images: Array(7).fill(image) }],
    ["images.0.annotations", { images: [{ ...image, annotations: Array(101).fill(PIN) }] }],
    ["images.0.annotations.0.x", { images: [{ ...image, annotations: [{ ...PIN, x: 1.01 }] }] }],
    ["images.1.mediaId", { images: [image, { mediaId: (await upload(owner)).id }] }],
    ["images.1.mediaId", { images: [image, { mediaId: (await uploadVideo(designer)).id }] }],
  ];
  for (const [field, fault] of faults) {
    const reply = await designer.try.post(`${path}/deliver`, { body: "Sage.", ...fault });
    expect([reply.status, Object.keys(reply.fields)]).toEqual([400, [field]]);
  }
  expect(await owner.all(`/dilemmas/${dilemma.id}/comments`)).toEqual([]);

  const largest = { body: "x".repeat(5000), images: Array(6).fill(image) };
  expect((await designer.post(`${path}/deliver`, largest)).feedback).toMatchObject(largest);
});

test("a message sent twice arrives once, and marking the dilemma done ends nothing", async () => {
  const { owner, designer, dilemma, request, path } = await hire(community);
  for (const status of ["in_progress", "done"])
    await owner.put(`/dilemmas/${dilemma.id}/status`, { status });
  const message = { id: randomUUID(), body: "Which wall?" };
  for (const _ of [1, 2]) await designer.post(`${path}/messages`, message);
  expect(await owner.all(`${path}/messages`)).toMatchObject([message]);
  expect(await noticesOf(owner)).toEqual(["request_message"]);
  expect((await deliver(designer, request)).status).toBe("delivered");
});

test("requests are listed by what is due next, and ended ones last", async () => {
  const { owner, designer } = await meet(community, {}, { turnaroundDays: 1 });
  const ask = async () => (await pay(owner, designer, await publish(owner))).id;
  const [ended, waiting, accepted] = [await ask(), await ask(), await ask()];
  await designer.post(`/requests/${ended}/decline`);
  await designer.post(`/requests/${accepted}/accept`);
  expect((await designer.all("/requests")).map(({ id }) => id)).toEqual([accepted, waiting, ended]);
  expect(await designer.all("/requests?role=sent")).toEqual([]);
});
