import { card } from "@test/cards";
import { poll } from "@test/dilemmas";
import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TrendList } from "@/pages/home/components/trend-list/TrendList";
import { HomeScreen } from "./HomeScreen";

test("opens on Following, whose empty state asks to follow people, with Post at hand", async () => {
  serve({ "GET /feed/following": page([]) });
  renderScreen(<HomeScreen />);
  expect(await screen.findByText("Follow people to see their dilemmas here.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Post" }));
  expect(router.push).toHaveBeenCalledWith("/compose");
});

test("a card in For you opens its dilemma", async () => {
  serve({
    "GET /feed/following": page([]),
    "GET /feed/for-you": page([card("Tiles", { poll: poll({ voteCount: 1 }) })]),
  });
  renderScreen(<HomeScreen />);
  fireEvent.press(await screen.findByRole("tab", { name: "For you" }));
  fireEvent.press(await screen.findByText("1 vote"));
  expect(router.push).toHaveBeenCalledWith("/dilemmas/id-of-Tiles");
});

test("following a trend is undone when the server refuses", async () => {
  serve({
    "GET /feed/following": page([]),
    "GET /trending": { styles: [{ value: "rustic", score: 3 }], stores: [] },
    "PATCH /me": refusal("unavailable"),
  });
  renderScreen(<HomeScreen trending={<TrendList />} />, { me: { styles: ["modern"] } });
  fireEvent.press(await screen.findByRole("tab", { name: "Trending" }));
  fireEvent.press(await screen.findByRole("button", { name: "Follow Rustic" }));
  await waitFor(() =>
    expect(callsTo("PATCH /me")).toMatchObject([{ body: { styles: ["modern", "rustic"] } }]),
  );
  expect(await screen.findByRole("button", { name: "Follow Rustic" })).toBeOnTheScreen();
});
