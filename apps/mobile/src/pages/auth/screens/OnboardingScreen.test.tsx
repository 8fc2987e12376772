import { callsTo, refusal, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useSession } from "@/lib/auth/session";
import { OnboardingScreen } from "./OnboardingScreen";

const submit = (handle) => {
  renderScreen(<OnboardingScreen />, { me: { isNew: true } });
  fireEvent.changeText(screen.getByLabelText("Handle"), handle);
  fireEvent.press(screen.getByRole("checkbox", { name: "Japandi" }));
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
};

test("saves a cleaned handle with the interests, and ends onboarding", async () => {
  serve({ "PATCH /me": ME });
  submit(" @New_Name");
  await waitFor(() => expect(useSession.getState().user.isNew).toBe(false));
  expect(callsTo("PATCH /me")[0].body).toEqual({
    handle: "new_name",
    styles: ["japandi"],
    stores: [],
  });
});

test("a handle that is too short is never sent", async () => {
  submit("ab");
  expect(await screen.findByRole("alert")).toHaveTextContent(/3/);
  expect(callsTo("PATCH /me")).toEqual([]);
});

test("a taken handle shows beside the field, and nothing is lost", async () => {
  serve({ "PATCH /me": refusal("handle_taken") });
  submit("taken");
  expect(await screen.findByRole("alert")).toHaveTextContent("That handle is taken.");
  expect(screen.getByLabelText("Handle")).toHaveDisplayValue("taken");
  expect(screen.getByRole("checkbox", { name: "Japandi" })).toBeChecked();
});
