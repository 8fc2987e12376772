import { comment, POLL, publish } from "@dfc/server/test/dilemmas";
import { button, shown, signInAs, tab } from "./support/controls";
import { canStartOffline, storedText } from "./support/device";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, test } from "./support/fixtures";
import { untilLive } from "./support/network";

const BANNER = "You’re offline. Showing what was saved.";
const ADVICE = "Hang the curtains higher.";

const card = (page, { title }) => page.getByRole("link", { name: title });
const loadedPhotos = (page) =>
  page.evaluate(
    () =>
      [...document.images].filter(
        ({ src, naturalWidth }) => src.includes("/media/") && naturalWidth > 0,
      ).length,
  );

/** A reader who has seen one dilemma of a person that they follow, on Home and in detail. */
const browse = async (world, open) => {
  const [owner, reader] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publishWithPhotos(owner, 1, {
    title: `A room of ${owner.handle}`,
    poll: POLL,
  });
  await comment(owner, dilemma, ADVICE);
  await reader.put(`/users/${owner.id}/follow`);
  const page = await open(reader, "/");
  await expect.poll(() => canStartOffline(page)).toBe(true);
  await page.reload();
  await expect.poll(() => loadedPhotos(page)).toBe(1);
  await card(page, dilemma).click();
  await expect.poll(() => storedText(page)).toContain(ADVICE);
  await untilLive(page);
  await button(page, "Back").click();
  await expect(page).toHaveURL("/app/");
  return { owner, reader, dilemma, page };
};

const restartOffline = async (page) => {
  await page.context().setOffline(true);
  await page.goto("/app/");
  await expect(page.getByText(BANNER)).toBeVisible();
};

test("check 10: offline, Home shows cached items under a banner, and commenting is disabled", async ({
  world,
  open,
}) => {
  const { reader, dilemma, page } = await browse(world, open);
  await restartOffline(page);
  await card(page, dilemma).click();
  await expect(page.getByText(ADVICE)).toBeVisible();
  await page.getByRole("textbox", { name: "Comment" }).fill("Written on a plane.");
  await expect(button(page, "Send")).toBeDisabled();
  await expect(page.getByText("You’re offline. Reconnect to comment.")).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(BANNER)).toBeHidden();
  await button(page, "Send").click();
  await expect(page.getByRole("article", { name: `Comment by @${reader.handle}` })).toContainText(
    "Written on a plane.",
  );
});

test("started with no network, the app is still signed in and has its feed with pictures", async ({
  world,
  open,
}) => {
  const { owner, dilemma, page } = await browse(world, open);
  await restartOffline(page);
  await expect(card(page, dilemma)).toBeVisible();
  await expect.poll(() => loadedPhotos(page)).toBe(1);

  const later = await publish(owner, { title: "Posted in the meantime" });
  await page.context().setOffline(false);
  await expect(card(page, later)).toBeVisible();
});

test("after a sign-out, the next person sees nothing of the first, offline too", async ({
  world,
  open,
}) => {
  const { owner, reader, dilemma, page } = await browse(world, open);
  const next = await world.join();
  await tab(page, "Profile").click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await signInAs(page, next.handle);
  await expect.poll(() => storedText(page)).toContain("listFollowingFeed");

  await restartOffline(page);
  await expect(page.getByText("Follow people to see their dilemmas here.")).toBeVisible();
  await page.goto(`/app/dilemmas/${dilemma.id}`);
  await expect(page.getByText("hasn’t been saved on your device")).toBeVisible();
  expect(await storedText(page)).not.toMatch(new RegExp(`${owner.handle}|${reader.handle}`));
  expect(await page.evaluate(() => caches.has("pictures"))).toBe(false);
});

test("a block leaves nothing of the other person in cached pages", async ({ world, open }) => {
  const { owner, reader, dilemma, page } = await browse(world, open);
  await owner.put(`/users/${reader.id}/block`);
  await expect(card(page, dilemma)).toBeHidden();
  await expect.poll(() => storedText(page)).not.toContain(owner.handle);

  await restartOffline(page);
  await page.goto(`/app/dilemmas/${dilemma.id}`);
  await expect(page.getByText("hasn’t been saved on your device")).toBeVisible();
});

test("a block made while the app was closed empties its cached pages at the next start", async ({
  world,
  open,
}) => {
  const { owner, reader, page } = await browse(world, open);
  await page.goto("about:blank");
  await owner.put(`/users/${reader.id}/block`);
  await page.goto("/app/settings/rules");
  await expect(page.getByRole("heading", { name: "Community rules" })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(owner.handle);
});

test("being blocked by someone else doesn't lose a half-written comment", async ({
  world,
  open,
}) => {
  const { reader, dilemma, page } = await browse(world, open);
  const other = await world.join();
  await comment(other, dilemma, "Soon to be gone.");
  await page.goto(`/app/dilemmas/${dilemma.id}`);
  await expect(shown(page, "Soon to be gone.")).toBeVisible();
  const composer = page.getByRole("textbox", { name: "Comment" });
  await composer.fill("Half a thought");

  await untilLive(page, dilemma);
  await other.put(`/users/${reader.id}/block`);
  await expect(page.getByText("Soon to be gone.")).toBeHidden();
  await expect.poll(() => storedText(page)).not.toContain(other.handle);
  await expect(composer).toHaveValue("Half a thought");
});
