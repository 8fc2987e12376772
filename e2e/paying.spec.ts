import { publish } from "@dfc/server/test/dilemmas";
import { becomeDesigner } from "@dfc/server/test/requests";
import { button, shown, tab } from "./support/controls";
import { expect, test, testAlone } from "./support/fixtures";
import { loseNextReply } from "./support/network";
import {
  NOTE,
  noteField,
  openForm,
  payButton,
  requestsOf,
  sandboxWill,
  status,
  twoPeople,
} from "./support/requests";

const CONFIRM = "**/orders/*/confirm";

const unfinishedIn = (page, person) =>
  page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "[]"),
    `account:${person.id}:sandbox-purchases`,
  );

/** One request, one notification and one ledger entry, and the store has let the purchase go. */
const expectPaidOnce = async (page, { owner, designer, dilemma }) => {
  await expect.poll(() => unfinishedIn(page, owner)).toEqual([]);
  expect(await requestsOf(owner)).toMatchObject([
    { status: "paid", designerId: designer.id, dilemmaId: dilemma.id, note: NOTE },
  ]);
  expect((await designer.get("/notifications")).items).toMatchObject([{ type: "request_paid" }]);
  expect((await designer.get("/me/ledger")).items).toMatchObject([{ state: "pending" }]);
};

const payUnheard = async (open, people) => {
  const page = await openForm(open, people);
  await page.route(CONFIRM, (route) => route.abort());
  await payButton(page).click();
  await expect(shown(page, "Paid, not sent yet")).toBeVisible();
  return page;
};

testAlone(
  "check 6: a sandbox purchase makes a paid request, and the designer is told",
  async ({ world, open }) => {
    const people = await twoPeople(world);
    const { owner, designer, dilemma } = people;
    await designer.patch("/me", { styles: dilemma.styles });
    const paused = await becomeDesigner(await world.join(), { accepting: false });
    const studio = await open(designer, "/notifications");
    const page = await open(owner, `/dilemmas/${dilemma.id}`);

    await button(page, "Ask a designer").click();
    const sheet = page.getByRole("dialog", { name: "Ask a designer" });
    await expect(sheet.getByText("Works in Japandi")).toBeVisible();
    await expect(sheet.getByText(paused.handle)).toBeHidden();
    await sheet.getByRole("link", { name: `@${designer.handle}` }).click();
    await button(page, "Request feedback").click();
    await expect(page.getByRole("radio", { name: dilemma.title })).toBeChecked();
    await noteField(page).fill(NOTE);
    await page.getByRole("switch", { name: "Keep the feedback private" }).click();
    await payButton(page).dblclick();

    await expect(status(page, "Paid")).toBeVisible();
    await expect(shown(page, "48 h to accept")).toBeVisible();
    await expectPaidOnce(page, people);
    expect(await requestsOf(owner)).toMatchObject([{ keepPrivate: true }]);
    await shown(studio, `@${owner.handle} paid for your feedback`).click();
    await expect(shown(studio, NOTE)).toBeVisible();
    await expect(button(studio, "Accept")).toBeVisible();
  },
);

test("a cancelled or failed purchase makes no request and keeps the form", async ({
  world,
  open,
}) => {
  const people = await twoPeople(world);
  const page = await openForm(open, people);
  for (const [answer, message] of [
    ["Cancel", "Purchase cancelled. Nothing was charged."],
    ["Fail", "The purchase didn’t go through."],
  ]) {
    await sandboxWill(page, answer);
    await payButton(page).click();
    await expect(shown(page, message)).toBeVisible();
    await expect(noteField(page)).toHaveValue(NOTE);
    expect(await requestsOf(people.owner)).toEqual([]);
  }

  await page.reload();
  await expect(noteField(page)).toHaveValue(NOTE);
  await payButton(page).click();
  await expect(status(page, "Paid")).toBeVisible();
  await expectPaidOnce(page, people);
});

test("quitting right after paying makes the one right request at the next launch", async ({
  world,
  open,
}) => {
  const people = await twoPeople(world);
  const page = await openForm(open, people);
  // A call that is merely held would be let through when its page closes.
  await page.evaluate(() => {
    const send = fetch;
    window.fetch = (call, options) => {
      if (!call.url?.endsWith("/confirm")) return send(call, options);
      window.isConfirming = true;
      return new Promise(() => {});
    };
  });
  await payButton(page).click();
  await expect.poll(() => page.evaluate("window.isConfirming")).toBe(true);
  const restarted = await page.context().newPage();
  await page.close();
  expect(await requestsOf(people.owner)).toEqual([]);

  await restarted.goto("/app/");
  await expect(shown(restarted, "Your request was sent.")).toBeVisible();
  await expectPaidOnce(restarted, people);
});

