import { BLANK_DRAFT } from "./delivery-draft";
import { annotationsOf, applyEdit, startEditing } from "./editing";

const pin = (note = "") => ({ type: "pin", x: 0.5, y: 0.5, note });
const addPhotos = (...ids) => ({
  kind: "addImages",
  images: ids.map((mediaId) => ({ mediaId, annotations: [] })),
});
const type = (note) => ({ kind: "change", index: 0, annotation: pin(note), isTyping: true });
const ADD = { kind: "add", annotation: pin() };
const UNDO = { kind: "undo" };
const after = (...edits) => edits.reduce(applyEdit, startEditing(BLANK_DRAFT));

test("a typed note is one step to undo, and redo brings it back", () => {
  const undone = after(addPhotos("a"), ADD, type("S"), type("Sage"), UNDO);
  expect(annotationsOf(undone)).toEqual([pin()]);
  expect(annotationsOf(applyEdit(undone, { kind: "redo" }))).toEqual([pin("Sage")]);
});

test("undo never changes a photo that is out of sight", () => {
  const { draft } = after(addPhotos("a"), ADD, addPhotos("b"), ADD, UNDO, UNDO);
  expect(draft.images.map(({ annotations }) => annotations.length)).toEqual([1, 0]);
});

test("a photo is added once, and a seventh not at all", () => {
  const { draft } = after(addPhotos("a"), addPhotos(..."abcdefg"));
  expect(draft.images.map(({ mediaId }) => mediaId)).toEqual([..."abcdef"]);
});
