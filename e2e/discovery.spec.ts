import { STYLE_IDS } from "@dfc/rules/catalog";
import { HOUR_MS } from "@dfc/rules/time";
import { publish } from "@dfc/server/test/dilemmas";
import { addFromLibrary, button, tab } from "./support/controls";
import { picturePoll, publishWithPhotos } from "./support/dilemmas";
import { expect, testAlone as test } from "./support/fixtures";
import { testPhotos } from "./support/photos";

const card = (page, title) => page.getByRole("link", { name: title });

test("For you follows one's interests, and Home reopens on the view last used", async ({
  world,
  open,
}) => {
  const owner = await world.join();
  await publishWithPhotos(owner, 1, { title: "A japandi bedroom" });
  await publish(owner, { title: "A rustic barn", styles: ["rustic"], stores: [] });
  const page = await open(await world.join(undefined, { styles: ["japandi"] }));
  await page.getByRole("tab", { name: "For you" }).click();
  await expect(card(page, "A japandi bedroom")).toBeVisible();
  await expect(card(page, "A rustic barn")).toBeHidden();
  await page.reload();
  await card(page, "A japandi bedroom").click();
  await expect(page).toHaveURL(/dilemmas/);
});

test("a trend can be opened, and followed in place of another interest", async ({
  world,
  open,
}) => {
  await publish(await world.join(), { title: "A rustic barn", styles: ["rustic"] });
  await world.advance(HOUR_MS);
  const member = await world.join(undefined, { styles: STYLE_IDS.slice(0, 5) });
  const page = await open(member);
  await page.getByRole("tab", { name: "Trending" }).click();
  await page.getByRole("button", { name: "Follow Rustic" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Modern" }).click();
  await expect(page.getByRole("button", { name: "Unfollow Rustic" })).toBeVisible();
  await expect
    .poll(async () => (await member.get("/me")).styles)
    .toEqual([...STYLE_IDS.slice(1, 5), "rustic"]);
  await page.getByRole("link", { name: /Rustic/ }).click();
  await expect(card(page, "A rustic barn")).toBeVisible();
});

test("search finds dilemmas by word and room, and a person who can then be followed", async ({
  world,
  open,
}) => {
  const owner = await world.join("studio_demo", { bio: "<b>Bold</b> rooms" });
  await publish(owner, { title: "Canapé or daybed?" });
  await publish(owner, { title: "Open shelves?", roomType: "kitchen" });
  const member = await world.join();
  const page = await open(member, "/search");
  const field = page.getByRole("textbox", { name: "Search" });
  await field.fill("CANAPE!");
  await expect(card(page, "Open shelves?")).toBeHidden();
  await expect(card(page, "Canapé or daybed?")).toBeVisible();
  await field.fill("");
  await page.getByRole("button", { name: "Room" }).click();
  await page.getByRole("radio", { name: "Kitchen" }).click();
  await expect(card(page, "Open shelves?")).toBeVisible();
  await expect(card(page, "Canapé or daybed?")).toBeHidden();

  await field.fill("@Studio");
  await card(page, "@studio_demo").click();
  await expect(page.getByText("<b>Bold</b> rooms")).toBeVisible();
  await page.getByRole("button", { name: /^Follow/ }).click();
  await expect(card(page, "1 follower")).toBeVisible();
  await expect.poll(() => member.all(`/users/${member.id}/following`)).toHaveLength(1);
  await page.goto("/app/");
  await expect(card(page, "Open shelves?")).toBeVisible();
});

test("a person edits their profile, removes a follower and blocks them", async ({
  world,
  open,
}) => {
  const [member, follower] = [await world.join(), await world.join()];
  await follower.put(`/users/${member.id}/follow`);
  const page = await open(member, "/profile");
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await addFromLibrary(page, await testPhotos(1));
  await page.getByRole("textbox", { name: "Bio" }).fill("Fond of green.");
  await page.getByRole("textbox", { name: "Handle" }).fill(follower.handle);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("That handle is taken.")).toBeVisible();
  await page.getByRole("textbox", { name: "Handle" }).fill("@Green_Room");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "@green_room" })).toBeVisible();
  expect(await member.get("/me")).toMatchObject({
    bio: "Fond of green.",
    avatarUrl: expect.any(String),
  });

  await card(page, "1 follower").click();
  await page.getByRole("button", { name: "Remove" }).click();
  await button(page.getByRole("dialog", { name: "as a follower?" }), "Remove").click();
  await expect(page.getByText("No followers yet.")).toBeVisible();

  await page.goto(`/app/people/${follower.id}`);
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Block" }).click();
  await button(page.getByRole("dialog", { name: `Block @${follower.handle}?` }), "Block").click();
  await expect(page.getByText(`@${follower.handle} is blocked.`)).toBeVisible();
  expect((await follower.try.get(`/users/${member.id}`)).status).toBe(404);
});

test("a newcomer follows a suggested person, whose picture poll then fills its card", async ({
  world,
  open,
}) => {
  const poster = await world.join();
  await publish(poster, { title: "Linen or velvet?", poll: await picturePoll(poster) });
  const page = await open(await world.join());
  await button(page, "Find people to follow").click();
  await expect(card(page, `@${poster.handle}`)).toBeVisible();
  await button(page, "Follow").click();
  await tab(page, "Home").click();

  const post = card(page, "Linen or velvet?");
  await expect(post.locator('img[src*="-card.webp"]')).toHaveCount(2);
  await expect(post.getByText("Velvet", { exact: true })).toBeVisible();
});
