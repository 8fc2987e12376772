import { calls, callsTo, page, refusal, serve } from "@test/fake-server";
import { resetStore, STORE, store, storePurchase } from "@test/fake-store";
import { ME } from "@test/people";
import { press } from "@test/press";
import { renderScreen } from "@test/render-screen";
import { request } from "@test/requests";
import { screen } from "@testing-library/react-native";
import { putCheckout, useCheckoutsByUser } from "@/lib/billing/checkouts";
import { DeleteAccountScreen } from "../screens/DeleteAccountScreen";

jest.mock("expo-iap/build/ExpoIapModule", () => require("@test/fake-store").nativeModule);

const CONFIRM = "POST /orders/:id/confirm";
const ORDER = "0b9f7c1e-5a42-4d7b-9c3e-2f6a8d1b4e70";

const noteCheckout = (step) =>
  putCheckout(ME.id, {
    orderId: ORDER,
    designerId: "d",
    designerHandle: "d",
    dilemmaId: "d",
    step,
  });

const startDeleting = async (confirmation?) => {
  serve({
    "GET /me/ledger": { ...page([]), totals: [] },
    "GET /me/billing": { stores: [STORE], credits: [] },
    "GET /requests": page([]),
    "GET /me/designer": { payoutContact: "" },
    "DELETE /me": { ok: true },
    ...(confirmation && { [CONFIRM]: confirmation }),
  });
  renderScreen(<DeleteAccountScreen />);
  await screen.findByRole("button", { name: "Delete my account", disabled: false });
  await press("Delete my account");
};

const finishDeleting = async () => {
  await press("Delete for good");
  await screen.findByText("Your account is deleted.");
};

beforeEach(() => {
  resetStore();
  useCheckoutsByUser.setState({ [ME.id]: [] }, true);
});

test("a paid purchase holds up deletion until it is recorded, and its refund is then at stake", async () => {
  store.held.push(storePurchase(ORDER, ME.id));
  await startDeleting(refusal("store_unavailable"));
  await screen.findByText(/A payment isn’t confirmed yet/);
  expect(screen.queryByRole("button", { name: "Delete for good" })).toBeNull();

  serve({
    [CONFIRM]: () => {
      serve({ "GET /requests": page([request()]) });
      return request();
    },
  });
  await press("Delete my account");
  await screen.findByText(/You gave no payout contact/);
  expect(store.held).toEqual([]);
  await finishDeleting();
  const changes = calls.map(({ route }) => route).filter((route) => !route.startsWith("GET"));
  expect(changes.slice(-2)).toEqual([CONFIRM, "DELETE /me"]);
});

test.each([
  ["waits for approval", "pending", true, /still waits for approval/],
  ["is paid, at a store that can't be reached,", "paid", false, /isn’t confirmed yet/],
])("a purchase that %s holds up deletion", async (_case, step, isReachable, message) => {
  store.isReachable = isReachable;
  await noteCheckout(step);
  await startDeleting();
  await screen.findByText(message);
  expect(screen.queryByRole("button", { name: "Delete for good" })).toBeNull();
});

test.each(["not_found", "purchase_invalid"])(
  "a purchase that can never be this account's (%s) doesn't, and stays unfinished",
  async (code) => {
    store.held.push(storePurchase(ORDER, ME.id));
    await startDeleting(refusal(code));
    await finishDeleting();
    expect(store.held).toHaveLength(1);
  },
);

test("a phone without a store can still delete an account", async () => {
  store.isReachable = false;
  await startDeleting();
  await finishDeleting();
  expect(callsTo("DELETE /me")).toHaveLength(1);
});
