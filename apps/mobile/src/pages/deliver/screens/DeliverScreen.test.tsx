import { COUNT_LIMITS, TEXT_LIMITS } from "@dfc/rules/limits";
import { DAY_MS } from "@dfc/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { dilemma, photo, poll } from "@test/dilemmas";
import { cacheFile, PHOTO } from "@test/fake-device";
import { router } from "@test/fake-router";
import { callsTo, page, refusal, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { press } from "@test/press";
import { renderScreen, setOnline } from "@test/render-screen";
import { request } from "@test/requests";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { accountKey, slotNames } from "@/lib/storage/account-storage";
import { findFile, keepFile } from "@/lib/uploads/kept-files";
import { draftFolder, draftSlot } from "../hooks/kept-draft";
import { DeliverScreen } from "./DeliverScreen";

// The zoom measures itself natively. Here the photo is 400 by 300, at twice its size.
jest.mock("react-native-zoom-toolkit", () => ({
  ResumableZoom: ({ ref, children }) => {
    const size = { width: 400, height: 300 };
    const view = { containerSize: size, childSize: size, scale: 2, translateX: 0, translateY: 0 };
    require("react").useImperativeHandle(ref, () => ({ getState: () => view }));
    return children;
  },
}));

const DELIVER = "POST /requests/:id/deliver";
const ROOM = photo("room");
const slot = draftSlot("request");
const pin = (note) => ({ type: "pin", x: 0.5, y: 0.5, note });
const keep = (body, ...annotations) =>
  slot.write(ME.id, { body, images: [{ mediaId: ROOM.id, original: ROOM, annotations }] });

const show = (changes = {}, me = {}) => {
  const asked = request({ role: "designer", status: "accepted", note: "No grey.", ...changes });
  serve({
    "GET /requests/:id": asked,
    "GET /dilemmas/:id": dilemma({ media: [ROOM], poll: poll() }),
    "GET /requests/:id/messages": page([
      { id: "message", authorId: "client", body: "It is 96 cm.", createdAt: asked.createdAt },
    ]),
    [DELIVER]: { ...asked, status: "delivered" },
  });
  renderScreen(<DeliverScreen />, { me, params: { id: "request" } });
};

const gesture = (name, events) => act(() => fireGestureHandler(getByGestureTestId(name), events));
const tapAt = (x, y) =>
  gesture(
    "mark",
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y })),
  );
const deliver = async () => {
  await press("Preview", "tab");
  await press("Deliver");
};

beforeEach(() => slot.remove(ME.id));

test("a pin and an arrow are delivered where the zoomed photo was touched", async () => {
  show();
  await press("Draw on their photo 1");
  tapAt(100, 150);
  fireEvent.changeText(screen.getByLabelText("Note for pin 1"), "Lower this");
  await press("Arrow", "radio");
  await press("Blue", "radio");
  gesture("draw", [
    { state: State.BEGAN, x: 200, y: 0 },
    { state: State.ACTIVE, x: 300, y: 100 },
    { state: State.END, x: 400, y: 300 },
  ]);
  await press("Next");
  expect(screen.getByText("No grey.")).toBeOnTheScreen();
  expect(await screen.findByText("It is 96 cm.")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Velvet" })).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Your advice"), "Go green.");
  await deliver();

  await screen.findByText("Feedback delivered.");
  expect(callsTo(DELIVER)[0].body).toEqual({
    body: "Go green.",
    images: [
      {
        mediaId: "room",
        annotations: [
          { type: "pin", x: 0.375, y: 0.5, note: "Lower this", color: "#ff5b1f" },
          { type: "arrow", from: { x: 0.5, y: 0.25 }, to: { x: 0.75, y: 0.75 }, color: "#4cb5ff" },
        ],
      },
    ],
  });
  expect(router.dismissTo).toHaveBeenCalledWith("/requests/request");
  expect(await slot.read(ME.id)).toBeUndefined();
});

test("a refusal is explained, and the work is kept", async () => {
  await keep("Go green.", pin("Here"));
  show();
  serve({ [DELIVER]: refusal("request_ended") });
  await deliver();
  expect(await screen.findByText(/Your work is kept/)).toBeOnTheScreen();
  expect(await slot.read(ME.id)).toMatchObject({ images: [{ annotations: [pin("Here")] }] });
});