testAlone(
  "a purchase made while the server is down stays unfinished until it is recorded",
  async ({ world, open }) => {
    const people = await twoPeople(world);
    const page = await openForm(open, people);
    const held = new Promise((hold) => page.route(CONFIRM, hold, { times: 1 }));
    await payButton(page).click();
    const confirmation = await held;
    await world.pause();
    await confirmation.continue();
    await expect(shown(page, "Paid, not sent yet")).toBeVisible();
    await expect(payButton(page)).toBeHidden();
    expect(await unfinishedIn(page, people.owner)).toHaveLength(1);

    await world.resume();
    await expect(status(page, "Paid")).toBeVisible({ timeout: 40_000 });
    await expectPaidOnce(page, people);
  },
);

test("one purchase reported twice at once is counted once", async ({ world, open }) => {
  const people = await twoPeople(world);
  const page = await payUnheard(open, people);
  await page.unrouteAll();
  const twin = await page.context().newPage();
  let release: () => void;
  const bothSent = new Promise<void>((resolve) => {
    release = resolve;
  });
  const senders = new Set();
  await page.context().route(CONFIRM, async (route) => {
    if (senders.add(route.request().frame()).size === 2) release();
    await bothSent;
    await route.continue();
  });

  await Promise.all([page.reload(), twin.goto("/app/")]);
  await bothSent;
  await expect(status(page, "Paid")).toBeVisible();
  await expectPaidOnce(twin, people);
});

test("a confirmation whose reply is lost is sent again, and counted once", async ({
  world,
  open,
}) => {
  const people = await twoPeople(world);
  const page = await openForm(open, people);
  await loseNextReply(page, CONFIRM);
  await payButton(page).click();
  await expect(shown(page, "Paid, not sent yet")).toBeVisible();
  await page.reload();
  await expectPaidOnce(page, people);
});

test("a purchase that waits for approval says so, and makes one request once approved", async ({
  world,
  open,
}) => {
  const people = await twoPeople(world);
  const page = await openForm(open, people);
  await sandboxWill(page, "Wait");
  await payButton(page).click();
  await expect(shown(page, "Waiting for approval")).toBeVisible();
  await expect(payButton(page)).toBeHidden();

  await page.goto("/app/");
  await tab(page, "Requests").click();
  await expect(shown(page, "Waiting for approval")).toBeVisible();
  expect(await requestsOf(people.owner)).toEqual([]);
  await button(page, "Approve in the sandbox").click();
  await expect(status(page, "Paid")).toBeVisible();
  await expect(shown(page, "Waiting for approval")).toBeHidden();
  await expectPaidOnce(page, people);
});

test("an unconfirmed purchase waits for the account that made it", async ({ world, open }) => {
  const people = await twoPeople(world);
  const page = await payUnheard(open, people);
  const launchAs = async ({ token, me }) => {
    await page.goto("/health");
    await page.unrouteAll();
    await page.evaluate((session) => void Object.assign(localStorage, session), {
      "session-token": token,
      "session-user": JSON.stringify(me),
    });
    await page.goto("/app/");
    await tab(page, "Requests").click();
  };

  await launchAs(await world.join());
  await expect(button(page, "Find a designer")).toBeVisible();
  await expect(shown(page, "Paid, not sent yet")).toBeHidden();
  expect(await requestsOf(people.owner)).toEqual([]);

  await launchAs(people.owner);
  await expectPaidOnce(page, people);
});

test("a price that changed since the form opened is shown before anything is charged", async ({
  world,
  open,
}) => {
  const people = await twoPeople(world);
  const page = await openForm(open, people);
  await expect(payButton(page)).toBeEnabled();
  await people.designer.put("/me/designer", { priceTierId: "tier_5" });
  await payButton(page).click();
  await expect(shown(page, "price has just changed")).toBeVisible();
  await expect(button(page, "Pay $49.99")).toBeEnabled();
  expect(await unfinishedIn(page, people.owner)).toEqual([]);
});

test("paying is disabled offline, with a message", async ({ world, open }) => {
  const page = await openForm(open, await twoPeople(world));
  await expect(payButton(page)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(payButton(page)).toBeDisabled();
  await expect(shown(page, "Reconnect to pay")).toBeVisible();
  await page.context().setOffline(false);
  await expect(payButton(page)).toBeEnabled();
});

test("a visitor is invited to post, and then picks one of their own unfinished dilemmas", async ({
  world,
  open,
}) => {
  const { designer } = await twoPeople(world);
  const visitor = await world.join();
  const page = await open(visitor, `/requests/new?designerId=${designer.id}`);
  await expect(button(page, "Post a dilemma")).toBeVisible();

  const hall = await publish(visitor, { title: "A dark hall" });
  await publish(visitor, { title: "A bare porch" });
  const finished = await publish(visitor, { title: "A finished loft" });
  for (const step of ["in_progress", "done"]) {
    await visitor.put(`/dilemmas/${finished.id}/status`, { status: step });
  }
  await page.reload();
  await expect(page.getByRole("radiogroup", { name: "Dilemma" }).getByRole("radio")).toHaveCount(2);
  await expect(payButton(page)).toBeDisabled();
  await page.getByRole("radio", { name: hall.title }).click();
  await payButton(page).click();
  await expect(status(page, "Paid")).toBeVisible();
  expect(await requestsOf(visitor)).toMatchObject([{ dilemmaId: hall.id }]);
});
