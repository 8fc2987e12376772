import { comment, POLL, publish, voteFor } from "@dfc/server/test/dilemmas";
import { becomeDesigner, pay } from "@dfc/server/test/requests";
import { button, shown, tab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { untilLive } from "./support/network";

const item = (page, text) => page.getByRole("link", { name: text });

test("notifications arrive live, count on the badge and open their targets", async ({
  world,
  open,
}) => {
  const [owner, fan, voter] = await Promise.all([world.join(), world.join(), world.join()]);
  const dilemma = await publish(owner, { poll: POLL });
  await fan.put(`/users/${owner.id}/follow`);
  const page = await open(owner, "/notifications");
  await expect(tab(page, "Notifications, 1 unread")).toBeVisible();
  await untilLive(page);

  await voteFor(fan, dilemma.poll, 0);
  await voteFor(voter, dilemma.poll, 1);
  await comment(fan, await publish(owner), "Move the lamp {{left}}.");
  const request = await pay(fan, await becomeDesigner(owner), await publish(fan));
  await expect(tab(page, "Notifications, 4 unread")).toBeVisible();
  await expect(item(page, "Your poll has 2 votes")).toBeVisible();

  await expect(item(page, "commented on your dilemma")).toContainText("“Move the lamp {{left}}.”");
  await item(page, "commented on your dilemma").click();
  await expect(page.getByRole("article", { name: `Comment by @${fan.handle}` })).toHaveAttribute(
    "aria-current",
    "true",
  );
  await button(page, "Back").click();
  await item(page, "started following you").click();
  await expect(page).toHaveURL(`/app/people/${fan.id}`);
  await button(page, "Back").click();
  await item(page, "paid for your feedback").click();
  await expect(page).toHaveURL(`/app/requests/${request.id}`);
  await page.goBack();
  await expect(tab(page, "Notifications, 1 unread")).toBeVisible();

  await button(page, "Mark all as read").click();
  await expect(tab(page, "Notifications")).toBeVisible();
  await expect.poll(() => owner.get("/notifications/unread")).toEqual({ count: 0 });
});

test("news is announced on other screens, and says so if its dilemma has since gone", async ({
  world,
  open,
}) => {
  const [owner, adviser] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publish(owner);
  await comment(adviser, dilemma);
  const page = await open(adviser, `/dilemmas/${dilemma.id}`);
  await untilLive(page, dilemma);
  await button(page, "Back").click();
  await tab(page, "Search").click();

  await owner.put(`/dilemmas/${dilemma.id}/status`, { status: "in_progress" });
  await expect(page.getByRole("status").filter({ hasText: "moved a dilemma" })).toBeVisible();
  await tab(page, "Notifications, 1 unread").click();
  await expect(item(page, "moved a dilemma to In progress")).toBeVisible();
  await owner.delete(`/dilemmas/${dilemma.id}`);
  await item(page, "moved a dilemma to In progress").click();
  await expect(shown(page, "This is no longer available.")).toBeVisible();
});

test("opening a dilemma reads its news, and so does watching it arrive", async ({
  world,
  open,
}) => {
  const [owner, fan] = await Promise.all([world.join(), world.join()]);
  const dilemma = await publish(owner);
  await fan.put(`/users/${owner.id}/follow`);
  await comment(fan, dilemma);
  const unread = async () => (await owner.get("/notifications/unread")).count;
  const page = await open(owner, `/dilemmas/${dilemma.id}`);
  await expect.poll(unread).toBe(1);

  await untilLive(page, dilemma);
  await comment(fan, dilemma, "And a taller lamp.");
  await expect(shown(page, "And a taller lamp.")).toBeVisible();
  await expect.poll(unread).toBe(1);
  await button(page, "Back").click();
  await expect(tab(page, "Notifications, 1 unread")).toBeVisible();
});
