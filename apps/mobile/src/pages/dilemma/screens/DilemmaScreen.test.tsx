import { listForYouInfiniteQueryKey } from "@dfc/client/queries";
import { comment, dilemma, photo, poll } from "@test/dilemmas";
import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { emitLive } from "@test/fake-socket";
import { ME } from "@test/people";
import { renderScreen, setOnline } from "@test/render-screen";
import { request } from "@test/requests";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal, Platform, Share } from "react-native";
import { afterPaint } from "@/lib/after-paint";
import { queryClient } from "@/lib/api/query-client";
import { withVote } from "../data/poll-counts";
import { DilemmaScreen } from "./DilemmaScreen";

const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
};
jest.mock("expo-video", () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));

const FEED = listForYouInfiniteQueryKey();

const render = () => renderScreen(<DilemmaScreen />, { params: { id: "sofa" } });
const show = async (changes = {}, comments = []) => {
  serve({ "GET /dilemmas/:id": dilemma(changes), "GET /dilemmas/:id/comments": page(comments) });
  render();
  await screen.findByText(comments[0]?.body ?? /No advice yet/);
};
const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const gate = () => {
  let open = (_?) => {};
  const opened = new Promise((resolve) => {
    open = resolve;
  });
  return { opened, open };
};

test("a feed's card shows while the dilemma loads, and leaves the feed if it is gone", async () => {
  const { opened, open } = gate();
  const card = { ...dilemma(), cover: photo("cover") };
  queryClient.setQueryData(FEED, { pages: [page([card])], pageParams: [{}] });
  serve({ "GET /dilemmas/:id": () => opened.then(() => refusal("not_found")) });
  render();
  expect(screen.getByText("Which sofa?")).toBeOnTheScreen();

  open();
  expect(await screen.findByText("This is no longer available.")).toBeOnTheScreen();
  expect(screen.queryByText("Which sofa?")).toBeNull();
  expect(queryClient.getQueryData(FEED).pages[0].items).toEqual([]);
});

test("rapid votes show at once, hold still under live counts, and end on the last", async () => {
  const { opened, open } = gate();
  let saved = poll();
  await show({ poll: saved });
  serve({
    "GET /dilemmas/:id": () => dilemma({ poll: saved }),
    "PUT /polls/:id/vote": async ({ body }) => {
      await opened;
      saved = withVote(saved, body.optionId);
      return saved;
    },
  });
  const live = (counts) => emitLive({ type: "vote", dilemmaId: "sofa", pollId: "poll", counts });

  press(/Linen/, "radio");
  press(/Velvet/, "radio");
  await live({ Linen: 1, Velvet: 0 });
  expect(screen.getByRole("radio", { name: "Velvet, 1 vote, 100%" })).toBeChecked();
  await act(() => new Promise(afterPaint));
  await waitFor(() => expect(callsTo("PUT /polls/:id/vote")).toHaveLength(1));

  open();
  await waitFor(() => expect(callsTo("GET /dilemmas/:id")).toHaveLength(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await live({ Linen: 3, Velvet: 1 });
  expect(await screen.findByRole("radio", { name: "Velvet, 1 vote, 25%" })).toBeChecked();
});

test("a refused vote is taken back", async () => {
  await show({ poll: poll() });
  serve({ "PUT /polls/:id/vote": refusal("rate_limited") });
  press(/Linen/, "radio");
  expect(screen.getByRole("radio", { name: /Linen/ })).toBeChecked();
  expect(await screen.findByRole("radio", { name: "Linen, 0 votes, 0%" })).not.toBeChecked();
});

test("a poll closes by itself when its time comes", async () => {
  const open = poll();
  await show({ poll: open });
  expect(screen.getByRole("radio", { name: /Linen/ })).toBeEnabled();
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.parse(open.closesAt));
  expect(await screen.findByText(/Final results/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /Linen/ })).toBeDisabled();
  clock.mockRestore();
});

test("a comment changed after an unheard success is kept, and goes again under a new id", async () => {
  await show();
  serve({ "POST /dilemmas/:id/comments": refusal("id_taken") });
  fireEvent.changeText(screen.getByLabelText("Comment"), "A larger rug.");
  press("Send");
  await screen.findByText(/An earlier version/);

  serve({
    "POST /dilemmas/:id/comments": ({ body }) => comment(body.id, { author: ME, body: body.body }),
  });
  press("Send");
  expect(await screen.findByText("A larger rug.")).toBeOnTheScreen();
  const [first, second] = callsTo("POST /dilemmas/:id/comments");
  expect(second.body.id).not.toBe(first.body.id);
});

