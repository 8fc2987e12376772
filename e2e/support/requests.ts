import { becomeDesigner } from "@dfc/server/test/requests";
import { button } from "./controls";
import { publishWithPhotos } from "./dilemmas";

export const NOTE = "Which wall colour would warm the room?";

/** A homeowner with a dilemma, and a designer who charges $9.99. */
export const twoPeople = async (world) => {
  const [owner, designer] = await Promise.all([world.join(), world.join().then(becomeDesigner)]);
  return { owner, designer, dilemma: await publishWithPhotos(owner) };
};

export const noteField = (page) => page.getByRole("textbox", { name: "Note to the designer" });

export const payButton = (page) => button(page, "Pay $9.99");

/** Opens Request feedback, with the note written. */
export const openForm = async (open, { owner, designer, dilemma }) => {
  const page = await open(owner, `/requests/new?designerId=${designer.id}&dilemmaId=${dilemma.id}`);
  await noteField(page).fill(NOTE);
  return page;
};

export const sandboxWill = (page, answer) =>
  page.getByRole("radio", { name: answer, exact: true }).click();

export const status = (page, text) =>
  page.getByLabel(`Status: ${text}`, { exact: true }).filter({ visible: true });

export const requestsOf = async (person) => (await person.get("/requests")).items;
