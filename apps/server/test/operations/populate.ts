import { comment, POLL, publish, voteFor } from "#test/dilemmas";
import { upload } from "#test/media";
import { becomeDesigner, deliver, order, pay } from "#test/requests";

export const DELIVERED_PIN = { type: "pin", x: 0.25, y: 0.5, note: "Lower this lamp." };

/** A little of everything that the product stores, made through the API. */
export const populate = async (join, [ownerName, designerName, neighbourName] = []) => {
  const owner = await join(ownerName);
  const designer = await becomeDesigner(await join(designerName), {
    payoutContact: "designer@demo.example",
  });
  const neighbour = await join(neighbourName);
  await neighbour.put(`/users/${owner.id}/follow`);

  const photo = await upload(owner);
  const media = [{ id: photo.id, caption: "Le séjour 🛋" }];
  const dilemma = await publish(owner, { media, poll: POLL });
  await voteFor(neighbour, dilemma.poll, 1);
  const advice = await comment(neighbour, dilemma);
  await owner.put(`/comments/${advice.id}/helpful`);
  await neighbour.post("/reports", { targetType: "user", targetId: designer.id, reason: "other" });

  const delivered = await pay(owner, designer, dilemma);
  await owner.post(`/requests/${delivered.id}/messages`, { body: "The window faces north." });
  await deliver(designer, delivered, {
    images: [{ mediaId: photo.id, annotations: [DELIVERED_PIN] }],
  });
  await owner.put(`/requests/${delivered.id}/rating`, { rating: 5, review: "Just right." });

  const unpaid = await order(owner, designer, dilemma);
  return { owner, designer, neighbour, photo, dilemma, advice, delivered, unpaid };
};
