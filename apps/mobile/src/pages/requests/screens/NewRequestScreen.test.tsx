import { dilemma } from "@test/dilemmas";
import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { emitLive } from "@test/fake-socket";
import {
  approveDeferred,
  isApple,
  native,
  resetStore,
  STORE,
  store,
  storePurchase,
} from "@test/fake-store";
import { ME, person } from "@test/people";
import { press as pressNow } from "@test/press";
import { renderScreen, setOnline } from "@test/render-screen";
import { request } from "@test/requests";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { useCheckoutsByUser } from "@/lib/billing/checkouts";
import { RequestsInBackground } from "@/pages/requests/components/requests-in-background/RequestsInBackground";
import { NewRequestScreen } from "./NewRequestScreen";

jest.mock("expo-iap/build/ExpoIapModule", () => require("@test/fake-store").nativeModule);
jest.mock("expo-linking", () => ({ openURL: jest.fn(), createURL: (path) => path }));

const CONFIRM = "POST /orders/:id/confirm";
const PAY = "Pay 10,99 €";
const dilemmaId = "0b9f7c1e-5a42-4d7b-9c3e-2f6a8d1b4e70";
const CREDIT = { priceTierId: "tier_2", amountMinor: 999, currency: "USD" };
const studio = {
  ...person("studio", { isDesigner: true }),
  designer: { priceTierId: "tier_2", turnaroundDays: 3, accepting: true },
};
const made = ({ params }) => request({ dilemmaId, id: `for-${params.id}` });

const App = () => (
  <>
    <RequestsInBackground />
    <NewRequestScreen />
  </>
);

const launch = (replies = {}) => {
  const mine = dilemma({ id: dilemmaId, owner: ME });
  serve({
    "GET /me/billing": { stores: [STORE], credits: [] },
    "GET /users/:id": studio,
    "GET /users/:id/dilemmas": page([{ ...mine, cover: null }]),
    "GET /dilemmas/:id": mine,
    "GET /requests": page([]),
    "POST /orders": ({ body }) => ({ ...CREDIT, id: body.id }),
    [CONFIRM]: made,
    ...replies,
  });
  renderScreen(<App />, { params: { designerId: studio.id, dilemmaId: mine.id } });
};

const press = async (name) => {
  await screen.findByRole("button", { name, disabled: false });
  await pressNow(name);
};

const expectRequestOpened = async () => {
  const opened = () => [[`/requests/for-${callsTo("POST /orders").at(-1).body.id}`]];
  await waitFor(() => expect(router.replace.mock.calls).toEqual(opened()));
  await waitFor(() => expect(store.held).toEqual([]));
};

beforeEach(() => {
  resetStore();
  useCheckoutsByUser.setState({}, true);
});

test("the order is made, the store charges its own price, and the server confirms before the finish", async () => {
  const heldAtConfirm = [];
  launch({
    [CONFIRM]: (call) => {
      heldAtConfirm.push(...store.held);
      return made(call);
    },
  });
  fireEvent.changeText(await screen.findByLabelText("Note to the designer"), " Warm it up. ");
  expect(await screen.findByText(isApple ? /you get a credit/ : /A full refund/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/a refund from us is a credit/)).toHaveLength(isApple ? 1 : 0);
  await press(PAY);

  await expectRequestOpened();
  expect(callsTo("POST /orders")).toMatchObject([
    { body: { dilemmaId, designerId: studio.id, note: "Warm it up.", keepPrivate: false } },
  ]);
  const [{ id, purchaseToken }] = heldAtConfirm;
  expect(callsTo(CONFIRM)[0].body).toEqual({ store: STORE, storeTransactionId: id, purchaseToken });
  expect(screen.queryByText("Sandbox store")).toBeNull();
});

