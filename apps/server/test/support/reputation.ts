import { comment, publish } from "./dilemmas";
import { deliver, pay } from "./requests";

export const mark = (person, { id }) => person.put(`/comments/${id}/helpful`);
export const unmark = (person, { id }) => person.delete(`/comments/${id}/helpful`);
export const credit = (person, { id }) => person.put(`/comments/${id}/credit`);
export const uncredit = (person, { id }) => person.delete(`/comments/${id}/credit`);

export const moderate = (moderator, action, { id }, targetType = "comment") =>
  moderator.post("/moderation/decisions", { targetType, targetId: id, action });

export const reputationOf = (person, viewer = person) =>
  viewer.get(`/users/${person.id}/reputation`);
export const pointsOf = async (person) => (await reputationOf(person)).points;
export const historyOf = (person, viewer = person) =>
  viewer.all(`/users/${person.id}/reputation/history`);

/** A dilemma whose work has started, so that its advice can be credited. */
export const startWork = async (owner, fields = {}) => {
  const dilemma = await publish(owner, fields);
  return owner.put(`/dilemmas/${dilemma.id}/status`, { status: "in_progress" });
};

export const creditedAdvice = async (owner, adviser, fields = {}) => {
  const dilemma = await startWork(owner, fields);
  return { dilemma, advice: await credit(owner, await comment(adviser, dilemma)) };
};

export const rate = (owner, { id }, rating, review = "") =>
  owner.put(`/requests/${id}/rating`, { rating, review });

export const ratedDelivery = async (owner, designer, rating, fields = {}, terms = {}) => {
  const dilemma = await publish(owner, fields);
  return rate(owner, await deliver(designer, await pay(owner, designer, dilemma, terms)), rating);
};

export const joinMany = (community, count) =>
  Promise.all(Array.from({ length: count }, () => community.join()));
