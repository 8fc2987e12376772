import { dilemma } from "@test/dilemmas";
import { router } from "@test/fake-router";
import { callsTo, page, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { designer } from "@test/reputation";
import { fireEvent, screen } from "@testing-library/react-native";
import { AskDesignerButton } from "./AskDesignerButton";

const DESIGNERS = [
  designer("proven", { styles: ["japandi"], bestStyles: [{ style: "japandi", points: 120 }] }),
  designer("listed", { styles: ["japandi"] }),
  designer("rated", { ratingAvg: 4.8, ratingCount: 40 }),
  designer("helpful", { ratingAvg: 5, ratingCount: 1, peopleHelped: 2 }),
  designer("fresh"),
  designer(ME.handle),
];

const openSheet = async (shown) => {
  serve({ "GET /designers": page(DESIGNERS) });
  renderScreen(<AskDesignerButton dilemma={shown} />);
  fireEvent.press(screen.getByRole("button", { name: "Ask a designer" }));
  return screen.findByRole("link", { name: "@proven" });
};

test("the owner sees why each designer fits, and goes on with this dilemma", async () => {
  await openSheet(dilemma({ owner: ME }));
  expect(callsTo("GET /designers")[0].query).toEqual({ forStyles: "japandi", accepting: "true" });
  for (const reason of [
    "120 points for Japandi advice",
    "Works in Japandi",
    "Rated 4.8 by 40 clients",
    "Has helped 2 people",
    "Delivers within 3 days",
  ]) {
    expect(screen.getByText(reason)).toBeOnTheScreen();
  }
  expect(screen.queryByText(`@${ME.handle}`)).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Ask @proven" }));
  expect(router.push).toHaveBeenCalledWith("/requests/new?designerId=id-of-proven&dilemmaId=sofa");
});

test("a card opens the profile, which keeps the owner's dilemma", async () => {
  fireEvent.press(await openSheet(dilemma({ owner: ME })));
  expect(router.push).toHaveBeenCalledWith("/people/id-of-proven?dilemmaId=sofa");
});

test("anyone else goes on to pick a dilemma of their own", async () => {
  await openSheet(dilemma());
  fireEvent.press(screen.getByRole("button", { name: "Ask @proven" }));
  expect(router.push).toHaveBeenCalledWith("/requests/new?designerId=id-of-proven");
});

test("a dilemma that is done offers no designer", () => {
  renderScreen(<AskDesignerButton dilemma={dilemma({ status: "done" })} />);
  expect(screen.queryByRole("button")).toBeNull();
});
