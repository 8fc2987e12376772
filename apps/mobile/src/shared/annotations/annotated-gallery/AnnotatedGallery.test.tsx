import { photo } from "@test/dilemmas";
import { press } from "@test/press";
import { renderScreen } from "@test/render-screen";
import { screen } from "@testing-library/react-native";
import { AnnotatedStack } from "../annotated-stack/AnnotatedStack";
import { AnnotatedGallery } from "./AnnotatedGallery";

const ARROW = { type: "arrow", from: { x: 0, y: 0 }, to: { x: 1, y: 1 } };
const pin = (changes) => ({ type: "pin", x: 0.5, y: 0.5, note: "", ...changes });
const image = (mediaId, ...annotations) => ({ mediaId, media: photo(mediaId), annotations });

test("each photo lists its own pins, numbered without the lines between them", async () => {
  const paint = pin({ note: "Paint", swatch: "#9aa88b", store: "ikea" });
  const images = [image("a", ARROW, paint, ARROW, pin()), image("b", pin({ note: "Lamp" }))];
  renderScreen(<AnnotatedGallery images={images} />);
  expect(screen.getByLabelText("Pin 1: Paint, colour Sage #9aa88b, IKEA")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pin 2: No note")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Photo 1 of 2" })).toHaveTextContent("2");
  await press("Photo 2 of 2", "tab");
  expect(screen.getByLabelText("Pin 1: Lamp")).toBeOnTheScreen();
});

test("a stack shows every photo's notes without a tap", async () => {
  const images = ["a", "b", "c"].map((id) => image(id, pin({ note: `Note ${id}` })));
  renderScreen(<AnnotatedStack images={images} />);
  for (const id of "abc") expect(await screen.findByText(`Note ${id}`)).toBeOnTheScreen();
});

test("the viewer hides the annotations, and shows them again", async () => {
  renderScreen(<AnnotatedGallery images={[image("a", pin({ note: "Paint" }))]} />);
  await press("Open annotated photo 1 of 1");
  await press("Hide annotations");
  expect(screen.queryByLabelText("Pin 1")).toBeNull();
  await press("Show annotations");
  expect(screen.getByLabelText("Pin 1")).toBeOnTheScreen();
});
