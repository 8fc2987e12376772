import { dilemma } from "@test/dilemmas";
import { chooseInLibrary, PHOTO, UPLOAD_ROUTES } from "@test/fake-device";
import { router } from "@test/fake-router";
import { callsTo, refusal, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { UpdateScreen } from "./UpdateScreen";

const UPDATES = "POST /dilemmas/:id/updates";

const render = () => renderScreen(<UpdateScreen />, { params: { id: "sofa" } });
const post = async () => {
  await waitFor(() => expect(screen.getByRole("button", { name: "Post" })).toBeEnabled());
  fireEvent.press(screen.getByRole("button", { name: "Post" }));
};

test("an update that failed is there on return, and goes again with its id and photo", async () => {
  serve({
    ...UPLOAD_ROUTES,
    "GET /dilemmas/:id": dilemma({ owner: ME }),
    [UPDATES]: refusal("internal"),
  });
  const { unmount } = render();
  fireEvent.changeText(screen.getByLabelText("What has changed?"), "Primed.");
  chooseInLibrary(PHOTO);
  fireEvent.press(screen.getByRole("button", { name: "Library" }));
  await waitFor(() => expect(callsTo("POST /media")).toHaveLength(1));
  await post();
  await screen.findByText(/went wrong on our side/);
  unmount();

  serve({ [UPDATES]: ({ body }) => body });
  render();
  await screen.findByDisplayValue("Primed.");
  await post();
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith("/dilemmas/sofa"));
  const [first, second] = callsTo(UPDATES);
  expect(first.body.media).toHaveLength(1);
  expect(second.body).toEqual(first.body);
});

test("an update needs words or a picture, and a picture alone will do", async () => {
  serve({
    ...UPLOAD_ROUTES,
    "GET /dilemmas/:id": dilemma({ owner: ME }),
    [UPDATES]: ({ body }) => body,
  });
  render();
  await post();
  await screen.findByText(/Write a few words/);

  chooseInLibrary(PHOTO);
  fireEvent.press(screen.getByRole("button", { name: "Library" }));
  await waitFor(() => expect(screen.queryByText(/Write a few words/)).toBeNull());
  await post();
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(callsTo(UPDATES)).toMatchObject([{ body: { body: "", media: [{}] } }]);
});

test("anyone but the owner is sent to the dilemma", async () => {
  serve({ "GET /dilemmas/:id": dilemma() });
  render();
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith("/dilemmas/sofa"));
});
