import { expectAccessible } from "./support/accessibility";
import { button, signInAs, tab } from "./support/controls";
import { test as base, expect } from "./support/fixtures";
import { liveIn } from "./support/lived-in";

const AUTOMATIC = { storage: { appearance: "automatic" }, reducedMotion: "reduce" };
const MISSING = "/no-such-screen";
const WIDE = { viewport: { width: 1280, height: 800 } };

const test = base.extend({
  cast: [async ({ sharedWorld }, use) => use(await liveIn(sharedWorld)), { scope: "worker" }],
});
test.describe.configure({ timeout: 180_000 });

const check = async (page, where) => {
  await expect(page.getByRole("heading").or(page.getByRole("button")).first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading…" })).toHaveCount(0);
  // Something that is fading in has not reached its contrast yet.
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  // A screen that failed to load would pass without being looked at.
  if (where !== MISSING)
    await expect(page.getByText(/no longer available\.|went wrong/)).toHaveCount(0);
  await expectAccessible(page, where);
};

const press = (name) => (page) => page.getByRole("button", { name, exact: true }).first().click();
const choose = (name) => (page) => tab(page, name).click();

/** Checks each address, and again after each of the steps that follow it. */
const tour = async (open, person, stops, options = {}) => {
  const page = await open(person, stops[0][0], { ...AUTOMATIC, ...options });
  for (const [place, [path, ...steps]] of stops.entries()) {
    if (place > 0) await page.goto(`/app${path}`);
    await check(page, path);
    for (const [index, step] of steps.entries()) {
      await step(page);
      await check(page, `${path}, step ${index + 1}`);
    }
  }
};

test("Sign-in and Onboarding have no serious axe violation", ({ cast, open }) =>
  tour(open, null, [
    ["/", press("Be someone else")],
    ["/", (page) => signInAs(page, `new_${cast.owner.handle}`), press("Continue")],
  ]));

test("the tabs have no serious axe violation", ({ cast, open }) =>
  tour(open, cast.designer, [
    [
      "/",
      choose("For you"),
      choose("Trending"),
      choose("Requests"),
      (page) => page.context().setOffline(true),
    ],
  ]).then(() =>
    tour(open, cast.owner, [
      ["/search", press("Style")],
      ["/search", choose("People")],
      ["/designers", choose("Feedback")],
      ["/notifications"],
      ["/profile"],
    ]),
  ));

test("people and Settings have no serious axe violation", ({ cast: { owner, designer }, open }) =>
  tour(open, owner, [
    [`/people/${designer.id}`, press("More actions"), press("Block")],
    [`/people/${designer.id}/reputation`],
    [`/people/${owner.id}/followers`],
    [`/people/${owner.id}/following`],
    ["/settings"],
    ["/settings/profile"],
    ["/settings/interests"],
    ["/settings/rules"],
    ["/settings/blocked"],
    ["/settings/designer"],
    ["/settings/delete-account"],
    [MISSING],
  ]));

test("Compose, Camera and Drafts have no serious axe violation", ({
  cast: { owner, dilemma },
  open,
}) =>
  tour(open, owner, [
    [
      `/compose?edit=${dilemma.id}`,
      press("Edit media"),
      press("Back"),
      press("Edit details"),
      press("Back"),
      press("Edit poll"),
    ],
    [
      "/compose",
      choose("Details"),
      (page) => page.getByRole("textbox", { name: "Title" }).fill("Sofa"),
      press("Next"),
    ],
    ["/drafts"],
    ["/camera"],
  ]));

test("a dilemma has no serious axe violation", ({ cast: { owner, dilemma, done }, open }) =>
  tour(open, owner, [
    [`/dilemmas/${dilemma.id}`, press("Photo 1 of 2"), press("Close"), press("Compare")],
    [`/dilemmas/${dilemma.id}`, press("Ask a designer")],
    [`/dilemmas/${dilemma.id}`, press("Comment actions"), press("Report")],
    [`/dilemmas/${dilemma.id}/update`],
    [`/dilemmas/${done.id}`],
  ]));

test("a requester's screens have no serious axe violation", ({ cast, open }) =>
  tour(open, cast.owner, [
    [`/requests/new?designerId=${cast.designer.id}&dilemmaId=${cast.unasked.id}`],
    [`/requests/${cast.accepted.id}`],
    [`/requests/${cast.delivered.id}`, press("Open annotated photo 1 of 1")],
  ]));

test("a designer's screens have no serious axe violation", ({ cast, open }) =>
  tour(open, cast.designer, [
    [`/requests/${cast.paid.id}`, press("Decline")],
    [
      `/requests/${cast.accepted.id}/deliver`,
      press("Draw on their photo 1"),
      choose("Write"),
      choose("Preview"),
    ],
    ["/settings/designer"],
  ]));

test("the wide layouts have no serious axe violation", ({ cast, open }) =>
  tour(
    open,
    cast.designer,
    [["/"], [`/dilemmas/${cast.dilemma.id}`], [`/requests/${cast.delivered.id}`]],
    WIDE,
  ));

test("a sheet takes the keyboard, keeps it, and gives it back on Escape", async ({
  cast,
  open,
}) => {
  const page = await open(cast.owner, `/people/${cast.designer.id}`);
  await button(page, "More actions").press("Enter");
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 1 });
  for (const name of ["Close", "Report", "Block", "Close"]) {
    await page.keyboard.press("Tab");
    await expect(button(page, name)).toBeFocused();
  }
  await page.keyboard.press("Escape");
  await expect(button(page, "More actions")).toBeFocused();
});
