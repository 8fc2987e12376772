import { POLL, voteFor } from "@dfc/server/test/dilemmas";
import { field, fillDetails, goToStep, publishFromReview } from "./support/compose";
import { addFromLibrary, button } from "./support/controls";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, test } from "./support/fixtures";
import { loseNextReply } from "./support/network";
import { testPhotos } from "./support/photos";

test("check 2: three photos and a poll of two options are published", async ({ world, open }) => {
  const page = await open(await world.join(), "/compose");
  await addFromLibrary(page, await testPhotos(3));
  await button(page, "Next").click();
  await fillDetails(page);
  await button(page, "Next").click();
  await field(page, "Option 1").fill("Linen");
  await field(page, "Option 2").fill("Velvet");
  await button(page, "Next").click();
  await button(page, "Publish").click();

  await expect(page.getByLabel("Status: Open")).toBeVisible();
  await expect(
    page.getByRole("button", { name: /^Photo \d of 3/, includeHidden: true }),
  ).toHaveCount(3);
  await expect(page.getByRole("radio", { name: "Linen, 0 votes" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Velvet, 0 votes" })).toBeVisible();
});

test("every field reaches the server, with media in the composed order", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  await addFromLibrary(page, await testPhotos(4));
  for (const [index, caption] of ["A", "B", "C", "D"].entries()) {
    await page.getByRole("radio", { name: `Photo ${index + 1}` }).click();
    await field(page, "Caption").fill(caption);
  }
  await button(page, "Make cover").click();
  await button(page, "Move later").click();
  await page.getByRole("radio", { name: "Photo 3" }).click();
  await button(page, "Remove Photo 3").click();

  await fillDetails(page, "  Which <b>door</b>?  ");
  await field(page, "Description").fill("It faces north.");
  await page.getByRole("radio", { name: "Exterior" }).click();
  await page.getByRole("radio", { name: "Porch" }).click();
  await page.getByRole("checkbox", { name: "IKEA" }).click();
  await button(page, "Add a brief").click();
  await field(page, "Budget").fill("$300");
  await page.getByRole("radio", { name: "Followers only" }).click();

  await goToStep(page, "Poll");
  await field(page, "Question").fill("Which colour?");
  await button(page, "Add an option").click();
  await button(page, "Add an option").click();
  await expect(button(page, "Add an option")).toBeHidden();
  await button(page, "Remove Option 2").click();
  for (const [index, label] of ["As it is", "Sage", "Like this"].entries()) {
    await field(page, `Option ${index + 1}`).fill(label);
  }
  await button(page, "Add a picture to option 1").click();
  await button(page, "Photo 1").click();
  await button(page, "Option 2’s colour").click();
  await page.getByRole("radio", { name: "Sage" }).click();
  await button(page, "Done").click();
  await button(page, "Add a picture to option 3").click();
  await addFromLibrary(page, await testPhotos(1));
  await button(page, "Increase Voting time").click();

  const picture = { media: { kind: "photo" }, swatch: null };
  expect(await publishFromReview(page, owner)).toMatchObject({
    title: "Which <b>door</b>?",
    description: "It faces north.",
    space: "exterior",
    roomType: "porch",
    styles: ["japandi"],
    stores: ["ikea"],
    visibility: "followers",
    brief: { budget: "$300" },
    media: [{ caption: "A" }, { caption: "D" }, { caption: "C" }],
    poll: {
      question: "Which colour?",
      durationDays: 4,
      options: [picture, { label: "Sage", media: null, swatch: "#9aa88b" }, picture],
    },
  });
});

test("a title of four letters is refused beside its field, and nothing is lost", async ({
  world,
  open,
}) => {
  const page = await open(await world.join(), "/compose");
  await fillDetails(page, "Sofa");
  await field(page, "Description").fill("The light is cold.");
  await button(page, "Next").click();
  await expect(page.getByText("Use at least 5 characters.")).toBeVisible();
  await expect(field(page, "Title")).toBeFocused();

  await goToStep(page, "Review");
  await expect(button(page, "Publish")).toBeDisabled();
  await expect(page.getByText("Still needed: Title.")).toBeVisible();
  await button(page, "Fix").click();
  await expect(field(page, "Title")).toHaveAttribute("aria-invalid", "true");
  await expect(field(page, "Description")).toHaveValue("The light is cold.");
  await expect(page.getByRole("checkbox", { name: "Japandi" })).toBeChecked();

  await field(page, "Title").fill("Sofas");
  await expect(page.getByText(/Use at least 5|Still needed/)).toHaveCount(0);
  await button(page, "Back to review").click();
  await expect(button(page, "Publish")).toBeEnabled();
});

test("an option of 61 emoji is refused, and one of 60 is published", async ({ world, open }) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  await fillDetails(page);
  await goToStep(page, "Poll");
  await field(page, "Option 1").fill("🪑".repeat(61));
  await button(page, "Next").click();
  await expect(page.getByText("Use at most 60 characters.")).toBeVisible();
  await expect(page.getByText("This is required.")).toBeVisible();

  await field(page, "Option 1").fill("🪑".repeat(60));
  await expect(page.getByText("Use at most 60 characters.")).toBeHidden();
  await field(page, "Option 2").fill("Neither");
  const { poll } = await publishFromReview(page, owner);
  expect(poll.options[0].label).toBe("🪑".repeat(60));
});

test("a lost reply makes one dilemma, even if the draft changes before the retry", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  await loseNextReply(page, "**/publish");
  await addFromLibrary(page, await testPhotos(1));
  await fillDetails(page);
  await goToStep(page, "Review");
  const failure = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("/publish"),
  );
  await button(page, "Publish").click();
  await failure;

  await page.reload();
  await button(page, "Edit details").click();
  await field(page, "Title").fill("Which sofa, really?");
  expect((await publishFromReview(page, owner)).media).toHaveLength(1);
  const { items } = await owner.get(`/users/${owner.id}/dilemmas`);
  expect(items).toMatchObject([{ title: "Which sofa, really?", status: "open" }]);
});

test("editing keeps the votes, the closing time and the order, and shows the poll locked", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const before = await publishWithPhotos(owner, 2, { poll: POLL });
  await voteFor(await world.join(), before.poll, 1);
  const page = await open(owner, `/compose?edit=${before.id}`);
  await expect(page.getByRole("heading", { name: "Edit dilemma" })).toBeVisible();
  await button(page, "Edit media").click();
  await addFromLibrary(page, await testPhotos(1));
  await button(page, "Back to review").click();
  await button(page, "Edit details").click();
  await field(page, "Title").fill("Linen or velvet?");
  await page.reload();
  await expect(page.getByText("Your unpublished changes are restored.")).toBeVisible();
  await button(page, "Edit poll").click();
  await expect(page.getByText("This poll has votes or has closed")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await button(page, "Back to review").click();
  await button(page, "Save changes").click();

  await expect(page.getByRole("heading", { name: "Linen or velvet?" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Velvet, 1 vote" })).toBeVisible();
  const after = await owner.get(`/dilemmas/${before.id}`);
  expect(after.poll.closesAt).toBe(before.poll.closesAt);
  expect(after.media.map(({ id }) => id)).toEqual([
    ...before.media.map(({ id }) => id),
    expect.any(String),
  ]);
});