test("an over-long comment is refused beside the field, and offline none can be sent", async () => {
  await show();
  fireEvent.changeText(screen.getByLabelText("Comment"), "🛋".repeat(1001));
  press("Send");
  expect(await screen.findByText(/at most 1.?000 characters/)).toBeOnTheScreen();
  expect(callsTo("POST /dilemmas/:id/comments")).toEqual([]);
  setOnline(false);
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("marks show at once, and a refused credit is taken back", async () => {
  await show({ owner: ME, status: "done" }, [comment("a")]);
  serve({
    "PUT /comments/:id/helpful": comment("a", { helpfulCount: 4, isMarkedHelpful: true }),
    "PUT /comments/:id/credit": refusal("too_many_credits"),
  });
  press("Helpful", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Helpful · 1" })).toBeChecked();
  await screen.findByRole("checkbox", { name: "Helpful · 4" });

  press("I used this", "checkbox");
  expect(screen.getByText("Used in the project")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("Used in the project")).toBeNull());
});

test("a pinned comment opens its photo, which the system's Back closes", async () => {
  const pin = { mediaId: "two", x: 0.2, y: 0.4 };
  await show({ media: [photo("one"), photo("two")] }, [comment("a", { pin })]);
  press("Show on photo 2");
  expect(screen.getByRole("button", { name: "Go to the comment" })).toBeOnTheScreen();
  press("Show pins", "switch");
  expect(screen.getByRole("switch", { name: "Show pins" })).not.toBeChecked();
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByRole("button", { name: "Go to the comment" })).toBeNull();
});

test("a video plays only when asked, and offers another try when it fails", async () => {
  await show({ media: [photo("clip", { kind: "video", durationSec: 60 })] });
  expect(screen.getByText("1:00")).toBeOnTheScreen();
  expect(mockPlayer.play).not.toHaveBeenCalled();
  press("Play video");
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);

  const [, onStatus] = mockPlayer.addListener.mock.calls.at(-1);
  act(() => onStatus({ status: "error" }));
  expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
});

test("a screen reader moves the before and after slider", async () => {
  await show({ status: "done", media: [photo("before")], after: photo("after") });
  const slider = screen.getByRole("adjustable", { name: "Before and after" });
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(slider).toHaveAccessibilityValue({ text: "40% before, 60% after" });
});

test("the owner shares and edits, and is told why a deletion is refused", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await show({ owner: ME, visibility: "followers", editedAt: "2027-01-02T00:00:00.000Z" });
  serve({ "DELETE /dilemmas/:id": refusal("dilemma_has_open_request") });
  expect(screen.getByText("Followers only")).toBeOnTheScreen();
  expect(screen.getByText(/· edited/)).toBeOnTheScreen();

  press("Share");
  const field = Platform.OS === "ios" ? "url" : "message";
  expect(share.mock.calls[0][0][field]).toMatch(/\/app\/dilemmas\/sofa$/);
  press("More actions");
  press("Edit");
  expect(router.push).toHaveBeenCalledWith("/compose?edit=sofa");

  press("More actions");
  press("Delete");
  await screen.findByText("Delete this dilemma?");
  press("Delete");
  expect(await screen.findByText(/paid request on this dilemma is still open/)).toBeOnTheScreen();
  expect(router.back).not.toHaveBeenCalled();
});

test("an open request is shown to the owner, and Delete leads to it", async () => {
  const others = [
    request({ id: "ended", status: "delivered" }),
    request({ id: "rug", dilemmaId: "rug" }),
  ];
  serve({ "GET /requests": page([...others, request()]) });
  await show({ owner: ME });
  fireEvent.press(await screen.findByRole("link", { name: "Paid request to @studio" }));

  press("More actions");
  press("Delete");
  fireEvent.press(await screen.findByRole("button", { name: "Open the request" }));
  await waitFor(() =>
    expect(router.push.mock.calls).toEqual([["/requests/request"], ["/requests/request"]]),
  );
  expect(callsTo("DELETE /dilemmas/:id")).toEqual([]);
});

test("until there is feedback the owner is asked to share, and can still start the work", async () => {
  await show({ owner: ME, stage: "open" });
  expect(screen.getAllByRole("button", { name: "Share the link" })).toHaveLength(2);
  expect(screen.getByRole("button", { name: "Start the work" })).toBeEnabled();
});

test("a poll option with no picture says so beside one that has a colour", async () => {
  const [linen, velvet] = poll().options;
  await show({ poll: poll({ options: [{ ...linen, swatch: "#9caf88" }, velvet] }) });
  expect(screen.getByRole("radio", { name: /Velvet/ })).toHaveTextContent(/No picture/);
  expect(screen.getByRole("radio", { name: /Linen/ })).not.toHaveTextContent(/No picture/);
});

test("anyone else can report the dilemma or a comment, and can delete neither", async () => {
  await show({}, [comment("a")]);
  serve({ "POST /reports": { ok: true } });
  for (const menu of ["More actions", "Comment actions"]) {
    press(menu);
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
    press("Report");
    press(/Spam/);
  }
  await waitFor(() =>
    expect(callsTo("POST /reports").map(({ body }) => body)).toEqual([
      { targetType: "dilemma", targetId: "sofa", reason: "spam" },
      { targetType: "comment", targetId: "a", reason: "spam" },
    ]),
  );
});
