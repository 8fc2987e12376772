import { DAY_MS, HOUR_MS } from "@dfc/rules/time";
import { publish } from "@dfc/server/test/dilemmas";
import { deliver, pay } from "@dfc/server/test/requests";
import { button, shown, tab } from "./support/controls";
import { expect, test, testAlone } from "./support/fixtures";
import { loseNextReply, untilLive } from "./support/network";
import { status, twoPeople } from "./support/requests";

/** A paid request, open on both people's phones. */
const openPaidRequest = async (world, open) => {
  const people = await twoPeople(world);
  const request = await pay(people.owner, people.designer, people.dilemma);
  const home = await open(people.owner, `/requests/${request.id}`);
  const studio = await open(people.designer, `/requests/${request.id}`);
  await expect(status(home, "Paid")).toBeVisible();
  await expect(status(studio, "New")).toBeVisible();
  for (const page of [home, studio]) await untilLive(page);
  return { ...people, request, home, studio };
};

const write = async (page, text) => {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await button(page, "Send").click();
};

testAlone(
  "check 7: a request left for 48 h shows expired and refunded, and its entry is reversed",
  async ({ world, open }) => {
    const { home, studio } = await openPaidRequest(world, open);
    await world.advance(45 * HOUR_MS);
    await home.reload();
    await expect(shown(home, "3 h to accept")).toBeVisible();
    await untilLive(home);

    await world.advance(3 * HOUR_MS);
    for (const page of [home, studio])
      await expect(status(page, "Expired, Refunded")).toBeVisible();
    await expect(shown(home, "Your $9.99 has been refunded.")).toBeVisible();
    await expect(button(studio, "Accept")).toBeHidden();
    await studio.goto("/app/settings/designer");
    await expect(studio.getByRole("link", { name: /\$6\.99, Reversed/ })).toBeVisible();
    await expect(studio.getByLabel("Pending: $0.00")).toBeVisible();
  },
);

test("a decline shows its reason and the refund at once", async ({ world, open }) => {
  const { home, studio } = await openPaidRequest(world, open);
  await button(studio, "Decline").click();
  await studio.getByRole("textbox", { name: "Reason (optional)" }).fill("I only do gardens.");
  await button(studio, "Decline and refund").click();

  for (const page of [home, studio]) await expect(status(page, "Declined, Refunded")).toBeVisible();
  await expect(studio.getByRole("dialog")).toBeHidden();
  await expect(shown(home, "I only do gardens.")).toBeVisible();
  await expect(home.getByRole("textbox", { name: "Message" })).toBeHidden();
});

test("the requester can cancel until the designer accepts", async ({ world, open }) => {
  const { owner, designer, dilemma, home, studio } = await openPaidRequest(world, open);
  const second = await pay(
    owner,
    designer,
    await publish(owner, { title: `${dilemma.title} Again` }),
  );
  await button(home, "Cancel request").click();
  await button(home, "Cancel it").click();
  for (const page of [home, studio])
    await expect(status(page, "Cancelled, Refunded")).toBeVisible();

  await home.goto(`/app/requests/${second.id}`);
  await expect(button(home, "Cancel request")).toBeVisible();
  await untilLive(home);
  await button(studio, "Next request (1 open)").click();
  await button(studio, "Accept").click();
  await expect(button(studio, "Deliver")).toBeVisible();
  await expect(shown(home, "3 days to deliver")).toBeVisible();
  await expect(button(home, "Cancel request")).toBeHidden();
});

