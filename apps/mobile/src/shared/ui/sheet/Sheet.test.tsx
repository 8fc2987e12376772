import { renderScreen } from "@test/render-screen";
import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { Sheet } from "./Sheet";

const sheet = (isOpen) => <Sheet isOpen={isOpen} title="Options" onClose={() => {}} />;

test("opening a sheet puts away the keyboard that would cover it", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  renderScreen(sheet(false));
  expect(dismiss).not.toHaveBeenCalled();
  screen.rerender(sheet(true));
  await screen.findByRole("heading", { name: "Options" });
  expect(dismiss).toHaveBeenCalledTimes(1);
});
