import { card } from "@test/cards";
import { callsTo, page, serve } from "@test/fake-server";
import { person } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen } from "@testing-library/react-native";
import { SearchScreen } from "./SearchScreen";

test("uses a filter from the address, and ignores one that is not in the catalogue", async () => {
  serve({ "GET /search/dilemmas": page([card("Tiles")]) });
  renderScreen(<SearchScreen />, { params: { style: "rustic", store: "nowhere" } });
  expect(await screen.findByText("Tiles")).toBeOnTheScreen();
  expect(callsTo("GET /search/dilemmas")[0].query).toEqual({ q: "", style: "rustic" });
});

test("typing @ looks for people", async () => {
  serve({
    "GET /search/dilemmas": page([]),
    "GET /search/people": ({ query }) => page(query.q === "@demo" ? [person("demo_cook")] : []),
  });
  renderScreen(<SearchScreen />);
  fireEvent.changeText(screen.getByLabelText("Search"), "@demo ");
  expect(await screen.findByText("@demo_cook")).toBeOnTheScreen();
});
