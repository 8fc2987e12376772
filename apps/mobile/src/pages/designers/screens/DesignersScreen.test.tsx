import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { renderScreen } from "@test/render-screen";
import { designer } from "@test/reputation";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { paths } from "@/shared/navigation/paths";
import { DesignersScreen } from "./DesignersScreen";

const openWith = (listDesigners, listRising = page([])) => {
  serve({ "GET /designers": listDesigners, "GET /designers/rising": listRising });
  renderScreen(<DesignersScreen />, { me: { styles: ["japandi"] } });
};

test("the directory is ranked for the viewer's styles, and a card opens its profile", async () => {
  const colourist = designer("colourist");
  openWith(page([colourist]));
  fireEvent.press(await screen.findByRole("link", { name: "@colourist" }));
  expect(router.push).toHaveBeenCalledWith(paths.person(colourist.id));
  expect(callsTo("GET /designers")[0].query).toMatchObject({ forStyles: "japandi" });
});

test("a filter that matches nobody can be cleared", async () => {
  openWith(({ query }) => page(query.accepting ? [] : [designer("away", { accepting: false })]));
  expect(await screen.findByText("Not taking requests")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("checkbox", { name: "Taking requests" }));
  fireEvent.press(await screen.findByRole("button", { name: "Clear filters" }));
  expect(await screen.findByRole("link", { name: "@away" })).toBeOnTheScreen();
});

test("the list waits for the rising row above it, and shows even if that fails", async () => {
  let answer: (reply: Response) => void;
  const rising = new Promise((resolve) => {
    answer = resolve;
  });
  openWith(page([designer("colourist")]), () => rising);
  await waitFor(() => expect(queryClient.isFetching()).toBe(1));
  expect(screen.queryByText("@colourist")).toBeNull();
  answer(refusal("internal"));
  expect(await screen.findByText("@colourist")).toBeOnTheScreen();
});

test("an empty directory invites the viewer to be its first designer", async () => {
  openWith(page([]));
  fireEvent.press(await screen.findByRole("button", { name: "Become a designer" }));
  expect(router.push).toHaveBeenCalledWith(paths.designerSettings);
});
