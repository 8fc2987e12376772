import { comment, publish, voteFor } from "@dfc/server/test/dilemmas";
import { upload } from "@dfc/server/test/media";
import { becomeDesigner, deliver, pay } from "@dfc/server/test/requests";
import { publishWithPhotos } from "./dilemmas";
import { testPhotos } from "./photos";

const INTERESTS = { bio: "Doing up a flat.", styles: ["japandi"], stores: ["ikea"] };
const ANNOTATIONS = [
  { type: "pin", x: 0.3, y: 0.4, note: "Paint this wall.", swatch: "#8a9a7b", store: "ikea" },
  { type: "arrow", from: { x: 0.6, y: 0.2 }, to: { x: 0.8, y: 0.6 } },
];

/** A few people who have used everything, so that no screen is empty. */
export const liveIn = async (world) => {
  const [owner, designer, blocked] = await Promise.all(
    [1, 2, 3].map(() => world.join(undefined, INTERESTS)),
  );
  await becomeDesigner(designer);
  await owner.put(`/users/${blocked.id}/block`);
  await owner.put(`/users/${designer.id}/follow`);
  await designer.put(`/users/${owner.id}/follow`);
  const [first, second, after] = await Promise.all(
    (await testPhotos(3)).map(({ buffer }) => upload(owner, buffer)),
  );

  const options = [
    { label: "Sage", swatch: "#8a9a7b", mediaId: first.id },
    { label: "Blush", mediaId: second.id },
  ];
  const dilemma = await publishWithPhotos(owner, 2, { poll: { durationDays: 3, options } });
  await voteFor(designer, dilemma.poll, 0);
  const pin = { mediaId: dilemma.media[0].id, x: 0.2, y: 0.3 };
  const advice = await comment(designer, dilemma, "A lamp here.", { pin });
  await comment(owner, dilemma, "Good idea.", { parentId: advice.id });
  await owner.put(`/comments/${advice.id}/helpful`);
  const accepted = await pay(owner, designer, dilemma);
  await designer.post(`/requests/${accepted.id}/accept`);
  await owner.post(`/requests/${accepted.id}/messages`, { body: "The wall faces north." });

  const done = await publishWithPhotos(owner);
  const used = await comment(designer, done);
  const delivered = await deliver(designer, await pay(owner, designer, done), {
    images: [{ mediaId: done.media[0].id, annotations: ANNOTATIONS }],
  });
  for (const status of ["in_progress", "done"]) {
    await owner.put(`/dilemmas/${done.id}/status`, { status });
  }
  const result = { body: "Finished.", media: [{ id: after.id }], isResult: true };
  await owner.post(`/dilemmas/${done.id}/updates`, result);
  await owner.put(`/comments/${used.id}/credit`);

  const paid = await pay(owner, designer, await publish(owner));
  const unasked = await publish(owner);
  return { owner, designer, dilemma, done, unasked, paid, accepted, delivered };
};
