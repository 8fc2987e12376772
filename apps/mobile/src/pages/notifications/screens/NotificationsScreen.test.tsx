import { NOTIFICATION_TYPES } from "@dfc/rules/notifications";
import { REQUEST_ROLES } from "@dfc/rules/request-life";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { emitLive } from "@test/fake-socket";
import { person } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { i18n, LANGUAGES } from "@/lib/i18n/i18n";
import { useIncomingNotifications } from "../hooks/useIncomingNotifications";
import { sentenceOf } from "../wording";
import { NotificationsScreen } from "./NotificationsScreen";

jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  createURL: (path, { queryParams }) => ({ path, ...queryParams }),
}));

const notification = (changes = {}) => ({
  id: "n1",
  type: "comment",
  targetId: "t1",
  commentId: null,
  actor: person("adviser"),
  title: "Which sofa?",
  detail: null,
  role: null,
  count: null,
  read: false,
  createdAt: new Date().toISOString(),
  ...changes,
});

const Elsewhere = () => useIncomingNotifications() ?? null;

const serveInbox = (...items) =>
  serve({
    "GET /notifications": page(items),
    "GET /notifications/unread": { count: items.length },
    "POST /notifications/read": { ok: true },
  });

test.each([
  [
    { type: "comment", commentId: "c1" },
    { path: "/dilemmas/t1", comment: "c1" },
  ],
  [{ type: "follow" }, { path: "/people/t1" }],
  [{ type: "request_paid" }, { path: "/requests/t1" }],
])("%o opens its target through a link, and is marked read", async (changes, link) => {
  serveInbox(notification(changes));
  renderScreen(<NotificationsScreen />);
  fireEvent.press(await screen.findByRole("link", { name: /^Unread, @adviser/ }));
  expect(openURL).toHaveBeenCalledWith(link);
  await waitFor(() => expect(callsTo("POST /notifications/read")[0].body).toEqual({ ids: ["n1"] }));
});

test("marking all as read shows at once, and is undone if it fails", async () => {
  let answer: (reply: Response) => void;
  const reply = new Promise((resolve) => {
    answer = resolve;
  });
  serveInbox(notification());
  serve({ "POST /notifications/read": () => reply });
  renderScreen(<NotificationsScreen />);
  await screen.findByRole("link", { name: /^Unread/ });
  fireEvent.press(await screen.findByRole("button", { name: "Mark all as read" }));
  await screen.findByRole("link", { name: /^@adviser/ });
  answer(refusal("internal"));
  expect(await screen.findByRole("link", { name: /^Unread/ })).toBeOnTheScreen();
});

test("news that arrives on another screen is announced, with a way to it", async () => {
  serveInbox(notification({ type: "vote", actor: null, count: 3 }));
  renderScreen(<Elsewhere />);
  await emitLive({ type: "notification", notificationId: "n1" });
  await screen.findByText("Your poll has 3 votes");
  fireEvent.press(screen.getByRole("button", { name: "View" }));
  expect(openURL).toHaveBeenCalledWith({ path: "/dilemmas/t1" });
  await waitFor(() => expect(callsTo("POST /notifications/read")).toHaveLength(1));
});

test.each(LANGUAGES)("every type has its own sentence in %s", (language) => {
  const sentences = NOTIFICATION_TYPES.map((type) =>
    sentenceOf(notification({ type }), i18n.getFixedT(language)),
  );
  expect(new Set(sentences).size).toBe(NOTIFICATION_TYPES.length);
  expect(sentences.join()).not.toMatch(/notifications\.|\{\{/);
});

test("news of a hidden comment opens the community rules", async () => {
  serveInbox(notification({ type: "comment_hidden", actor: null }));
  renderScreen(<NotificationsScreen />);
  fireEvent.press(await screen.findByRole("link", { name: /A moderator hid your comment/ }));
  expect(openURL).toHaveBeenCalledWith({ path: "/settings/rules" });
  await waitFor(() => expect(callsTo("POST /notifications/read")).toHaveLength(1));
});

test.each(LANGUAGES)("a refund is worded by its reason and its reader in %s", (language) => {
  const endings = [
    { detail: "cancelled", role: "designer" },
    { detail: "duplicate", role: "requester" },
    ...REQUEST_ROLES.flatMap((role) => [
      { type: "request_expired", role },
      ...["overdue", "unavailable", "store_refund"].map((detail) => ({ detail, role })),
    ]),
  ];
  const sentences = endings.map((ending) =>
    sentenceOf(notification({ type: "request_refunded", ...ending }), i18n.getFixedT(language)),
  );
  expect(new Set(sentences).size).toBe(endings.length);
  expect(sentences.join()).not.toMatch(/notifications\.|\{\{/);
});