test("messages arrive live, and one whose reply is lost is sent once, after a restart too", async ({
  world,
  open,
}) => {
  const { home, studio } = await openPaidRequest(world, open);
  await write(studio, "How wide is the <b>alcove</b>?");
  await expect(home.getByRole("log")).toContainText("How wide is the <b>alcove</b>?");

  await loseNextReply(home, "**/messages");
  await write(home, "It is 96 cm.");
  await expect(shown(home, "can’t be reached")).toBeVisible();
  await home.reload();
  await expect(home.getByRole("textbox", { name: "Message" })).toHaveValue("It is 96 cm.");
  await button(home, "Send").click();
  await expect(home.getByRole("textbox", { name: "Message" })).toHaveValue("");
  for (const page of [home, studio]) {
    await expect(page.getByRole("log").getByText("It is 96 cm.")).toHaveCount(1);
  }
});

test("a delivery arrives live, and its one rating outlives a restart while unsent", async ({
  world,
  open,
}) => {
  const { designer, request, home, studio } = await openPaidRequest(world, open);
  await deliver(designer, request);
  await expect(shown(home, "Paint the alcoves sage.")).toBeVisible();

  await home.getByRole("radio", { name: "4 stars" }).click();
  await home.getByRole("textbox", { name: "Review (optional)" }).fill("Clear and quick.");
  await home.reload();
  await button(home, "Send rating").click();
  for (const page of [home, studio]) {
    await expect(page.getByRole("img", { name: "4 stars" })).toBeVisible();
    await expect(shown(page, "“Clear and quick.”")).toBeVisible();
  }
  await expect(button(home, "Send rating")).toBeHidden();
});

test("the Requests view puts what is due next first, and follows changes", async ({
  world,
  open,
}) => {
  const { owner, designer } = await twoPeople(world);
  const page = await open(designer, "/");
  await tab(page, "Requests").click();
  await expect(shown(page, "Requests for your feedback will show here")).toBeVisible();
  await untilLive(page);

  const ask = async (title) => pay(owner, designer, await publish(owner, { title }));
  await deliver(designer, await ask("Delivered room"));
  await designer.post(`/requests/${(await ask("Accepted room")).id}/accept`);
  await ask("Waiting room");
  const rows = page.getByRole("link", { name: /room/ });
  // The list recycles its rows, so their order is where they are drawn.
  const titles = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent.match(/[A-Z][a-z]+ room/)[0]),
    );
  await expect.poll(titles).toEqual(["Waiting room", "Accepted room", "Delivered room"]);

  await page.getByRole("radio", { name: "Sent" }).click();
  await expect(button(page, "Find a designer")).toBeVisible();
});

test("a third person finds nothing at a request's address", async ({ world, open }) => {
  const { owner, designer, dilemma } = await twoPeople(world);
  const { id } = await pay(owner, designer, dilemma);
  const page = await open(await world.join(), `/requests/${id}`);
  await expect(shown(page, "This is no longer available.")).toBeVisible();
});

testAlone(
  "a member becomes a designer, sets terms, and sees an earning become payable",
  async ({ world, open }) => {
    const [owner, member] = await Promise.all([world.join(), world.join()]);
    const page = await open(member, "/settings/designer");
    await page.getByRole("radio", { name: "$19.99, You earn $13.99" }).click();
    await page.getByRole("switch", { name: "Designer mode" }).click();
    for (const days of ["4 days", "5 days"]) {
      await button(page, "Increase Turnaround").click();
      await expect(page.getByRole("group", { name: "Turnaround" })).toHaveText(days);
    }
    await page.getByRole("textbox", { name: "Payout contact" }).fill("pay@example.com");
    await button(page, "Save").click();
    await expect(shown(page, "Payout contact saved.")).toBeVisible();
    await expect
      .poll(() => member.get("/me/designer"))
      .toMatchObject({
        isDesigner: true,
        accepting: true,
        priceTierId: "tier_3",
        turnaroundDays: 5,
        payoutContact: "pay@example.com",
      });

    await untilLive(page);
    await deliver(member, await pay(owner, member, await publish(owner)));
    await expect(page.getByLabel("Pending: $13.99")).toBeVisible();
    await world.advance(14 * DAY_MS);
    await page.reload();
    await expect(page.getByLabel("Payable: $13.99")).toBeVisible();
  },
);
