import { annotation } from "@dfc/rules/inputs/annotation";
import { startDrag, targetAt } from "./drag";

const ARROW = { type: "arrow", from: { x: 0.2, y: 0.5 }, to: { x: 0.6, y: 0.5 } };
const PIN = { type: "pin", x: 0.4, y: 0.53, note: "" };
const scene = (tool, changes = {}) => ({
  tool,
  ink: "#ffffff",
  annotations: [ARROW],
  selected: undefined,
  shown: { width: 400, height: 300 },
  ...changes,
});

test("a long scribble that leaves the photo is still a stroke that the server takes", () => {
  const { follow } = startDrag({ x: 0.5, y: 0.5 }, scene("stroke"));
  for (let step = 0; step < 1000; step++) follow({ x: Math.cos(step / 9), y: Math.sin(step / 7) });
  const stroke = follow({ x: 0.3, y: 0.3 });
  expect(annotation.parse(stroke).points).toHaveLength(200);
  expect([stroke.points[0], stroke.points.at(-1)]).toEqual([
    { x: 0.5, y: 0.5 },
    { x: 0.3, y: 0.3 },
  ]);
});

test("a slip of the finger makes no arrow", () => {
  expect(startDrag({ x: 0.5, y: 0.2 }, scene("arrow")).follow({ x: 0.52, y: 0.2 })).toBeUndefined();
});

test("a moved arrow stops at the edge with its shape intact", () => {
  expect(startDrag({ x: 0.4, y: 0.5 }, scene("move")).follow({ x: 2, y: 0.6 })).toMatchObject({
    from: { x: 0.6, y: 0.6 },
    to: { x: 1, y: 0.6 },
  });
});

test("the end of a chosen arrow moves alone", () => {
  const { follow } = startDrag(ARROW.to, scene("move", { selected: 0 }));
  expect(follow({ x: 0.9, y: 0.1 })).toEqual({ ...ARROW, to: { x: 0.9, y: 0.1 } });
});

test("a pin is reached before the line under it, and the pin tool passes over lines", () => {
  const spot = { x: 0.4, y: 0.5 };
  expect(targetAt(spot, scene("move", { annotations: [ARROW, PIN] }))).toBe(1);
  expect(targetAt(spot, scene("move"))).toBe(0);
  expect(targetAt(spot, scene("pin"))).toBeUndefined();
});
