import { expect, test } from "vitest";
import { ledgerOf, meet } from "#test/hiring";
import { order } from "#test/requests";
import { communityWithStores, tryConfirm } from "#test/stores";

const { community, apple, google } = await communityWithStores({
  APP_STORE_FEE_PERCENT: "15",
  GOOGLE_PLAY_FEE_PERCENT: "10",
});

test.each([
  ["the App Store", (ordered) => apple.buy(ordered), 850],
  ["Google Play", (ordered) => google.buy(ordered).claim, 900],
])("a sale on %s pays the fee that is set for it", async (_store, buy, grossMinor) => {
  const { owner, designer, dilemma } = await meet(community);
  const ordered = await order(owner, designer, dilemma);
  await tryConfirm(owner, ordered, await buy(ordered));
  expect(await ledgerOf(designer)).toMatchObject([{ grossMinor }]);
  expect((await designer.get("/me/designer")).storeFeePercent).toBe(15);
});
