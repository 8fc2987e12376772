import type { Annotation } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import type { DeliveryDraft, DraftImage } from "./delivery-draft";

const UNDO_DEPTH = 100;

type History = { undo: Annotation[][]; redo: Annotation[][] };
const NO_HISTORY: History = { undo: [], redo: [] };

export type Editing = {
  draft: DeliveryDraft;
  /** The photo on the canvas. Without one, the canvas offers photos to add. */
  mediaId?: string;
  /** An index among that photo's annotations. */
  selected?: number;
  /** For each photo, so that Undo never changes one that is out of sight. */
  histories: Record<string, History>;
  /** Whether the last edit was typing, which more typing joins as one step to undo. */
  isTyping?: boolean;
  /** Whether Deliver led to the chosen pin because it says nothing. */
  isBlank?: boolean;
};

export type Edit =
  | { kind: "write"; body: string }
  | { kind: "addImages"; images: DraftImage[] }
  | { kind: "removeImage"; mediaId: string }
  | { kind: "show"; mediaId: string | undefined; index?: number; isBlank?: boolean }
  | { kind: "select"; index: number | undefined }
  | { kind: "add"; annotation: Annotation }
  | { kind: "change"; index: number; annotation: Annotation; isTyping?: boolean }
  | { kind: "delete"; index: number }
  | { kind: "undo" | "redo" };

export const startEditing = (draft: DeliveryDraft): Editing => ({
  draft,
  mediaId: draft.images[0]?.mediaId,
  histories: {},
});

export const annotationsOf = ({ draft, mediaId }: Editing): Annotation[] =>
  draft.images.find((image) => image.mediaId === mediaId)?.annotations ?? [];

export const historyOf = ({ histories, mediaId = "" }: Editing): History =>
  histories[mediaId] ?? NO_HISTORY;

const withImages = (state: Editing, images: DraftImage[]): Editing => ({
  ...state,
  draft: { ...state.draft, images },
  selected: undefined,
  isTyping: false,
  isBlank: false,
});

const withAnnotations = (state: Editing, annotations: Annotation[], history: History): Editing => {
  const { draft, mediaId = "", histories } = state;
  const images = draft.images.map((image) =>
    image.mediaId === mediaId ? { ...image, annotations } : image,
  );
  return { ...withImages(state, images), histories: { ...histories, [mediaId]: history } };
};

const record = (state: Editing, annotations: Annotation[], isSameStep = false): Editing => {
  const { undo } = historyOf(state);
  const steps = isSameStep ? undo : [...undo, annotationsOf(state)].slice(-UNDO_DEPTH);
  return withAnnotations(state, annotations, { undo: steps, redo: [] });
};

const travel = (state: Editing, way: keyof History): Editing => {
  const history = historyOf(state);
  const annotations = history[way].at(-1);
  if (!annotations) return state;
  const wayBack = way === "undo" ? "redo" : "undo";
  return withAnnotations(state, annotations, {
    ...history,
    [way]: history[way].slice(0, -1),
    [wayBack]: [...history[wayBack], annotationsOf(state)],
  });
};

const addImages = (state: Editing, offered: DraftImage[]): Editing => {
  const { images } = state.draft;
  const added = offered
    .filter(({ mediaId }) => !images.some((image) => image.mediaId === mediaId))
    .slice(0, COUNT_LIMITS.feedbackImages.max - images.length);
  const [first] = added;
  return first ? { ...withImages(state, [...images, ...added]), mediaId: first.mediaId } : state;
};

const removeImage = (state: Editing, mediaId: string): Editing => {
  const images = state.draft.images.filter((image) => image.mediaId !== mediaId);
  const histories = { ...state.histories, [mediaId]: NO_HISTORY };
  return { ...withImages(state, images), histories, mediaId: images.at(-1)?.mediaId };
};

export const applyEdit = (state: Editing, edit: Edit): Editing => {
  const annotations = annotationsOf(state);
  switch (edit.kind) {
    case "write":
      return { ...state, draft: { ...state.draft, body: edit.body } };
    case "addImages":
      return addImages(state, edit.images);
    case "removeImage":
      return removeImage(state, edit.mediaId);
    case "show":
      return {
        ...state,
        mediaId: edit.mediaId,
        selected: edit.index,
        isTyping: false,
        isBlank: edit.isBlank,
      };
    case "select":
      return { ...state, selected: edit.index, isTyping: false, isBlank: false };
    case "add":
      return {
        ...record(state, [...annotations, edit.annotation]),
        // A new pin waits for its note. After a line, the next colour is for the next line.
        selected: edit.annotation.type === "pin" ? annotations.length : undefined,
      };
    case "change": {
      const { index, annotation, isTyping } = edit;
      const changed = annotations.map((old, at) => (at === index ? annotation : old));
      return { ...record(state, changed, isTyping && state.isTyping), selected: index, isTyping };
    }
    case "delete":
      return record(
        state,
        annotations.filter((_, at) => at !== edit.index),
      );
    case "undo":
    case "redo":
      return travel(state, edit.kind);
  }
};
