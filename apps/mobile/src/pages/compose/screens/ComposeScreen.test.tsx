import { getDilemmaQueryKey } from "@dfc/client/queries";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { dilemma, photo, poll } from "@test/dilemmas";
import { accept, chooseInLibrary, device, PHOTO, transfer, UPLOAD_ROUTES } from "@test/fake-device";
import { router } from "@test/fake-router";
import { callsTo, refusal, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { press } from "@test/press";
import { renderScreen, setOnline } from "@test/render-screen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { queryClient } from "@/lib/api/query-client";
import { useUploads } from "@/lib/uploads/uploads";
import { listDrafts } from "../data/drafts";
import { ComposeScreen } from "./ComposeScreen";
import { DraftsScreen } from "./DraftsScreen";

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const show = async (params = {}) => {
  renderScreen(<ComposeScreen />, { params });
  // The footer is drawn with the step, a frame after the header.
  await screen.findByRole("button", { name: /^(Next|Skip|Save changes)/ });
};
/** Waits for the uploads, apart from any that the test holds back. */
const addFromLibrary = async (files, held = 0) => {
  chooseInLibrary(...files);
  await press("Library");
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Uploading/).length).toBeLessThanOrEqual(held),
  );
};
const fillDetails = async () => {
  await press("Details", "tab");
  await type("Title", "Which sofa?");
  await press("Living room", "radio");
  await press("Japandi", "checkbox");
};
const send = async () => {
  const name = "Publish";
  await press("Review", "tab");
  await waitFor(() => expect(screen.getByRole("button", { name })).toBeEnabled());
  await press(name);
};
const created = () => callsTo("POST /dilemmas").at(-1).body;
const keptFiles = () => [...device.files.keys()].filter((uri) => uri.includes("/documents/"));

/** Writes a draft with one photo, and ends the app. */
const leaveDraft = async () => {
  await show();
  await addFromLibrary([PHOTO]);
  await fillDetails();
  await waitFor(() => expect(transfer).toHaveBeenCalled());
  screen.unmount();
  useUploads.setState({}, true);
  const [draft] = await listDrafts(ME.id);
  return draft;
};

beforeEach(() => {
  // As the real router does, or the screen would take up the uploads that it has just released.
  for (const leave of [router.replace, router.back])
    leave.mockImplementation(() => screen.unmount());
  serve({
    ...UPLOAD_ROUTES,
    "POST /dilemmas": ({ body }) => dilemma({ id: body.id, owner: ME }),
    "POST /dilemmas/:id/publish": ({ params }) => dilemma({ id: params.id, owner: ME }),
    "PATCH /dilemmas/:id": ({ params }) => dilemma({ id: params.id, owner: ME }),
  });
});

test("media is published in the order it was added, though the first finishes last", async () => {
  let finishFirst = () => {};
  transfer.mockImplementationOnce(
    (sent) =>
      new Promise((resolve) => {
        finishFirst = () => resolve(accept(sent));
      }),
  );
  await show();
  await addFromLibrary([PHOTO, PHOTO, PHOTO], 1);
  await fillDetails();
  await press("Review", "tab");
  expect(await screen.findByText("1 file is still uploading…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();

  await act(async () => finishFirst());
  await send();
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/dilemmas/${created().id}`));
  expect(created().media.map(({ id }) => id)).toEqual(
    callsTo("POST /media").map(({ body }) => body.id),
  );
  expect(created().poll).toBeNull();
  expect(await listDrafts(ME.id)).toEqual([]);
  expect(keptFiles()).toEqual([]);
});

test("no more than ten items are taken", async () => {
  await show();
  await addFromLibrary(Array(11).fill(PHOTO));
  await waitFor(() => expect(transfer).toHaveBeenCalledTimes(10));
  expect(screen.getByText("10/10")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Library" })).toBeNull();
});

test("going back steps back, and leaving keeps the draft", async () => {
  const listening = jest.spyOn(BackHandler, "addEventListener");
  await show();
  await fillDetails();
  if (Platform.OS === "android") act(() => expect(listening.mock.lastCall[1]()).toBe(true));
  else await press("Back");
  expect(screen.getByRole("tab", { name: "Media" })).toBeSelected();

  // The system's Back, or a swipe, takes the screen away with no warning.
  screen.unmount();
  expect(await listDrafts(ME.id)).toMatchObject([{ values: { title: "Which sofa?" } }]);
});

test("a post that is left blank makes no draft", async () => {
  await show();
  await press("Skip");
  await press("Save");
  expect(router.back).toHaveBeenCalled();
  expect(await listDrafts(ME.id)).toEqual([]);
});

test("a draft's photo publishes after the cache is emptied and the app's folder has moved", async () => {
  const draft = await leaveDraft();
  const moved = keptFiles().map((uri) => [
    uri.replace("///app/", "///moved/"),
    device.files.get(uri),
  ]);
  Object.assign(device, { base: "file:///moved", files: new Map(moved) });

  await show({ draft: draft.id });
  expect(screen.getByText("Draft restored.")).toBeOnTheScreen();
  await send();
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/dilemmas/${draft.id}`));
  // The server had dropped its copy, so it was sent again.
  expect(transfer).toHaveBeenCalledTimes(2);
  expect(created().media).toEqual([{ id: draft.values.media[0].id, caption: "" }]);
});

