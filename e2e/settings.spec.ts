import { DAY_MS } from "@dfc/rules/time";
import { publish } from "@dfc/server/test/dilemmas";
import { becomeDesigner, deliver, pay } from "@dfc/server/test/requests";
import { button, shown, signInAs } from "./support/controls";
import { storedText } from "./support/device";
import { expect, test, testAlone } from "./support/fixtures";

test("the theme and language outlive a restart", async ({ world, open }) => {
  const page = await open(await world.join(), "/settings");
  await page.getByRole("radio", { name: "Light" }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("radio", { name: "Clair" })).toBeChecked();
  await expect(page.locator("html")).toHaveCSS("color-scheme", "light");
});

test("leaving Edit profile asks before it drops typed text, and saving doesn't", async ({
  world,
  open,
}) => {
  const person = await world.join();
  const page = await open(person, "/profile");
  const bio = page.getByRole("textbox", { name: "Bio" });
  await button(page, "Edit").click();
  await bio.fill("Painter of doors.");
  await button(page, "Back").click();
  await button(page, "Cancel").click();
  await expect(bio).toHaveValue("Painter of doors.");
  await page.goBack();
  await button(page, "Discard").click();
  await expect(page).toHaveURL("/app/profile");

  await button(page, "Edit").click();
  await bio.fill("Mender of chairs.");
  await button(page, "Save").click();
  await expect(page).toHaveURL("/app/profile");
  await expect(shown(page, "Mender of chairs.")).toBeVisible();
});

test("Settings lists blocked people, and unblocks them", async ({ world, open }) => {
  const [person, other] = await Promise.all([world.join(), world.join()]);
  await person.put(`/users/${other.id}/block`);
  const page = await open(person, "/settings");
  await button(page, "Blocked people").click();
  await button(page, `Unblock @${other.handle}`).click();
  await expect(page.getByText(`@${other.handle} is unblocked.`)).toBeVisible();
  await expect(page.getByText("You haven’t blocked anyone.")).toBeVisible();
  expect(await person.get(`/users/${other.id}`)).toMatchObject({ handle: other.handle });
});

testAlone(
  "deleting an account says what is owed, refunds open requests and wipes drafts",
  async ({ world, open }) => {
    const [designer, client] = await Promise.all([world.join().then(becomeDesigner), world.join()]);
    await deliver(designer, await pay(client, designer, await publish(client)));
    const waiting = await pay(client, designer, await publish(client));
    const page = await open(designer, "/compose");
    await page.getByRole("tab", { name: "Details" }).click();
    await page.getByRole("textbox", { name: "Title" }).fill("An unfinished draft");
    await expect.poll(() => storedText(page)).toContain("An unfinished draft");

    await page.goto("/app/settings");
    await button(page, "Delete account").click();
    await expect(page.getByText("Open requests are refunded")).toBeVisible();
    await expect(page.getByText("$13.98")).toBeVisible();
    await page.getByRole("textbox", { name: "Payout contact" }).fill("pay@example.test");
    await button(page, "Delete my account").click();
    await button(page, "Delete for good").click();

    await expect(shown(page, "Your account is deleted.")).toBeVisible();
    await expect(button(page, "Sign in")).toBeVisible();
    await expect.poll(() => storedText(page)).not.toContain(designer.id);
    expect(await client.get(`/requests/${waiting.id}`)).toMatchObject({ status: "refunded" });
    expect((await client.try.get(`/users/${designer.id}`)).status).toBe(404);

    await world.advance(15 * DAY_MS);
    const { items } = await (await world.join("moderator")).get("/moderation/payable");
    expect(items).toMatchObject([{ handle: null, contact: "pay@example.test", amountMinor: 699 }]);

    await signInAs(page, designer.handle);
    await expect(page.getByRole("textbox", { name: "Handle" })).toBeVisible();
  },
);