test("while the server can't reach the store, the purchase is kept and can't be paid again", async () => {
  launch({ [CONFIRM]: refusal("store_unavailable") });
  await press(PAY);
  expect(await screen.findByText("Paid, not sent yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: PAY })).toBeNull();
  expect(store.held).toHaveLength(1);

  serve({ [CONFIRM]: made });
  await emitLive({ type: "ready" });
  await expectRequestOpened();
});

test("closing the app on the store's sheet still shows the payment at the next launch", async () => {
  native.requestPurchase.mockImplementationOnce(() => new Promise(() => {}));
  launch();
  await press(PAY);
  await waitFor(() => expect(native.requestPurchase).toHaveBeenCalled());
  screen.unmount();
  useCheckoutsByUser.setState({}, true);
  store.held.push(storePurchase(callsTo("POST /orders")[0].body.id, ME.id));

  launch({ [CONFIRM]: refusal("store_unavailable") });
  expect(await screen.findByText("Paid, not sent yet")).toBeOnTheScreen();
});

test("a late approval opens the request", async () => {
  store.answer = "pending";
  launch();
  await press(PAY);
  expect(await screen.findByText("Waiting for approval")).toBeOnTheScreen();
  expect(callsTo(CONFIRM)).toEqual([]);
  await act(async () => approveDeferred());
  await expectRequestOpened();
});

test("a purchase that the server turns down is reported, and left for the store to refund", async () => {
  launch({ [CONFIRM]: refusal("purchase_invalid") });
  await press(PAY);
  expect(await screen.findByText("Purchase not confirmed")).toBeOnTheScreen();
  expect(store.held).toHaveLength(1);
});

test("at launch, a refunded purchase is finished, and another account's is kept", async () => {
  const foreign = storePurchase("theirs", "someone-else");
  store.held.push(foreign, storePurchase("refunded", ME.id));
  launch({
    [CONFIRM]: ({ params }) => refusal(params.id === "theirs" ? "not_found" : "purchase_cancelled"),
  });
  await waitFor(() => expect(store.held).toEqual([foreign]));
  expect(router.replace).not.toHaveBeenCalled();
});

test("a credit is explained and used first, without the store", async () => {
  launch({
    "GET /me/billing": { stores: [STORE], credits: [CREDIT] },
    "POST /orders/:id/use-credit": made,
  });
  expect(await screen.findByText(/You have a credit for this price/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("link", { name: "Ask Apple for a refund" }));
  expect(openURL).toHaveBeenCalledWith("https://reportaproblem.apple.com/");
  await press("Pay with my credit");
  await expectRequestOpened();
  expect(native.requestPurchase).not.toHaveBeenCalled();
});

test.each([
  [
    "the server takes no payments from this store",
    { stores: [], credits: [] },
    /doesn’t take payments from this phone/,
  ],
  ["the store can't be reached", { stores: [STORE], credits: [] }, /The store can’t sell this/],
])("when %s, it says so before an order is made", async (_case, billing, message) => {
  store.isReachable = false;
  launch({ "GET /me/billing": billing });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay $9.99" })).toBeDisabled();
});

test("a refused order charges nothing", async () => {
  launch({ "POST /orders": refusal("dilemma_done") });
  await press(PAY);
  expect(await screen.findByText(/This dilemma is done/)).toBeOnTheScreen();
  expect(native.requestPurchase).not.toHaveBeenCalled();
});

test("a note past the limit shows its error, and makes no order", async () => {
  launch();
  fireEvent.changeText(await screen.findByLabelText("Note to the designer"), "x".repeat(501));
  await press(PAY);
  expect(await screen.findByText(/500 characters/)).toBeOnTheScreen();
  expect(callsTo("POST /orders")).toEqual([]);
});

test("a request that is already open is offered instead, and offline nothing can be paid", async () => {
  launch({ "GET /requests": page([request({ dilemmaId })]) });
  await press("View it");
  expect(router.replace).toHaveBeenCalledWith("/requests/request");
  await setOnline(false);
  expect(screen.getByRole("button", { name: /^Pay/ })).toBeDisabled();
});
