import { callsTo, page, refusal, serve } from "@test/fake-server";
import { person } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DesignerSettingsScreen } from "./DesignerSettingsScreen";

const SETTINGS = {
  isDesigner: true,
  priceTierId: "tier_2",
  turnaroundDays: 3,
  accepting: true,
  payoutContact: "",
  storeFeePercent: 30,
};

const show = (replies) => {
  serve({
    "GET /me/designer": SETTINGS,
    "GET /me/ledger": { ...page([]), totals: [] },
    ...replies,
  });
  renderScreen(<DesignerSettingsScreen />);
};

test("a tier shows take-home pay after the store's fee, is chosen at once, and goes back if saving fails", async () => {
  let answer: (reply: Response) => void;
  show({
    "PUT /me/designer": () =>
      new Promise((resolve) => {
        answer = resolve;
      }),
  });
  const name = "$4.99, You earn $2.45";
  fireEvent.press(await screen.findByRole("radio", { name }));
  await screen.findByRole("radio", { name, checked: true });
  await waitFor(() => expect(answer).toBeDefined());
  answer(refusal("internal"));
  expect(await screen.findByRole("radio", { name: /^\$9\.99/, checked: true })).toBeOnTheScreen();
});

test("terms are chosen before designer mode is on, and saved with the switch", async () => {
  show({ "GET /me/designer": { ...SETTINGS, isDesigner: false }, "PUT /me/designer": SETTINGS });
  fireEvent.press(await screen.findByRole("radio", { name: /^\$19\.99/ }));
  fireEvent.press(screen.getByRole("button", { name: "Increase Turnaround" }));
  expect(screen.getByText(/at \$19\.99, within 4 days/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("switch", { name: "Designer mode" }));
  await waitFor(() =>
    expect(callsTo("PUT /me/designer").map(({ body }) => body)).toEqual([
      { isDesigner: true, priceTierId: "tier_3", turnaroundDays: 4 },
    ]),
  );
});

const entry = {
  id: "entry",
  requestId: "request",
  title: "Dark hallway",
  requester: person("robin"),
  kind: "earning",
  grossMinor: 1050,
  designerShareMinor: 735,
  currency: "JPY",
  state: "payable",
  isTest: false,
  payableAt: null,
  createdAt: "2027-01-01T00:00:00.000Z",
};

test("an earning names its dilemma and requester, unless they are gone", async () => {
  const gone = { ...entry, id: "gone", title: null, requester: null };
  show({ "GET /me/ledger": { ...page([entry, gone]), totals: [] } });
  await screen.findByRole("link", { name: "Dark hallway, ¥735, Payable" });
  expect(screen.getByText(/^@robin · /)).toBeOnTheScreen();
  expect(screen.getByText(/^Former member · /i)).toBeOnTheScreen();
});

test("earnings are totalled by currency, and stay in view with designer mode off", async () => {
  const totals = [
    { currency: "JPY", pending: 0, payable: 735, paidOut: 0 },
    { currency: "USD", pending: 0, payable: 0, paidOut: 245 },
  ];
  show({
    "GET /me/designer": { ...SETTINGS, isDesigner: false },
    "GET /me/ledger": { ...page([entry]), totals },
  });
  expect(await screen.findByLabelText("Payable: ¥735")).toBeOnTheScreen();
  expect(screen.getByLabelText("Paid out: $2.45")).toBeOnTheScreen();
  expect(screen.getByText(/Add a payout contact/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Payout contact")).toBeOnTheScreen();
});
