import { comment, publish } from "@dfc/server/test/dilemmas";
import { upload } from "@dfc/server/test/media";
import { becomeDesigner, pay } from "@dfc/server/test/requests";
import { addFromLibrary, button, spotOf } from "./support/controls";
import { picturePoll, publishWithPhotos } from "./support/dilemmas";
import { expect, test } from "./support/fixtures";
import { testPhotos } from "./support/photos";

const ADVICE = "Paint the alcove, then lower the light.";
const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();
const photoOf = (page) => page.getByTestId("zoom-picture");
const near = (x, y) => ({ x: expect.closeTo(x, 1.7), y: expect.closeTo(y, 1.7) });

const startDelivery = async (world, open) => {
  const [owner, designer] = await Promise.all([world.join(), world.join().then(becomeDesigner)]);
  const dilemma = await publishWithPhotos(owner);
  const request = await pay(owner, designer, dilemma);
  await designer.post(`/requests/${request.id}/accept`);
  const page = await open(designer, `/requests/${request.id}/deliver`);
  await button(page, "Draw on their photo 1").click();
  return { owner, designer, dilemma, request, page };
};

/** Where a spot of the photo, from 0 to 1, is on the screen. */
const onScreen = async (page, [x, y]) => {
  await page.getByRole("group", { name: "Drawing area" }).hover();
  await expect(photoOf(page)).toBeVisible();
  const box = await photoOf(page).boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
};

const dropPin = async (page, spot, note) => {
  const { x, y } = await onScreen(page, spot);
  await page.touchscreen.tap(x, y);
  await page.getByRole("textbox", { name: /^Note for pin/ }).fill(note);
};

/** Each finger is a list of screen positions, and all move together. */
const touch = async (page, ...fingers) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  for (const step of fingers[0].keys()) {
    const points = fingers.map((path, id) => ({ ...path[step], id }));
    await send(step === 0 ? "touchStart" : "touchMove", points);
  }
  await send("touchEnd", []);
};

const between = (from, to, steps = 8) =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));

const drag = async (page, from, to) =>
  touch(page, between(await onScreen(page, from), await onScreen(page, to)));

const write = async (page) => {
  await button(page, "Next").click();
  await page.getByRole("textbox", { name: "Your advice" }).fill(ADVICE);
  await button(page, "Preview").click();
};

const deliver = async (page, { owner, request }) => {
  await button(page, "Deliver").click();
  await expect(page).toHaveURL(new RegExp(`/requests/${request.id}$`));
  return (await owner.get(`/requests/${request.id}`)).feedback;
};

test("check 8: annotations drawn on a phone reach the requester's desktop, and 70% is pending", async ({
  world,
  open,
}) => {
  const deal = await startDelivery(world, open);
  const { owner, designer, dilemma, request, page } = deal;
  await comment(await world.join(), dilemma);

  await dropPin(page, [0.25, 0.3], "Sage on this wall");
  await button(page, "Paint colour and store").click();
  await choose(page, "Sage");
  await choose(page, "IKEA");
  await page.getByRole("textbox", { name: "Hex code" }).fill("SW 7008");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("goes in the note");
  await button(page, "Done").click();
  await expect(page.getByText("“SW 7008” isn’t a hex code").first()).toBeVisible();
  await choose(page, "Arrow");
  await choose(page, "Yellow");
  await drag(page, [0.2, 0.8], [0.6, 0.6]);
  await choose(page, "Draw");
  await choose(page, "Blue");
  await drag(page, [0.6, 0.2], [0.9, 0.4]);

  await button(page, "Add a photo").click();
  await addFromLibrary(page, (await testPhotos(2))[1]);
  await choose(page, "Pin");
  await dropPin(page, [0.7, 0.5], "A lamp like this");
  await write(page);
  await deliver(page, deal);

  const desktop = await open(owner, `/dilemmas/${dilemma.id}`, DESKTOP);
  const pinned = desktop.getByRole("article", { name: /^Comment by/ }).first();
  await expect(pinned).toContainText(designer.handle);
  await expect(pinned).toContainText(/designer feedback/i);
  await expect(pinned).toContainText(ADVICE);
  await button(pinned, "Pin 1: Sage on this wall, colour Sage #9aa88b, IKEA").click();

  const viewer = desktop.getByRole("dialog");
  const photo = photoOf(viewer);
  const pin = button(viewer, "Pin 1");
  const line = (ink) => viewer.locator(`path[stroke="${ink}"]`);
  const expectInPlace = async () => {
    await expect.poll(() => spotOf(pin, photo)).toEqual(near(0.25, 0.3));
    await expect.poll(() => spotOf(line("#ffd23f"), photo)).toEqual(near(0.4, 0.7));
    await expect.poll(() => spotOf(line("#4cb5ff"), photo)).toEqual(near(0.75, 0.3));
  };
  await expectInPlace();
  const { width } = await photo.boundingBox();
  await photo.hover();
  await desktop.mouse.wheel(0, -300);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 1.5);
  await expectInPlace();

  await button(viewer, "Hide annotations").click();
  await expect(pin).toBeHidden();
  await button(viewer, "Show annotations").click();
  await viewer.getByRole("tab", { name: "Photo 2 of 2" }).click();
  await expect(button(viewer, "Pin 1: A lamp like this")).toBeVisible();
  await expect.poll(() => spotOf(pin, photo)).toEqual(near(0.7, 0.5));

  const share = Math.floor(request.amountMinor * 0.7);
  expect((await designer.get("/me/ledger")).totals).toMatchObject([{ pending: share, payable: 0 }]);
  await page.goto("/app/settings/designer");
  await expect(page.getByText(`$${(share / 100).toFixed(2)}`).first()).toBeVisible();
});

