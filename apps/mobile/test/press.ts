import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for a control, presses it, and lets what follows at once be drawn. */
export const press = async (name, role = "button") => {
  const control = await screen.findByRole(role, { name });
  // A handler's promise is dropped, since it may be waiting for the test's next press.
  await act(async () => void fireEvent.press(control));
};
