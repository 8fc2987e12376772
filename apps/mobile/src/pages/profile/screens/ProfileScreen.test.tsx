import { card } from "@test/cards";
import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { ME, person } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { EditProfileScreen } from "./EditProfileScreen";
import { ProfileScreen } from "./ProfileScreen";

const DESIGNER = {
  ...ME,
  ...person("demo_designer", { isDesigner: true }),
  designer: { priceTierId: "tier_3", turnaroundDays: 2, accepting: true },
};

const showDesigner = () => {
  serve({
    "GET /users/:id": DESIGNER,
    "GET /users/:id/dilemmas": page([card("Tiles")]),
    "POST /reports": { ok: true },
  });
  renderScreen(<ProfileScreen />, { params: { id: DESIGNER.id } });
};

test("a designer's profile has their price and leads to a request", async () => {
  showDesigner();
  expect(await screen.findByText("$19.99")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Request feedback" }));
  expect(router.push).toHaveBeenCalledWith(`/requests/new?designerId=${DESIGNER.id}`);
});

test("a person can be reported from the menu", async () => {
  showDesigner();
  for (const name of ["More actions", "Report", "Abuse"])
    fireEvent.press(await screen.findByRole("button", { name }));
  await waitFor(() =>
    expect(callsTo("POST /reports")).toMatchObject([
      { body: { targetType: "user", targetId: DESIGNER.id, reason: "abuse" } },
    ]),
  );
});

test("a taken handle shows beside its field, and the bio is kept", async () => {
  serve({ "PATCH /me": refusal("handle_taken", { handle: "That handle is taken." }) });
  renderScreen(<EditProfileScreen />);
  fireEvent.changeText(screen.getByLabelText("Bio"), "Fond of green.");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(await screen.findByText("That handle is taken.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Fond of green.");
});
