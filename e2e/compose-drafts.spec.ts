import { clip, pngClaiming, quarters } from "@dfc/server/test/samples";
import { field, fillDetails, goToStep, publishFromReview } from "./support/compose";
import { addFromLibrary, button } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { testPhotos } from "./support/photos";

const isUpload = (request) => request.method() === "PUT";

test("a draft survives a reload with its photos, though none was uploaded", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  await page.route("**/media", () => {});
  await addFromLibrary(page, await testPhotos(2));
  await field(page, "Caption").fill("From the door");
  await fillDetails(page);
  await page.reload();

  await expect(page.getByText("Draft restored.")).toBeVisible();
  await expect(field(page, "Title")).toHaveValue("Which sofa?");
  await goToStep(page, "Media");
  await expect(page.getByRole("radio", { name: "Photo 2" }).locator("img")).toHaveJSProperty(
    "naturalWidth",
    1200,
  );
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
  const { media } = await publishFromReview(page, owner);
  expect(media).toMatchObject([{ caption: "From the door" }, { width: 1200 }]);
});

test("drafts save offline, several at once, and publish when the network is back", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const page = await open(owner, "/drafts");
  await expect(page.getByText("No drafts.")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);

  for (const title of ["Which rug?", "Which lamp?"]) {
    await button(page, "New dilemma").click();
    await addFromLibrary(page, await testPhotos(1));
    await fillDetails(page, title);
    await goToStep(page, "Review");
    await expect(page.getByText("This is kept in your drafts")).toBeVisible();
    await expect(button(page, "Publish")).toBeDisabled();
    await button(page, "Save").click();
  }
  await button(page, "Discard “Which rug?”").click();
  await button(page, "Discard").click();
  await expect(page.getByRole("button", { name: /^Resume/ })).toHaveCount(1);

  await page.context().setOffline(false);
  await button(page, "Resume “Which lamp?”").click();
  expect(await publishFromReview(page, owner)).toMatchObject({ title: "Which lamp?", media: [{}] });
  await button(page, "Back").click();
  await expect(page.getByText("No drafts.")).toBeVisible();
});

test("a new post points to waiting drafts, and a restored one can be discarded", async ({
  world,
  open,
}) => {
  const page = await open(await world.join(), "/compose");
  await fillDetails(page);
  await page.goto("/app/compose");
  await button(page, "Open drafts").click();
  await button(page, "Resume “Which sofa?”").click();
  await button(page, "Discard").click();
  await page
    .getByRole("alertdialog")
    .or(page.getByRole("dialog"))
    .getByRole("button", { name: "Discard" })
    .click();

  await expect(page.getByRole("heading", { name: "Show the space" })).toBeVisible();
  await goToStep(page, "Details");
  await expect(field(page, "Title")).toHaveValue("");
  await page.goto("/app/drafts");
  await expect(page.getByText("No drafts.")).toBeVisible();
});

test("an upload that fails four times succeeds from its badge", async ({ world, open }) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  let tries = 0;
  await page.route("**/media/**", (route) =>
    isUpload(route.request()) && ++tries <= 4 ? route.abort() : route.fallback(),
  );
  await addFromLibrary(page, await testPhotos(1));
  await fillDetails(page);
  await goToStep(page, "Review");
  // The pauses between tries alone take 7 s.
  await expect(page.getByText("An upload failed. Retry it or remove it.")).toBeVisible({
    timeout: 40_000,
  });
  await expect(button(page, "Publish")).toBeDisabled();
  expect(tries).toBe(4);

  await button(page, "Retry Photo 1").click();
  expect((await publishFromReview(page, owner)).media).toHaveLength(1);
});

test("each refused file gives its cause, and leaves the draft whole", async ({ world, open }) => {
  const [photo] = await testPhotos(1);
  const refused = [
    ["empty.jpg", "image/jpeg", Buffer.alloc(0), "is empty"],
    ["plan.pdf", "application/pdf", Buffer.from("%PDF-1.4\n%%EOF\n"), "not a photo or video"],
    [
      "plan.svg",
      "image/svg+xml",
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000"/>'),
      "not a photo or video",
    ],
    ["cut.jpg", "image/jpeg", photo.buffer.subarray(0, photo.buffer.length / 2), "damaged"],
    ["vast.png", "image/png", await pngClaiming(20_000, 20_000), "100 megapixels"],
    ["heavy.jpg", "image/jpeg", Buffer.alloc(20 * 1024 * 1024 + 1), "20 MB"],
    ["long.mp4", "video/mp4", await clip({ seconds: 61 }), "too long"],
    ["sound.mp4", "video/mp4", await clip({ hasPicture: false }), "no picture"],
  ] as const;
  const owner = await world.join();
  const page = await open(owner, "/compose");
  await fillDetails(page);
  await goToStep(page, "Media");
  await addFromLibrary(page, [
    photo,
    { name: "minute.mp4", mimeType: "video/mp4", buffer: await clip({ seconds: 60 }) },
  ]);

  await addFromLibrary(
    page,
    refused.map(([name, mimeType, buffer]) => ({ name, mimeType, buffer })),
  );
  await expect(page.getByRole("alert")).toContainText(refused.map(([, , , cause]) => cause));
  for (const _ of refused) await button(page, "Remove").first().click();
  expect(await publishFromReview(page, owner)).toMatchObject({
    title: "Which sofa?",
    media: [{ kind: "photo" }, { kind: "video", durationSec: 60 }],
  });
});

test("a large photo that was taken sideways is published upright", async ({ world, open }) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  const sideways = () => quarters().resize(3000, 1500).withMetadata({ orientation: 6 });
  await addFromLibrary(page, [
    { name: "room.jpg", mimeType: "image/jpeg", buffer: await sideways().jpeg().toBuffer() },
    { name: "room.webp", mimeType: "image/webp", buffer: await sideways().webp().toBuffer() },
  ]);
  await fillDetails(page);
  const { media } = await publishFromReview(page, owner);
  expect(media.map(({ width, height }) => height / width)).toEqual([2, 2]);
  expect(media[0].height).toBe(2560);
});
