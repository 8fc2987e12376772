export const becomeDesigner = async (person, terms = {}) => {
  await person.put("/me/designer", {
    isDesigner: true,
    priceTierId: "tier_2",
    turnaroundDays: 3,
    accepting: true,
    ...terms,
  });
  return person;
};

export const order = (owner, designer, dilemma, more = {}) =>
  owner.post("/orders", {
    dilemmaId: dilemma.id,
    designerId: designer.id,
    note: "Help with colour.",
    ...more,
  });

export const confirm = (owner, { id }, storeTransactionId = `sandbox-${id}`) =>
  owner.post(`/orders/${id}/confirm`, { store: "sandbox", storeTransactionId });

/** Orders and pays, and returns the request. */
export const pay = async (owner, designer, dilemma, more = {}) =>
  confirm(owner, await order(owner, designer, dilemma, more));

export const deliver = async (designer, { id }, delivery = {}) => {
  await designer.post(`/requests/${id}/accept`);
  return designer.post(`/requests/${id}/deliver`, { body: "Paint the alcoves sage.", ...delivery });
};
