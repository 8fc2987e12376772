import { PAGE_SIZE } from "@dfc/rules/limits";
import { comment, POLL, publish } from "@dfc/server/test/dilemmas";
import { becomeDesigner, deliver, pay } from "@dfc/server/test/requests";
import { button, spotOf } from "./support/controls";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, test } from "./support/fixtures";
import { loseNextReply, untilLive } from "./support/network";

const composer = (page) => page.getByRole("textbox", { name: "Comment" });
const commentBy = (page, { handle }) =>
  page.getByRole("article", { name: `Comment by @${handle}` });
const commentsOf = async (person, { id }) => (await person.get(`/dilemmas/${id}/comments`)).items;

const send = async (page, text) => {
  await composer(page).fill(text);
  await button(page, "Send").click();
};

// A virtualised list keeps its rows in any order, so only their places tell.
const isAbove = async (upper, lower) =>
  (await upper.boundingBox()).y < (await lower.boundingBox()).y;

test("a pin stays on its spot under zoom and at another size, and leads to its comment", async ({
  world,
  open,
}) => {
  const [owner, adviser] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publishWithPhotos(owner, 2);
  const spot = { x: expect.closeTo(0.25, 1), y: expect.closeTo(0.7, 1) };
  const pinIn = (scope) => button(scope, `Pin by @${adviser.handle}`);

  const page = await open(adviser, `/dilemmas/${dilemma.id}`);
  await button(page, "Pin a spot on a photo").click();
  await button(page, "Next picture").click();
  const picture = page.getByTestId("zoom-picture");
  await expect(picture).toHaveCSS("width", "390px");
  const unzoomed = await picture.boundingBox();
  await page.mouse.move(unzoomed.x + 390 * 0.25, unzoomed.y + 292 * 0.7);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(780, -1);
  await picture.click({ position: { x: 780 * 0.25, y: 585 * 0.7 } });
  await button(page, "Use this spot").click();
  await send(page, "A floor lamp here.");

  await button(page, "Show on photo 2").click();
  const viewer = page.getByRole("dialog", { name: "Photo 2 of 2" });
  await expect(viewer.getByText("A floor lamp here.")).toBeVisible();
  await pinIn(viewer).hover();
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(780, -1);
  await expect.poll(() => spotOf(pinIn(viewer), picture)).toEqual(spot);
  await expect.poll(async () => (await pinIn(viewer).boundingBox()).width).toBeCloseTo(44, 0);

  const wide = await open(owner, `/dilemmas/${dilemma.id}`, {
    viewport: { width: 1280, height: 800 },
  });
  await button(wide, "Show picture 2").click();
  await pinIn(wide).click();
  await expect(commentBy(wide, adviser)).toHaveAttribute("aria-current", "true");
  await expect.poll(() => spotOf(pinIn(wide), button(wide, "Photo 2 of 2"))).toEqual(spot);
});

test("a reply joins its thread, markup stays text, and a deletion reaches everyone", async ({
  world,
  open,
}) => {
  const [owner, first, second] = await Promise.all([world.join(), world.join(), world.join()]);
  const dilemma = await publish(owner);
  const markup = "<b>Bold</b> **rug** {{count}} $t(common.back)";
  const parent = await comment(first, dilemma, markup);
  await comment(second, dilemma, "Paint the door.");
  const page = await open(owner, `/dilemmas/${dilemma.id}`);
  await expect(page.getByText(markup)).toBeVisible();

  await button(commentBy(page, first), "Reply").click();
  await expect(page.getByText(`Replying to @${first.handle}`)).toBeVisible();
  await send(page, "How large?");
  await expect(commentBy(page, owner)).toContainText("How large?");
  await expect.poll(() => isAbove(commentBy(page, owner), commentBy(page, second))).toBe(true);
  expect((await commentsOf(owner, dilemma))[1]).toMatchObject({ parentId: parent.id });

  await untilLive(page, dilemma);
  const theirs = await open(second, `/dilemmas/${dilemma.id}`);
  await button(commentBy(theirs, second), "Comment actions").click();
  await button(theirs, "Delete").click();
  await button(theirs.getByRole("dialog", { name: "Delete this" }), "Delete").click();
  await expect(theirs.getByText("Paint the door.")).toBeHidden();
  await expect(page.getByText("Paint the door.")).toBeHidden();
});

