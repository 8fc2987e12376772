import { router } from "@test/fake-router";
import { page, serve } from "@test/fake-server";
import { person } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { reputation } from "@test/reputation";
import { fireEvent, screen } from "@testing-library/react-native";
import { ReputationScreen } from "./ReputationScreen";

const adviser = person("adviser");
const createdAt = "2026-01-01T00:00:00.000Z";
const dilemma = { id: "sofa", title: "Which sofa?" };

const open = (replies, view = undefined) => {
  serve({ "GET /users/:id": adviser, ...replies });
  renderScreen(<ReputationScreen />, { params: { id: adviser.id, view } });
};

test("the history says what a level still needs, what was capped and what is private", async () => {
  open({
    "GET /users/:id/reputation": reputation({ points: 15, peopleHelped: 1 }),
    "GET /users/:id/reputation/history": page([
      { id: "capped", kind: "credit", points: 5, dilemma, createdAt },
      { id: "unseen", kind: "owner_helpful", points: 10, dilemma: null, createdAt },
    ]),
  });
  expect(await screen.findByText("Private or removed")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /Which sofa\?/ })).toHaveTextContent(/limit reached/);
  expect(
    screen.getByText("10 more points and 1 more person helped to reach Contributor."),
  ).toBeOnTheScreen();
});

test("a designer's own line for private work opens its request", async () => {
  const request = { id: "request", title: "Dark hall" };
  open({
    "GET /users/:id/reputation": reputation(),
    "GET /users/:id/reputation/history": page([
      { id: "missed", kind: "missed", points: -20, dilemma: null, request, createdAt },
    ]),
  });
  fireEvent.press(await screen.findByRole("link", { name: /Dark hall/ }));
  expect(router.push).toHaveBeenCalledWith("/requests/request");
});

test("a link can open the reviews", async () => {
  const review = { id: "r", rating: 4, review: "Clear.", author: person("client") };
  open({ "GET /users/:id/reviews": page([{ ...review, dilemma, createdAt }]) }, "reviews");
  expect(await screen.findByText(/Clear\./)).toBeOnTheScreen();
  expect(screen.getByLabelText("4 stars out of 5")).toBeOnTheScreen();
});
