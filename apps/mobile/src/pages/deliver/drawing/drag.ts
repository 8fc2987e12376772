import type { Annotation } from "@dfc/client/types";
import type { Size } from "@dfc/rules/drawing/size";
import type { Point } from "@dfc/rules/inputs/annotation";
import {
  annotationAt,
  gapBetween,
  isOnPhoto,
  moveBy,
  ontoPhoto,
  REACH,
  withinPointLimit,
} from "./shapes";

export const TOOLS = ["move", "pin", "arrow", "stroke"] as const;
export type Tool = (typeof TOOLS)[number];

/** Both in screen points. A shorter arrow was a slip of the finger. */
const SHORTEST_ARROW = 16;
const STROKE_SPACING = 4;

export type Scene = {
  annotations: readonly Annotation[];
  selected: number | undefined;
  tool: Tool;
  ink: string;
  /** The photo's size on screen, zoom included. */
  shown: Size;
};

export type Drag = {
  /** The annotation being changed. Absent for a new one. */
  index?: number;
  /** Takes each spot that the finger reaches, and gives the shape so far, if it is one yet. */
  follow: (spot: Point) => Annotation | undefined;
};

type Arrow = Extract<Annotation, { type: "arrow" }>;

const stretchArrow =
  (arrow: Arrow, end: "from" | "to", shown: Size): Drag["follow"] =>
  (spot) => {
    const next = { ...arrow, [end]: ontoPhoto(spot) };
    return gapBetween(next.from, next.to, shown) < SHORTEST_ARROW ? undefined : next;
  };

const traceStroke = (start: Point, { ink, shown }: Scene): Drag["follow"] => {
  let last = start;
  const points = [start];
  return (spot) => {
    const point = ontoPhoto(spot);
    if (gapBetween(last, point, shown) >= STROKE_SPACING) {
      points.push(point);
      last = point;
    }
    if (points.length === 1) return undefined;
    return { type: "stroke", color: ink, points: withinPointLimit([...points]) };
  };
};

/** The pin tool reaches only pins, so that one can be dropped right on a line. */
export const targetAt = (spot: Point, { annotations, tool, shown }: Scene): number | undefined => {
  const index = annotationAt(annotations, spot, shown);
  return index !== undefined && tool === "pin" && annotations[index]?.type !== "pin"
    ? undefined
    : index;
};

const grabArrowEnd = (start: Point, { annotations, selected, shown }: Scene): Drag | undefined => {
  const arrow = selected === undefined ? undefined : annotations[selected];
  if (arrow?.type !== "arrow") return undefined;
  const end = (["to", "from"] as const).find((at) => gapBetween(arrow[at], start, shown) <= REACH);
  return end && { index: selected, follow: stretchArrow(arrow, end, shown) };
};

const grabWhole = (start: Point, scene: Scene): Drag | undefined => {
  const index = targetAt(start, scene);
  const held = index === undefined ? undefined : scene.annotations[index];
  return held && { index, follow: ({ x, y }) => moveBy(held, { x: x - start.x, y: y - start.y }) };
};

/** What a drag from this spot does. Undefined if it only moves the view. */
export const startDrag = (start: Point, scene: Scene): Drag | undefined => {
  const { tool, ink, shown } = scene;
  if (tool === "move" || tool === "pin") {
    return grabArrowEnd(start, scene) ?? grabWhole(start, scene);
  }
  if (!isOnPhoto(start)) return undefined;
  const from = ontoPhoto(start);
  if (tool === "stroke") return { follow: traceStroke(from, scene) };
  return { follow: stretchArrow({ type: "arrow", color: ink, from, to: from }, "to", shown) };
};
