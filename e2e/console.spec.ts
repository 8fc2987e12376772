import { readFile } from "node:fs/promises";
import { DAY_MS } from "@dfc/rules/time";
import { comment, publish } from "@dfc/server/test/dilemmas";
import { upload } from "@dfc/server/test/media";
import { becomeDesigner, deliver, pay } from "@dfc/server/test/requests";
import { OAuth2Server } from "oauth2-mock-server";
import { expectAccessible } from "./support/accessibility";
import { button } from "./support/controls";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, startWorld, testAlone as test } from "./support/fixtures";
import { untilLive } from "./support/network";

const MARKUP = "<img src=x onerror=alert(1)> <b>Buy</b> now";

const signInToConsole = async (page, url) => {
  await page.goto(`${url}/console/`);
  await page.getByRole("button", { name: "Sign in" }).click();
};

const report = (person, targetType, { id }) =>
  person.post("/reports", { targetType, targetId: id, reason: "spam" });

const decisionsIn = async (world) => (await world.join("moderator")).all("/moderation/decisions");

const choicesOn = (page) =>
  page.getByRole("article").getByRole("button").filter({ hasNotText: "Back" });

test("check 11: three reports hide a comment from everyone but moderators", async ({
  world,
  open,
  page,
}) => {
  const [owner, author, second, third] = [
    await world.join(),
    await world.join(),
    await world.join(),
    await world.join(),
  ];
  const dilemma = await publishWithPhotos(owner, 1, { title: "<i>Which</i> sofa?" });
  const { id } = await comment(author, dilemma, MARKUP);
  for (const person of [second, third]) await report(person, "comment", { id });

  const app = await open(owner, `/dilemmas/${dilemma.id}`);
  const shown = app.getByRole("article", { name: `Comment by @${author.handle}` });
  await expect(shown).toContainText(MARKUP);
  await untilLive(app, dilemma);
  await shown.getByRole("button", { name: /actions/i }).click();
  await app.getByRole("button", { name: "Report", exact: true }).click();
  await app.getByRole("button", { name: "Spam" }).click();
  await expect(shown).toBeHidden();
  await expect.poll(() => author.all(`/dilemmas/${dilemma.id}/comments`)).toEqual([]);

  await signInToConsole(page, world.url);
  await page.getByText("comment · 3 reports · spam").click();
  await expect(choicesOn(page)).toHaveText(["Keep hidden", "Restore"]);
  await expect(page.getByRole("article").getByText(MARKUP).first()).toBeVisible();
  await expect(page.getByRole("heading", { name: "<i>Which</i> sofa?" })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByText("No reports are waiting.")).toBeVisible();
  await expect(shown).toBeVisible();
  await page.getByRole("button", { name: "Decisions" }).click();
  await page.getByText(/^comment restored · @/).click();
  await expect(choicesOn(page)).toHaveText(["Hide"]);
  await expectAccessible(page);
});

test("a double click hides one case, whose author is told and shown the rules", async ({
  world,
  open,
  page,
}) => {
  const [owner, author] = [await world.join(), await world.join()];
  const dilemma = await publish(owner);
  for (const body of ["Buy my rugs", "Buy my lamps"])
    await report(owner, "comment", await comment(author, dilemma, body));

  await page.setViewportSize({ width: 1280, height: 800 });
  await signInToConsole(page, world.url);
  await page.getByText("Buy my rugs").click();
  await expect(page.getByRole("article").getByText("Buy my lamps")).toBeVisible();
  await expect(choicesOn(page)).toHaveText(["Hide", "Leave it up"]);
  const { x, y } = await button(page, "Hide").boundingBox();
  await page.mouse.click(x + 8, y + 8);
  await expect(page.getByRole("button", { name: "Buy my rugs" })).toBeHidden();
  await page.mouse.click(x + 8, y + 8);
  await expect(page.getByText("Choose a case from the list.")).toBeVisible();
  expect(await decisionsIn(world)).toMatchObject([{ content: { text: "Buy my rugs" } }]);

  await button(page, "Decisions").click();
  await page.getByText(/^comment hidden · @/).click();
  await expect(choicesOn(page)).toHaveText(["Restore"]);

  const app = await open(author, "/notifications");
  await app.getByRole("link", { name: "A moderator hid your comment" }).click();
  await expect(app.getByRole("heading", { name: "Community rules" })).toBeVisible();
});

