import { dilemma } from "@test/dilemmas";
import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { renderScreen } from "@test/render-screen";
import { request } from "@test/requests";
import { fireEvent, screen } from "@testing-library/react-native";
import { RequestScreen } from "./RequestScreen";

const AS_DESIGNER = { role: "designer", earningMinor: 699 };

const show = (shown, replies = {}) => {
  serve({
    "GET /requests/:id": shown,
    "GET /requests": page([]),
    "GET /requests/:id/messages": page([]),
    "GET /dilemmas/:id": dilemma({ brief: { budget: "£900", measurements: "", mustKeep: "" } }),
    ...replies,
  });
  renderScreen(<RequestScreen />, { params: { id: "request" } });
};

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("a designer sees the pay, the deadline and the brief, accepts, and goes on to deliver", async () => {
  show(request(AS_DESIGNER), {
    "POST /requests/:id/accept": request({ ...AS_DESIGNER, status: "accepted" }),
  });
  expect(await screen.findByText(/Earn \$6\.99 by delivering within 3 days/)).toBeOnTheScreen();
  expect(screen.getByText("48 h to accept")).toBeOnTheScreen();
  expect(await screen.findByText("£900")).toBeOnTheScreen();
  await press("Accept");
  await press("Deliver");
  expect(router.push).toHaveBeenCalledWith("/requests/request/deliver");
});

test("accepting a request that has just ended shows how it ended", async () => {
  show(request(AS_DESIGNER), { "POST /requests/:id/accept": refusal("request_ended") });
  await screen.findByLabelText("Status: New");
  const refund = { state: "refunded", reason: "cancelled" };
  serve({
    "GET /requests/:id": request({ ...AS_DESIGNER, status: "refunded", deadline: null, refund }),
  });
  await press("Accept");
  expect(await screen.findByLabelText("Status: Cancelled, Refunded")).toBeOnTheScreen();
});

test("a missed deadline tells the designer what it cost", async () => {
  const refund = { state: "refunded", reason: "overdue" };
  show(request({ ...AS_DESIGNER, status: "refunded", deadline: null, refund }));
  expect(await screen.findByText(/cost you 20 reputation points/)).toBeOnTheScreen();
});

test("an App Store payment comes back as a credit, with Apple's own refund beside it", async () => {
  show(
    request({
      status: "expired",
      deadline: null,
      refund: { state: "credited", reason: "expired" },
    }),
  );
  expect(await screen.findByLabelText("Status: Expired, Credited")).toBeOnTheScreen();
  expect(screen.getByText(/Your \$9\.99 is now a credit/)).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "Ask Apple for a refund" })).toBeOnTheScreen();
});

test("a delivery outlives its designer, and a failed rating keeps the review", async () => {
  const feedback = {
    body: "Go sage.",
    images: [],
    deliveredAt: new Date().toISOString(),
    rating: null,
    review: "",
  };
  show(request({ status: "delivered", deadline: null, other: null, feedback }), {
    "PUT /requests/:id/rating": refusal("internal"),
  });
  expect(await screen.findByText("Go sage.")).toBeOnTheScreen();
  expect(screen.getByText("Former member")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("radio", { name: "5 stars out of 5" }));
  fireEvent.changeText(screen.getByLabelText("Review (optional)"), "Spot on.");
  await press("Send rating");
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(callsTo("PUT /requests/:id/rating")[0].body).toEqual({ rating: 5, review: "Spot on." });
  expect(screen.getByLabelText("Review (optional)")).toHaveDisplayValue("Spot on.");
});
