import { BY_CURSOR } from "@dfc/client/paging";
import { listNotificationsInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { renderScreen, setOnline } from "@test/render-screen";
import { fireEvent, screen } from "@testing-library/react-native";
import Bell from "lucide-react-native/icons/bell";
import { FlatList } from "react-native";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { PagedList } from "./PagedList";

const List = () => (
  <Screen title="List">
    <PagedList
      query={useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...BY_CURSOR })}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={{ icon: Bell, message: "Nothing yet" }}
    />
  </Screen>
);

test("follows the cursor at the end of the list, and sends none for the first page", async () => {
  serve({
    "GET /notifications": ({ query }) =>
      query.cursor ? page([{ id: "second" }]) : page([{ id: "first" }], "next"),
  });
  renderScreen(<List />);
  await screen.findByText("first");
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await screen.findByText("second");
  expect(callsTo("GET /notifications").map(({ query }) => query)).toEqual([{}, { cursor: "next" }]);
});

test("a failed load says why, and can be tried again", async () => {
  serve({ "GET /notifications": refusal("internal") });
  renderScreen(<List />);
  await screen.findByText("Something went wrong on our side. Try again.");
  serve({ "GET /notifications": page([]) });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
});

test("offline with nothing saved, it says so and loads when the network returns", async () => {
  serve({ "GET /notifications": page([{ id: "first" }]) });
  setOnline(false);
  renderScreen(<List />);
  await screen.findByText(/hasn’t been saved on your device/);
  setOnline(true);
  expect(await screen.findByText("first")).toBeOnTheScreen();
});
