import { beforeAll, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { publish } from "#test/dilemmas";

const community = sharedCommunity();
const SOFA = "Canapé bleu or a green sofa?";
const DOOR = "Front door colours";
let seeker: Awaited<ReturnType<typeof community.join>>;

beforeAll(async () => {
  seeker = await community.join("seeker");
  const owner = await community.join("studio_anna");
  await community.join("anna");
  await community.join("annabel");
  await publish(owner, { title: SOFA, description: "It’s a 1930s flat." });
  await publish(owner, {
    title: DOOR,
    description: "",
    space: "exterior",
    roomType: "facade",
    styles: ["cottage", "bohemian"],
    stores: ["hm-home"],
  });
});

test.each([
  [{ q: "SOFA" }, [SOFA]],
  [{ q: "sofas" }, [SOFA]],
  [{ q: "canape" }, [SOFA]],
  [{ q: "  “green”, sofa!? " }, [SOFA]],
  [{ q: "it's 1930s" }, [SOFA]],
  [{ q: "sofa & !(door) | :*" }, []],
  [{ q: "?!" }, []],
  [{ q: "colou" }, [DOOR]],
  [{ q: "japandi living room" }, [SOFA]],
  [{ q: "salon" }, [SOFA]],
  [{ q: "façade bohème" }, [DOOR]],
  [{ q: "H&M" }, [DOOR]],
  [{ style: "cottage" }, [DOOR]],
  [{ store: "ikea" }, [SOFA]],
  [{ room: "facade", q: "sofa" }, []],
  [{ q: "", style: "", store: "", room: "" }, [DOOR, SOFA]],
])("dilemmas for %o", async (query, titles) => {
  const items = await seeker.all(`/search/dilemmas?${new URLSearchParams(query)}`);
  expect(items.map((item) => item.title)).toEqual(titles);
});

const finds = async (title, q) => {
  const { id } = await publish(seeker, { title });
  const items = await seeker.all(`/search/dilemmas?${new URLSearchParams({ q })}`);
  await seeker.delete(`/dilemmas/${id}`);
  return items.some((item) => item.id === id);
};

test.each([
  ["Farrow & Ball", "farrow and ball"],
  ["Mid-century", "midcentury"],
  ["Mid-century", "mid century"],
  ["The kids’ room", "kid's room"],
  ["Don’t paint", "dont"],
  ["Dont paint", "don’t"],
  ["Une entrée", "l’entrée"],
  ["L'entrée", "entree"],
  ["A balcony", "balconies"],
  ["Two balconies", "balcony"],
  ["A shelf", "shelves"],
  ["Open shelves", "shelf"],
  ["A couch", "couches"],
  ["Un rideau", "rideaux"],
  ["Straße", "strasse"],
  ["Rød sofa", "rod"],
])("%j is found by %j", async (title, q) => expect(await finds(title, q)).toBe(true));

test.each([
  ["Low ceiling", "lowes"],
  ["Pantry door", "panes"],
  ["A canopy", "canes"],
])("%j is not found by %j", async (title, q) => expect(await finds(title, q)).toBe(false));

test.each([
  [" @Anna", ["anna", "annabel", "studio_anna"]],
  ["studio_an", ["studio_anna"]],
  ["%", []],
  ["", []],
])("people for %j", async (q, handles) => {
  const items = await seeker.all(`/search/people?${new URLSearchParams({ q })}`);
  expect(items.map((item) => item.handle)).toEqual(handles);
});

test("an unknown style is refused by name", async () => {
  expect((await seeker.try.get("/search/dilemmas?style=gothic")).fields).toEqual({
    style: "Choose one from the list.",
  });
});
