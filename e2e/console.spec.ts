import { readFile } from "node:fs/promises";
import { DAY_MS } from "@dfc/rules/time";
import { comment, publish } from "@dfc/server/test/dilemmas";
import { becomeDesigner, deliver, pay } from "@dfc/server/test/requests";
import { OAuth2Server } from "oauth2-mock-server";
import { expectAccessible } from "./support/accessibility";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, startWorld, testAlone as test } from "./support/fixtures";
import { untilLive } from "./support/network";

const MARKUP = "<img src=x onerror=alert(1)> <b>Buy</b> now";

const signInToConsole = async (page, url) => {
  await page.goto(`${url}/console/`);
  await page.getByRole("button", { name: "Sign in" }).click();
};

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
  for (const person of [second, third])
    await person.post("/reports", { targetType: "comment", targetId: id, reason: "spam" });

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
  await expect(page.getByText("comment · 3 reports · spam")).toBeVisible();
  await expect(page.getByRole("article").getByText(MARKUP).first()).toBeVisible();
  await expect(page.getByRole("heading", { name: "<i>Which</i> sofa?" })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByText("No reports are waiting.")).toBeVisible();
  await expect(shown).toBeVisible();
  await page.getByRole("button", { name: "Decisions" }).click();
  await expect(page.getByText(/^restore · @/)).toBeVisible();
  await expectAccessible(page);
});

test("staff batch payable earnings, export them and mark them paid", async ({ world, page }) => {
  const owner = await world.join();
  const designer = await becomeDesigner(await world.join(), { payoutContact: "=SUM(A1)" });
  await deliver(designer, await pay(owner, designer, await publish(owner)));
  await world.advance(14 * DAY_MS);

  await signInToConsole(page, world.url);
  await page.getByRole("button", { name: "Payouts" }).click();
  await expect(page.getByRole("row", { name: designer.handle })).toContainText("$6.99");
  await page.getByRole("button", { name: "Make a payout" }).click();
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
