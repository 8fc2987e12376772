import { button } from "./controls";
import { expect } from "./fixtures";

export const field = (page, name) => page.getByRole("textbox", { name });
export const goToStep = (page, name) => page.getByRole("tab", { name }).click();

export const fillDetails = async (page, title = "Which sofa?") => {
  await goToStep(page, "Details");
  await field(page, "Title").fill(title);
  await page.getByRole("radio", { name: "Living room" }).click();
  await page.getByRole("checkbox", { name: "Japandi" }).click();
};

/** Presses Publish, and returns the dilemma as the server has it. */
export const publishFromReview = async (page, owner) => {
  await goToStep(page, "Review");
  await button(page, "Publish").click();
  await expect(page).toHaveURL(/\/dilemmas\//);
  return owner.get(`/dilemmas/${page.url().split("/").at(-1)}`);
};
