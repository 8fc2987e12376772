import { readFile } from "node:fs/promises";
import { comment, POLL, publish } from "@dfc/server/test/dilemmas";
import { upload } from "@dfc/server/test/media";
import { addFromLibrary, button } from "./support/controls";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, test } from "./support/fixtures";
import { loseNextReply } from "./support/network";
import { testPhotos } from "./support/photos";

const RECORDING = new URL(
  "../apps/server/test/media/files/browser-recording.webm",
  import.meta.url,
);

test("check 5: the badge follows each status, and done hides Ask a designer", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const dilemma = await publish(owner);
  const page = await open(owner, `/dilemmas/${dilemma.id}`);
  await expect(page.getByLabel("Status: Open")).toBeVisible();

  await button(page, "Start the work").click();
  await expect(page.getByLabel("Status: In progress")).toBeVisible();
  await expect(button(page, "Ask a designer")).toBeVisible();
  await button(page, "Mark as done").click();
  await button(page.getByRole("dialog", { name: "It’s done" }), "Close").click();
  await expect(page.getByLabel("Status: Done")).toBeVisible();
  await expect(button(page, "Ask a designer")).toBeHidden();

  await button(page, "Move back to in progress").click();
  await expect(page.getByLabel("Status: In progress")).toBeVisible();
  await expect(button(page, "Ask a designer")).toBeVisible();
});

test("finishing credits advice, closes the poll and adds one after photo, even when a reply is lost", async ({
  world,
  open,
}) => {
  const [owner, adviser] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publishWithPhotos(owner, 1, { poll: POLL });
  await comment(adviser, dilemma, "Go darker.");
  await owner.put(`/dilemmas/${dilemma.id}/status`, { status: "in_progress" });
  const page = await open(owner, `/dilemmas/${dilemma.id}`);

  await button(page, "Mark as done").click();
  const sheet = page.getByRole("dialog", { name: "It’s done" });
  await sheet.getByRole("checkbox", { name: "Go darker." }).click();
  await button(sheet, "Close the poll").click();
  await expect(sheet.getByText("The poll is closed.")).toBeVisible();
  await button(sheet, "Add an after photo").click();
  await addFromLibrary(page, (await testPhotos(2))[1]);
  await page.getByRole("textbox", { name: "How did it turn out?" }).fill("Darker was right.");
  await loseNextReply(page, "**/updates");
  await button(page, "Post").click();
  await expect(page.getByRole("alert").last()).toBeVisible();
  await button(page, "Post").click();

  const slider = page.getByRole("slider", { name: "Before and after" });
  await expect(slider).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole("list", { name: "Latest update" }).getByText("Darker was right."),
  ).toBeInViewport();
  await expect(page.getByText("Final results")).toBeVisible();
  await slider.press("ArrowRight");
  await expect(slider).toHaveAttribute("aria-valuenow", "60");
  await slider.dragTo(slider, { targetPosition: { x: 390 / 4, y: 100 }, steps: 5 });
  await expect(slider).toHaveAttribute("aria-valuenow", "25");
  await expect(page.getByRole("listitem").filter({ hasText: "Darker was right." })).toHaveCount(1);
  await expect(page.getByRole("checkbox", { name: "I used this" })).toBeChecked();
  expect((await adviser.get(`/users/${adviser.id}/reputation`)).points).toBe(25);
});

test("a video plays from its poster, and stops when it leaves the screen", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const video = await upload(owner, await readFile(RECORDING), "video");
  const description = "A long story.\n".repeat(80);
  const dilemma = await publish(owner, { description, media: [{ id: video.id }] });
  const page = await open(owner, `/dilemmas/${dilemma.id}`);
  const player = page.locator("video");
  await expect(button(page, "Play video")).toBeVisible();
  await expect(player).toHaveCount(0);

  await button(page, "Play video").click();
  await expect.poll(() => player.evaluate((element) => element.played.length)).toBeGreaterThan(0);
  // The clip is short, and must not stop by ending.
  await player.evaluate((element) => Object.assign(element, { loop: true }).play());
  await page.getByRole("heading", { name: "Feedback" }).scrollIntoViewIfNeeded();
  await expect(player).toHaveJSProperty("paused", true);
});

test("nothing moves as photos load, and a double tap zooms one", async ({ world, open }) => {
  const owner = await world.join();
  const dilemma = await publishWithPhotos(owner, 2);
  const page = await open(owner, "/settings", { serviceWorkers: "block" });
  let release = (_?) => {};
  const held = new Promise((resolve) => {
    release = resolve;
  });
  await page.route("**/media/**", (route) => held.then(() => route.continue()));
  await page.goto(`/app/dilemmas/${dilemma.id}`, { waitUntil: "commit" });
  const title = page.getByRole("heading", { name: dilemma.title });
  const place = await title.boundingBox();

  release();
  const photo = button(page, "Photo 1 of 2");
  await expect(photo.locator('img[src*="/media/"]').last()).toHaveJSProperty("naturalWidth", 1200);
  expect(await title.boundingBox()).toEqual(place);

  await photo.click();
  const picture = page.getByTestId("zoom-picture");
  await picture.dblclick();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(2 * 390);
});

test("check 12: a deleted dilemma leaves feeds and the profile, and its link says so", async ({
  world,
  open,
}) => {
  const [owner, follower] = await Promise.all([world.join(), world.join()]);
  await follower.put(`/users/${owner.id}/follow`);
  const dilemma = await publish(owner, { title: "Soon to be gone" });
  await publish(owner, { title: "Here to stay" });

  const page = await open(owner, "/profile");
  await page.getByText("Soon to be gone").click();
  await button(page, "More actions").last().click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog", { name: "Delete this" }), "Delete").click();
  await expect(page.getByText("Here to stay")).toBeVisible();
  await expect(page.getByText("Soon to be gone")).toBeHidden();

  const theirs = await open(follower, `/dilemmas/${dilemma.id}`);
  await expect(theirs.getByText("This is no longer available.")).toBeVisible();
  await button(theirs, "Back").last().click();
  await theirs.getByRole("tab", { name: "Following" }).click();
  await expect(theirs.getByText("Here to stay")).toBeVisible();
  await expect(theirs.getByText("Soon to be gone")).toBeHidden();
});

test("turning a large phone keeps the carousel's photo, and the viewer open", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  const dilemma = await publishWithPhotos(owner, 3);
  const upright = { width: 430, height: 932 };
  const page = await open(owner, `/dilemmas/${dilemma.id}`, { viewport: upright });
  const last = button(page, "Photo 3 of 3");
  await last.click();
  await page.setViewportSize({ width: upright.height, height: upright.width });
  await button(page.getByRole("dialog"), "Close").click();
  await expect(page.getByText("3/3")).toBeVisible();
  await expect(last).toBeInViewport({ ratio: 0.9 });
});