test("Deliver leads to a note that is too long, and then to the missing advice", async () => {
  await keep("", pin("Fine"), pin("x".repeat(301)));
  show();
  await deliver();
  expect(screen.getByText(/300/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Note for pin 2"), "Shorter");
  await deliver();
  expect(screen.getByLabelText("Your advice")).toHaveProp("aria-invalid", true);
  expect(callsTo(DELIVER)).toEqual([]);
});

test("Deliver leads to a pin that says nothing, and takes one with only a colour", async () => {
  await keep("Go green.", { ...pin(""), swatch: "#9aa88b" }, pin(" "));
  show();
  await deliver();
  expect(await screen.findByText(/This pin is empty/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note for pin 2")).toHaveProp("aria-invalid", true);
  expect(callsTo(DELIVER)).toEqual([]);
  await press("Delete pin");
  await deliver();
  await screen.findByText("Feedback delivered.");
  expect(callsTo(DELIVER)[0].body.images[0].annotations).toMatchObject([{ swatch: "#9aa88b" }]);
});

test("a full photo takes no more, and says so", async () => {
  await keep("", ...Array(100).fill(pin("")));
  show();
  await screen.findByLabelText("Drawing area");
  tapAt(10, 10);
  expect(await screen.findByText(/can have 100 annotations/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Pin 101")).toBeNull();
});

test("offline, Deliver waits and says why", async () => {
  await keep("Go green.");
  show();
  await press("Preview", "tab");
  setOnline(false);
  expect(screen.getByRole("button", { name: "Deliver" })).toBeDisabled();
  expect(screen.getByText(/Reconnect/)).toBeOnTheScreen();
});

test("work on a request that has ended can still be read", async () => {
  await keep("Go green.", pin("Here"));
  show({ status: "refunded", deadline: null });
  expect(await screen.findByText("Go green.")).toBeOnTheScreen();
  expect(screen.getByText("Here")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Deliver" })).toBeNull();
});

test("another account on the device sees neither the work nor the editor", async () => {
  await keep("Go green.");
  show({ role: "requester" }, { id: "someone-else" });
  expect(await screen.findByRole("button", { name: "Open the request" })).toBeOnTheScreen();
  expect(screen.queryByText("Go green.")).toBeNull();
});

test("the largest draft fits in one of Android's 2 MB rows, and is read back unchanged", async () => {
  const points = Array(COUNT_LIMITS.strokePoints.max).fill({ x: 0.1234, y: 0.9876 });
  const annotations = Array(COUNT_LIMITS.annotations.max).fill({
    type: "stroke",
    points,
    color: "#ff5b1f",
  });
  const draft = {
    body: "🛋".repeat(TEXT_LIMITS.feedback.max),
    images: Array(COUNT_LIMITS.feedbackImages.max).fill({
      mediaId: ROOM.id,
      original: ROOM,
      annotations,
    }),
  };
  await slot.write(ME.id, draft);
  const stored = await AsyncStorage.getItem(accountKey(ME.id, "delivery:request"));
  expect(Buffer.byteLength(stored)).toBeLessThan(2_000_000);
  expect(JSON.stringify(await slot.read(ME.id))).toHaveLength(JSON.stringify(draft).length);
  expect((await slot.read(ME.id)).images.at(-1).annotations.at(-1)).toEqual(annotations[0]);
});

test("work is erased with its photos a week after an ended request was due, and never on a guess", async () => {
  const due = (status, daysAgo) =>
    request({ status, dueAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString() });
  const answers = {
    open: due("accepted", -1),
    recent: due("refunded", 6),
    unanswered: refusal("internal"),
    old: due("refunded", 8),
  };
  const photoOf = (id) => `${ME.id}/${draftFolder(id)}/photo/media.jpg`;
  for (const id of Object.keys(answers)) {
    await draftSlot(id).write(ME.id, { body: "Go green.", images: [] });
    await keepFile(cacheFile(PHOTO), photoOf(id));
  }
  show();
  serve({ "GET /requests/:id": ({ params }) => answers[params.id] ?? answers.open });

  const kept = ["open", "recent", "unanswered"];
  await waitFor(async () => expect(await slotNames(ME.id, "delivery:")).toEqual(kept));
  expect(await findFile(photoOf("old"))).toBeUndefined();
  for (const id of kept) expect(await findFile(photoOf(id))).toBeDefined();
});
