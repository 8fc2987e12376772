import { router } from "@test/fake-router";
import { callsTo, page, serve } from "@test/fake-server";
import { renderScreen } from "@test/render-screen";
import { designer } from "@test/reputation";
import { fireEvent, screen } from "@testing-library/react-native";
import { paths } from "@/shared/navigation/paths";
import { DesignersScreen } from "./DesignersScreen";

const openWith = (listDesigners) => {
  serve({ "GET /designers": listDesigners, "GET /designers/rising": page([]) });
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

test("an empty directory invites the viewer to be its first designer", async () => {
  openWith(page([]));
  fireEvent.press(await screen.findByRole("button", { name: "Become a designer" }));
  expect(router.push).toHaveBeenCalledWith(paths.designerSettings);
});
