import { fillDetails, publishFromReview } from "./support/compose";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";

const untilPlayed = (page) =>
  expect.poll(() => page.locator("video[src]").evaluate((video) => video.played.length)).toBe(1);

test("check 9: a denied camera shows an explanation and a settings button", async ({
  world,
  open,
}) => {
  const page = await open(await world.join(), "/compose", { permissions: [] });
  await button(page, "Camera").click();
  await expect(page.getByText("The camera is turned off for this app.")).toBeVisible();
  await button(page, "Open settings").click();
  await expect(page.getByText("Select the icon beside this page’s address")).toBeVisible();

  await page.context().grantPermissions(["camera"]);
  await expect(button(page, "Take photo")).toBeEnabled();
});

test("photos in a row, a retake and a recording are published", async ({ world, open }) => {
  const owner = await world.join();
  const page = await open(owner, "/compose");
  for (const name of [
    "Camera",
    "Take photo",
    "Retake",
    "Flip camera",
    "Take photo",
    "Take another",
  ]) {
    await button(page, name).click();
  }
  await page.getByRole("radio", { name: "Video" }).click();
  await button(page, "Start recording").click();
  await expect(page.getByRole("timer")).toHaveText(/5[0-8] s left/);
  await button(page, "Stop recording").click();
  await untilPlayed(page);
  await button(page, "Use video").click();
  await page.getByRole("radio", { name: "Video 2" }).click();
  await button(page, "Play Video 2").click();
  await untilPlayed(page);
  await button(page, "Close").click();

  await fillDetails(page);
  const { media } = await publishFromReview(page, owner);
  expect(media).toMatchObject([{ kind: "photo" }, { kind: "video", pictures: expect.any(Object) }]);
  expect(media[1].pictures).not.toBeNull();
  expect(media[1].durationSec).toBeGreaterThanOrEqual(1);
});

test("with no microphone, a silent recording stops by itself at 60 s and starts a post", async ({
  world,
  open,
}) => {
  const page = await open(await world.join(), "/camera", { permissions: ["camera"] });
  await page.clock.install();
  await page.getByRole("radio", { name: "Video" }).click();
  await expect(page.getByText("videos will have no sound")).toBeVisible();
  await button(page, "Start recording").click();
  await expect(page.getByRole("timer")).toHaveText(/5[0-8] s left/);
  await page.clock.fastForward(60_000);
  await untilPlayed(page);
  await button(page, "Use video").click();
  await expect(page.getByRole("radio", { name: "Video 1" })).toBeVisible();
});