test("on a phone, a person's case replaces the list, and hiding them needs a yes", async ({
  world,
  page,
}) => {
  const [owner, person] = [await world.join(), await world.join()];
  await person.patch("/me", { bio: "Rugs for sale" });
  await publish(person, { title: "Who wants a rug?" });
  await comment(person, await publish(owner), "Buy my rugs");
  await report(owner, "user", person);

  await signInToConsole(page, world.url);
  const row = page.getByRole("button", { name: `@${person.handle}` });
  await row.click();
  await expect(row).toBeHidden();
  for (const text of ["Rugs for sale", "Buy my rugs", "Who wants a rug?"])
    await expect(page.getByRole("article")).toContainText(text);
  await expectAccessible(page);

  const warnings = [];
  page.once("dialog", (dialog) => {
    warnings.push(dialog.message());
    return dialog.dismiss();
  });
  await button(page, "Hide").click();
  expect(warnings).toEqual([expect.stringMatching(/signed out.*refunded/)]);
  expect(await decisionsIn(world)).toEqual([]);

  page.once("dialog", (dialog) => dialog.accept());
  await button(page, "Hide").click();
  await expect(page.getByText("No reports are waiting.")).toBeVisible();
  expect((await person.try.get("/me")).status).toBe(401);
});

test("reported paid feedback shows its photos, drawings and pin notes", async ({ world, page }) => {
  const [owner, designer] = [await world.join(), await becomeDesigner(await world.join())];
  const dilemma = await publish(owner);
  const annotations = [
    { type: "arrow", from: { x: 0, y: 0 }, to: { x: 0.5, y: 0.5 } },
    { type: "pin", x: 0.5, y: 0.5, note: MARKUP },
  ];
  const images = [{ mediaId: (await upload(designer)).id, annotations }];
  await deliver(designer, await pay(owner, designer, dilemma), { images });
  await report(owner, "comment", (await owner.all(`/dilemmas/${dilemma.id}/comments`))[0]);

  await signInToConsole(page, world.url);
  const photo = page.waitForResponse(/large\.webp/);
  await page.getByText("comment · 1 report · spam").click();
  expect((await photo).status()).toBe(200);
  await expect(page.getByRole("figure").getByRole("listitem")).toHaveText([MARKUP]);
  await expect(page.getByRole("figure").locator("path")).toBeVisible();
  await expectAccessible(page);
});

test("staff batch payable earnings, export them and mark them paid", async ({ world, page }) => {
  const owner = await world.join();
  const designer = await becomeDesigner(await world.join(), { payoutContact: "=SUM(A1)" });
  const other = await becomeDesigner(await world.join(), { payoutContact: "other@example.com" });
  for (const person of [designer, other])
    await deliver(person, await pay(owner, person, await publish(owner)));
  await world.advance(14 * DAY_MS);

  await signInToConsole(page, world.url);
  await page.getByRole("button", { name: "Payouts" }).click();
  await expect(page.getByRole("row", { name: designer.handle })).toContainText("$6.99");
  await page.getByRole("button", { name: "Make a payout" }).click();
  await expect(page.getByRole("article").getByRole("row", { name: "Total in USD" })).toContainText(
    "$13.98",
  );
  const saved = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  expect(await readFile(await (await saved).path(), "utf8")).toContain(
    `${designer.handle},'=SUM(A1),6.99,USD`,
  );
  await expectAccessible(page);

  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("button", { name: "Mark paid" }).click();
  await expect(page.getByText(/· paid /)).toBeVisible();
  expect(await designer.all("/me/ledger")).toMatchObject([{ state: "paid_out" }]);
});

test("the provider lets staff into the console, and nobody else", async ({ page }) => {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate("RS256");
  await provider.start(0, "127.0.0.1");
  let subject = "visitor";
  provider.service.on("beforeTokenSigning", ({ payload }) =>
    Object.assign(payload, { sub: subject }),
  );
  const world = await startWorld({
    OIDC_ISSUER: provider.issuer.url,
    OIDC_CLIENT_ID: "console",
    MODERATOR_SUBJECTS: "staff",
  });
  try {
    await signInToConsole(page, world.url);
    await expect(page.getByRole("alert")).toHaveText("Only moderators can do that.");
    await expectAccessible(page);
    subject = "staff";
    await signInToConsole(page, world.url);
    await expect(page.getByText("No reports are waiting.")).toBeVisible();
  } finally {
    await Promise.all([world.stop(), provider.stop()]);
  }
});
