import { comment } from "@test/dilemmas";
import { arrangeComments } from "./thread-order";

const order = (sources) =>
  arrangeComments({ paged: [], fresh: [], goneIds: [], liftedIds: [], ...sources }).map(
    ({ id }) => id,
  );

const paid = comment("paid", { isDesignerFeedback: true });

test("a new reply follows its thread, and new designer feedback goes first", () => {
  const paged = [comment("a"), comment("a1", { parentId: "a" }), comment("b")];
  const fresh = [comment("c"), comment("a2", { parentId: "a" }), paid];
  expect(order({ paged, fresh })).toEqual(["paid", "a", "a1", "a2", "b", "c"]);
});

test("a lifted comment shows once, under designer feedback, after its own page has loaded", () => {
  const sources = { paged: [paid, comment("a"), comment("mine")], fresh: [comment("mine")] };
  expect(order({ ...sources, liftedIds: ["mine"] })).toEqual(["paid", "mine", "a"]);
});

test("replies outlive their parent, and one that came first still follows it", () => {
  const reply = comment("a1", { parentId: "a" });
  expect(order({ paged: [comment("a"), reply], goneIds: ["a"] })).toEqual(["a1"]);
  expect(order({ fresh: [reply, comment("a")] })).toEqual(["a", "a1"]);
});