test("a comment whose reply is lost is kept, and sending it again makes one", async ({
  world,
  open,
}) => {
  const [owner, adviser] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publish(owner);
  const page = await open(adviser, `/dilemmas/${dilemma.id}`);
  await loseNextReply(page, "**/comments");

  await send(page, "Move the sofa off the wall.");
  await expect(page.getByRole("alert").last()).toBeVisible();
  await page.reload();
  await expect(composer(page)).toHaveValue("Move the sofa off the wall.");
  await button(page, "Send").click();

  await expect(composer(page)).toHaveValue("");
  await expect(commentBy(page, adviser)).toHaveCount(1);
  expect(await commentsOf(owner, dilemma)).toHaveLength(1);
});

test("in a long thread, a new comment and a linked one show at once, and the rest page in", async ({
  world,
  open,
}) => {
  const [owner, talker, reader] = await Promise.all([world.join(), world.join(), world.join()]);
  const dilemma = await publishWithPhotos(owner);
  const ideas = [];
  while (ideas.length < 3 * PAGE_SIZE)
    ideas.push(await comment(talker, dilemma, `Idea ${ideas.length + 1}.`));

  const page = await open(reader, `/dilemmas/${dilemma.id}`);
  await expect(page.getByText("Idea 1.")).toBeAttached();
  await send(page, "Late, but here.");
  await expect(commentBy(page, reader)).toBeInViewport();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("Idea 60.")).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await page.getByRole("article").count()).toBeLessThan(2 * PAGE_SIZE);

  const reply = await comment(reader, dilemma, "Seconded.", { parentId: ideas[49].id });
  const linked = await open(owner, `/dilemmas/${dilemma.id}?comment=${reply.id}`);
  await expect(linked.getByText("Seconded.")).toBeInViewport();
  await expect(linked.getByText("Idea 50.")).toBeInViewport();
});

test("offline, the dilemma stays on screen while voting and commenting wait", async ({
  world,
  open,
}) => {
  const [owner, reader] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publish(owner, { poll: POLL });
  const page = await open(reader, `/dilemmas/${dilemma.id}`);
  await composer(page).fill("Linen.");

  await page.context().setOffline(true);
  await expect(page.getByText("Reconnect to vote.")).toBeVisible();
  await expect(page.getByText("Reconnect to comment.")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Linen" })).toBeDisabled();
  await expect(button(page, "Send")).toBeDisabled();

  await page.context().setOffline(false);
  await button(page, "Send").click();
  await expect(commentBy(page, reader)).toContainText("Linen.");
});

test("designer feedback arrives above earlier comments, with its annotated photo", async ({
  world,
  open,
}) => {
  const [owner, designer, reader] = await Promise.all([world.join(), world.join(), world.join()]);
  const dilemma = await publishWithPhotos(owner);
  await comment(reader, dilemma);
  const request = await pay(owner, await becomeDesigner(designer), dilemma);
  const page = await open(reader, `/dilemmas/${dilemma.id}`);
  await expect(commentBy(page, reader)).toBeAttached();
  await untilLive(page, dilemma);

  const annotations = [{ type: "pin", x: 0.4, y: 0.4, note: "Sage, in a matt finish." }];
  await deliver(designer, request, { images: [{ mediaId: dilemma.media[0].id, annotations }] });
  const feedback = commentBy(page, designer);
  await expect(feedback).toContainText("Designer feedback");
  await expect(feedback).toContainText("Sage, in a matt finish.");
  await feedback.getByRole("checkbox", { name: "Helpful" }).click();
  await expect(feedback.getByRole("checkbox", { name: "Helpful · 1" })).toBeChecked();
  await expect.poll(() => isAbove(feedback, commentBy(page, reader))).toBe(true);
});
