import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "@test/fake-router";
import { calls, callsTo, page, refusal, serve } from "@test/fake-server";
import { ME, person } from "@test/people";
import { press } from "@test/press";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as z from "zod";
import { useSession } from "@/lib/auth/session";
import { chooseLanguage } from "@/lib/i18n/i18n";
import { accountSlot } from "@/lib/storage/account-storage";
import { BlockedScreen } from "./BlockedScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { InterestsScreen } from "./InterestsScreen";
import { SettingsScreen } from "./SettingsScreen";

test("the theme and language apply at once, and are remembered", async () => {
  serve({ "GET /config": { contact: "help@example.test" } });
  renderScreen(<SettingsScreen />);
  await screen.findByText("help@example.test");
  await press("Light", "radio");
  await press("Français", "radio");
  expect(await screen.findByRole("radio", { name: "Clair" })).toBeChecked();
  expect(await AsyncStorage.multiGet(["appearance", "language"])).toEqual([
    ["appearance", "light"],
    ["language", "fr"],
  ]);
  await act(() => chooseLanguage("en"));
});

test("saving interests updates the person and goes back", async () => {
  serve({ "PATCH /me": ({ body }) => ({ ...ME, ...body }) });
  renderScreen(<InterestsScreen />);
  await press("Japandi", "checkbox");
  await press("Save");
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(useSession.getState().user.styles).toEqual(["japandi"]);
});

describe("blocked people", () => {
  beforeEach(() => serve({ "GET /me/blocked": page([person("rude")]) }));

  test("unblocking takes the person off the list", async () => {
    serve({ "DELETE /users/:id/block": () => serve({ "GET /me/blocked": page([]) }) });
    renderScreen(<BlockedScreen />);
    await press("Unblock @rude");
    await screen.findByText("@rude is unblocked.");
    expect(screen.getByText(/haven’t blocked anyone/)).toBeOnTheScreen();
    expect(callsTo("DELETE /users/:id/block")[0].params).toEqual({ id: "id-of-rude" });
  });

  test("a failed unblock says so, and leaves them there", async () => {
    serve({ "DELETE /users/:id/block": refusal("internal") });
    renderScreen(<BlockedScreen />);
    await press("Unblock @rude");
    await screen.findByText(/went wrong on our side/);
    expect(await screen.findByText("@rude")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  const drafts = accountSlot("drafts", z.string());
  const credit = { amountMinor: 499, currency: "USD" };
  const changes = () => calls.filter(({ route }) => !route.startsWith("GET"));

  const open = async ({ totals = [], credits = [], sent = [] } = {}) => {
    await Promise.all([drafts.write(ME.id, "mine"), drafts.write("someone-else", "theirs")]);
    serve({
      "GET /me/ledger": { ...page([]), totals },
      "GET /me/billing": { stores: [], credits },
      "GET /requests": page(sent),
      "GET /me/designer": { payoutContact: "" },
      "PUT /me/designer": {},
      "DELETE /me": { ok: true },
    });
    renderScreen(<DeleteAccountScreen />);
    await screen.findByRole("button", { name: "Delete my account", disabled: false });
  };

  test("shows what is owed, saves the contact first, and wipes this account's drafts", async () => {
    const totals = [{ currency: "USD", payable: 1400, pending: 699, paidOut: 5000 }];
    await open({ totals, credits: [credit, credit] });
    expect(screen.getAllByText(/^\$/).map(({ props }) => props.children)).toEqual([
      "$14.00",
      "$6.99",
      "$9.98",
    ]);
    fireEvent.changeText(screen.getByLabelText("Payout contact"), "pay@example.test");
    await press("Delete my account");
    await press("Delete for good");
    await screen.findByText("Your account is deleted.");

    expect(changes()).toMatchObject([
      { route: "PUT /me/designer", body: { payoutContact: "pay@example.test" } },
      { route: "DELETE /me" },
    ]);
    expect(useSession.getState().token).toBeUndefined();
    expect(await drafts.read(ME.id)).toBeUndefined();
    expect(await drafts.read("someone-else")).toBe("theirs");
  });

  test("warns when a refund could have nowhere to go, and Cancel changes nothing", async () => {
    await open({ sent: [{ status: "paid" }] });
    await press("Delete my account");
    await screen.findByText(/You gave no payout contact/);
    await press("Cancel");
    expect(changes()).toEqual([]);
  });

  test("a failure keeps the sign-in and the drafts", async () => {
    await open();
    expect(screen.queryByLabelText("Payout contact")).toBeNull();
    serve({ "DELETE /me": refusal("internal") });
    await press("Delete my account");
    await press("Delete for good");
    await screen.findByText(/went wrong on our side/);
    expect(useSession.getState().token).toBeDefined();
    expect(await drafts.read(ME.id)).toBe("mine");
  });
});