test("two fingers zoom without drawing, and marks made under zoom land under the finger", async ({
  world,
  open,
}) => {
  const deal = await startDelivery(world, open);
  const { page } = deal;
  await choose(page, "Draw");
  const centre = await onScreen(page, [0.5, 0.5]);
  const { width } = await photoOf(page).boundingBox();
  const aside = (by) => ({ ...centre, x: centre.x + by });
  await touch(page, between(aside(-40), aside(-100)), between(aside(40), aside(100)));
  await expect
    .poll(async () => (await photoOf(page).boundingBox()).width)
    .toBeGreaterThan(width * 1.5);
  await expect(button(page, "Undo")).toBeDisabled();

  await choose(page, "Arrow");
  await drag(page, [0.4, 0.6], [0.6, 0.6]);
  await choose(page, "Pin");
  await dropPin(page, [0.45, 0.4], "Here");
  await drag(page, [0.45, 0.4], [0.55, 0.35]);
  await button(page, "Delete pin").click();
  await expect(button(page, "Pin 1")).toBeHidden();
  await page.keyboard.press("Control+z");
  await write(page);

  expect((await deliver(page, deal)).images[0].annotations).toMatchObject([
    { type: "arrow", from: near(0.4, 0.6), to: near(0.6, 0.6) },
    { type: "pin", note: "Here", ...near(0.55, 0.35) },
  ]);
});

test("unfinished work survives a reload, a failed try and the photo's removal", async ({
  world,
  open,
}) => {
  const deal = await startDelivery(world, open);
  const { page, owner, dilemma } = deal;
  await dropPin(page, [0.5, 0.5], "Lower this");
  await write(page);
  await page.route("**/requests/*/deliver", (route) => route.abort(), { times: 1 });
  await button(page, "Deliver").click();
  await expect(page.getByText(/Your work is kept/)).toBeVisible();

  await owner.patch(`/dilemmas/${dilemma.id}`, { media: [] });
  await page.reload();
  await expect.poll(() => spotOf(button(page, "Pin 1"), photoOf(page))).toEqual(near(0.5, 0.5));
  await page.getByRole("tab", { name: "Preview" }).click();
  expect(await deliver(page, deal)).toMatchObject({
    body: ADVICE,
    images: [{ annotations: [{ note: "Lower this" }] }],
  });
});

test("a designer can draw on a poll's photo and on an update's", async ({ world, open }) => {
  const [owner, designer] = await Promise.all([world.join(), world.join().then(becomeDesigner)]);
  const dilemma = await publish(owner, { poll: await picturePoll(owner) });
  const update = await owner.post(`/dilemmas/${dilemma.id}/updates`, {
    media: [{ id: (await upload(owner)).id }],
  });
  const request = await pay(owner, designer, dilemma);
  await designer.post(`/requests/${request.id}/accept`);
  const page = await open(designer, `/requests/${request.id}/deliver`);

  await button(page, "Draw on their photo 2").click();
  await dropPin(page, [0.5, 0.5], "This one");
  await button(page, "Add a photo").click();
  await button(page, "Draw on their photo 3").click();
  await dropPin(page, [0.5, 0.5], "It goes here");
  await write(page);
  expect((await deliver(page, { owner, request })).images).toMatchObject([
    { mediaId: dilemma.poll.options[1].mediaId, annotations: [{ note: "This one" }] },
    { mediaId: update.media[0].id, annotations: [{ note: "It goes here" }] },
  ]);
});