test("a draft's file that is really gone is flagged, and the rest publishes", async () => {
  const draft = await leaveDraft();
  device.files.clear();
  await show({ draft: draft.id });
  await press("Review", "tab");
  await press("Fix");
  expect(screen.getByText(/Photo 1: This file is no longer on your device/)).toBeOnTheScreen();
  await press("Remove");
  await send();
  await waitFor(() => expect(created()).toMatchObject({ title: "Which sofa?", media: [] }));
});

test("an upload that the server dropped while the draft was open is sent again", async () => {
  await show();
  await addFromLibrary([PHOTO]);
  await fillDetails();
  serve({ "POST /dilemmas": refusal("media_not_found", { "media.0.id": "Not yours." }) });
  await send();
  await waitFor(() => expect(transfer).toHaveBeenCalledTimes(2));
});

test("a fault that the server finds leads to its step and field", async () => {
  serve({ "POST /dilemmas": refusal("invalid_input", { title: "Choose another title." }) });
  await show();
  await fillDetails();
  await send();
  expect(await screen.findByText("Choose another title.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Which sofa?");
});

test("a draft that the device can't store says so, and Save stays", async () => {
  await show();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error("The disk is full"));
  await fillDetails();
  await press("Save");
  setItem.mockImplementation(working);
  expect(screen.getAllByText(/can’t be saved on your device/)).not.toEqual([]);
  expect(router.back).not.toHaveBeenCalled();
});

test("an address with no draft behind it starts a post under a new id", async () => {
  await show({ draft: "published-since" });
  await fillDetails();
  await send();
  await waitFor(() => expect(created().id).not.toBe("published-since"));
});

test("a vote that arrives during an edit locks the poll, and the other changes still save", async () => {
  const published = dilemma({
    owner: ME,
    poll: poll(),
    media: [photo("0a4f6a86-52c4-4c0b-9d0a-3c1f1f0c7a11")],
  });
  serve({ "GET /dilemmas/:id": published });
  await show({ edit: "sofa" });
  await press("Edit media");
  await type("Caption", "At noon");
  await press("Back to review");
  await press("Edit poll");
  await type("Option 1", "Leather");
  await press("Back to review");
  serve({
    "GET /dilemmas/:id": { ...published, poll: poll({ voteCount: 1 }) },
    "PATCH /dilemmas/:id": ({ body }) =>
      body.poll.options[0].label === "Linen"
        ? published
        : refusal("poll_locked", { poll: "Locked." }),
  });
  await press("Save changes");
  expect(await screen.findByText(/This poll has votes or has closed/)).toBeOnTheScreen();

  await press("Back to review");
  await press("Save changes");
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(callsTo("PATCH /dilemmas/:id").at(-1).body.media).toMatchObject([{ caption: "At noon" }]);
});

test("an edit begun offline stays open while the network comes back", async () => {
  queryClient.setQueryData(getDilemmaQueryKey({ path: { id: "sofa" } }), dilemma({ owner: ME }));
  let answer = (_) => {};
  serve({
    "GET /dilemmas/:id": () =>
      new Promise((resolve) => {
        answer = resolve;
      }),
  });
  setOnline(false);
  await show({ edit: "sofa" });
  await press("Edit details");
  setOnline(true);
  await waitFor(() => expect(callsTo("GET /dilemmas/:id")).toHaveLength(1));
  await type("Title", "Which rug?");
  await act(async () => answer(dilemma({ owner: ME })));
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Which rug?");
});

test("an edit opens on Review with one way to save, and Back leaves it", async () => {
  serve({ "GET /dilemmas/:id": dilemma({ owner: ME }) });
  await show({ edit: "sofa" });
  expect(screen.getByRole("heading", { name: "Edit dilemma" })).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Save/ })).toHaveLength(1);
  await press("Back");
  await waitFor(() => expect(router.back).toHaveBeenCalled());
});

test("someone else's dilemma can't be edited", async () => {
  serve({ "GET /dilemmas/:id": dilemma() });
  renderScreen(<ComposeScreen />, { params: { edit: "sofa" } });
  expect(await screen.findByText("Only the owner can do that.")).toBeOnTheScreen();
});

test("drafts belong to one account, and a damaged one spoils no other", async () => {
  const draft = await leaveDraft();
  const retired = {
    ...draft,
    id: "old",
    values: { ...draft.values, title: "Old rug", styles: ["retired"], media: [] },
  };
  await AsyncStorage.setItem(`account:${ME.id}:draft:old`, JSON.stringify(retired));
  await AsyncStorage.setItem(`account:${ME.id}:draft:cut`, '{"id":"cut","val');
  await AsyncStorage.setItem(`account:${ME.id}:draft:odd`, '{"id":"odd","values":[]}');
  expect(await listDrafts("someone-else")).toEqual([]);

  renderScreen(<DraftsScreen />);
  expect(await screen.findAllByRole("button", { name: /^Resume/ })).toHaveLength(2);
  await press("Discard “Which sofa?”");
  await press("Discard");
  await waitFor(() => expect(screen.queryByText("Which sofa?")).toBeNull());
  expect(keptFiles()).toEqual([]);
  await press("Resume “Old rug”");
  expect(router.push).toHaveBeenCalledWith("/compose?draft=old");
});
