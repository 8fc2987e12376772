import { advanceClock } from "#domains/system/installation";
import { publish } from "./dilemmas";
import { becomeDesigner, pay } from "./requests";

/** A homeowner with a dilemma, and a designer who takes requests. */
export const meet = async (community, fields = {}, terms = {}) => {
  const owner = await community.join();
  const designer = await becomeDesigner(await community.join(), terms);
  return { owner, designer, dilemma: await publish(owner, fields) };
};

/** The same, with a request that is paid for. */
export const hire = async (community, fields = {}, asking = {}) => {
  const { owner, designer, dilemma } = await meet(community, fields);
  const request = await pay(owner, designer, dilemma, asking);
  return { owner, designer, dilemma, request, path: `/requests/${request.id}` };
};

export const ledgerOf = (person) => person.all("/me/ledger");

export const noticesOf = async (person) =>
  (await person.all("/notifications")).map((notice) => notice.type).sort();

/** Moves the clock and runs no job. */
export const skipAhead = (community, ms) => advanceClock(community.ctx(), ms);
