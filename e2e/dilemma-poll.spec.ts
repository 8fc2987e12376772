import { DAY_MS } from "@dfc/rules/time";
import { comment, POLL, publish, voteFor } from "@dfc/server/test/dilemmas";
import { upload } from "@dfc/server/test/media";
import { expect, test, testAlone } from "./support/fixtures";
import { untilLive } from "./support/network";
import { testPhotos } from "./support/photos";

const option = (page, name) => page.getByRole("radio", { name });

test("check 3: changing a vote moves it, and the owner sees the vote and a comment live", async ({
  world,
  open,
}) => {
  const [owner, voter] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publish(owner, { poll: POLL });
  const watching = await open(owner, `/dilemmas/${dilemma.id}`);
  await expect(watching.getByLabel("Stage 1 of 4: Open")).toBeVisible();
  await untilLive(watching, dilemma);
  const page = await open(voter, `/dilemmas/${dilemma.id}`);

  await option(page, "Linen").click();
  await expect(option(page, "Linen, 1 vote, 100%")).toBeChecked();
  await expect(option(watching, "Linen, 1 vote, 100%")).toBeVisible();
  await option(page, "Velvet").click();

  await expect(option(page, "Velvet, 1 vote, 100%")).toBeChecked();
  await expect(option(page, "Linen, 0 votes, 0%")).not.toBeChecked();
  await expect(option(watching, "Velvet, 1 vote, 100%")).toBeVisible();
  await expect(watching.getByLabel("Stage 2 of 4: Feedback")).toBeVisible();
  await comment(voter, dilemma, "Velvet hides the cat hair.");
  await expect(watching.getByText("Velvet hides the cat hair.")).toBeVisible();
});

testAlone(
  "check 4: a closed poll takes no vote and shows its final percentages",
  async ({ world, open }) => {
    const [owner, ...voters] = await Promise.all([1, 2, 3, 4].map(() => world.join()));
    const dilemma = await publish(owner, { poll: POLL });
    await Promise.all(voters.map((voter, index) => voteFor(voter, dilemma.poll, index % 2)));
    await world.advance(DAY_MS);

    const page = await open(await world.join(), `/dilemmas/${dilemma.id}`);
    await expect(page.getByText("3 votes · Final results")).toBeVisible();
    await option(page, "Linen").click({ force: true });
    await expect(option(page, "Linen, 2 votes, 67%")).toBeDisabled();
    await expect(option(page, "Velvet, 1 vote, 33%")).toBeDisabled();
  },
);

test("pictures are compared and voted on full screen, until the owner closes early", async ({
  world,
  open,
}) => {
  const [owner, voter] = await Promise.all([world.join(), world.join()]);
  const [photo] = await testPhotos(1);
  const options = [
    { label: "Linen", mediaId: (await upload(owner, photo.buffer)).id },
    { label: "Sage", swatch: "#8a9a7b" },
  ];
  const dilemma = await publish(owner, { poll: { durationDays: 3, options } });
  const page = await open(voter, `/dilemmas/${dilemma.id}`);
  await expect(page.getByText("0 votes · 3 days left")).toBeVisible();

  await page.getByRole("button", { name: "Compare" }).click();
  const compare = page.getByRole("dialog", { name: "Poll" });
  await page.route("**/vote", (route) => route.abort(), { times: 1 });
  await option(compare, "Linen").click();
  await expect(compare.getByRole("alert")).toBeVisible();
  await option(compare, "Sage").click();
  await compare.getByRole("button", { name: "Close" }).click();
  await expect(option(page, "Sage, 1 vote, 100%")).toBeChecked();

  await untilLive(page, dilemma);
  const owning = await open(owner, `/dilemmas/${dilemma.id}`);
  await owning.getByRole("button", { name: "Close early" }).click();
  await owning.getByRole("button", { name: "Close the poll" }).click();
  await expect(page.getByText("1 vote · Final results")).toBeVisible();
  await expect(option(page, "Linen")).toBeDisabled();
});
