import { card } from "@test/cards";
import { callsTo, page, serve } from "@test/fake-server";
import { person } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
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

test("with no handle typed, suggests people, who can be followed from the list", async () => {
  const cook = { ...person("demo_cook"), styles: ["rustic"], isFollowing: false };
  serve({ "GET /search/suggested-people": page([cook]), [`PUT /users/${cook.id}/follow`]: cook });
  renderScreen(<SearchScreen />, { params: { kind: "people" } });
  expect(await screen.findByText("Rustic")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Follow" }));
  expect(await screen.findByRole("button", { name: "Following" })).toBeOnTheScreen();
  await waitFor(() => expect(callsTo(`PUT /users/${cook.id}/follow`)).toHaveLength(1));
});
