export const DILEMMA = {
  title: "Which sofa suits this room?",
  description: "The light is cold until noon.",
  space: "interior",
  roomType: "living-room",
  styles: ["japandi"],
  stores: ["ikea"],
  visibility: "public",
};

export const POLL = { durationDays: 1, options: [{ label: "Linen" }, { label: "Velvet" }] };

export const publish = async (owner, fields = {}) => {
  const draft = await owner.post("/dilemmas", { ...DILEMMA, ...fields });
  return owner.post(`/dilemmas/${draft.id}/publish`);
};

export const voteFor = (person, poll, index) =>
  person.put(`/polls/${poll.id}/vote`, { optionId: poll.options[index].id });

export const comment = (person, dilemma, body = "Try a larger rug.", more = {}) =>
  person.post(`/dilemmas/${dilemma.id}/comments`, { body, ...more });
