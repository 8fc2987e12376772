import { publish } from "@dfc/server/test/dilemmas";
import { button, shown, signInAs, tab } from "./support/controls";
import { storedText } from "./support/device";
import { expect, test, testAlone } from "./support/fixtures";
import { untilLive } from "./support/network";

const handleField = (page) => page.getByRole("textbox", { name: "Handle" });
const style = (page, name) => page.getByRole("checkbox", { name });

testAlone(
  "check 1: a new account chooses a handle and two styles, and Home prompts it to follow people",
  async ({ world, open }) => {
    const page = await open(null, "/");
    await button(page, "Sign in").click();
    await handleField(page).fill("first_timer");
    await style(page, "Japandi").click();
    await style(page, "Coastal").click();
    await button(page, "Continue").click();

    await expect(tab(page, "Following")).toHaveAttribute("aria-selected", "true");
    await expect(page.getByText("Follow people to see their dilemmas here.")).toBeVisible();
    await expect(button(page, "Find people to follow")).toBeVisible();

    const { user, isNew } = await (await world.join()).post("/auth/signin", {
      credential: "local",
    });
    expect({ isNew, ...user }).toMatchObject({
      isNew: false,
      handle: "first_timer",
      styles: ["japandi", "coastal"],
    });
    await page.reload();
    await expect(tab(page, "Following")).toBeVisible();
  },
);

test("a taken handle is refused beside the field, and nothing chosen is lost", async ({
  world,
  open,
}) => {
  const { handle } = await world.join();
  const page = await open(null, "/");
  await signInAs(page, `new_${handle}`);
  await handleField(page).fill(handle.toUpperCase());
  await style(page, "Japandi").click();
  await button(page, "Continue").click();

  await expect(page.getByRole("alert")).toHaveText("That handle is taken.");
  await expect(handleField(page)).toHaveAttribute("aria-invalid", "true");
  await expect(handleField(page)).toHaveValue(handle.toUpperCase());
  await expect(style(page, "Japandi")).toBeChecked();

  await handleField(page).fill(`${handle}_2`);
  await button(page, "Continue").click();
  await expect(tab(page, "Following")).toBeVisible();
});

test("a shared link opens its dilemma after sign-in and onboarding", async ({ world, open }) => {
  const owner = await world.join();
  const { id, title } = await publish(owner);
  const page = await open(null, `/dilemmas/${id}`);
  await signInAs(page, `friend_${owner.handle}`);
  await handleField(page).fill(`friend_${owner.handle}`);
  await button(page, "Continue").click();

  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await button(page, "Back").click();
  await expect(tab(page, "Following")).toBeVisible();
});

test("a 401 clears the token and the cache, and returns to Sign-in", async ({ world, open }) => {
  const person = await world.join();
  const { title } = await publish(person, { title: `A room of ${person.handle}` });
  const page = await open(person, "/profile");
  await expect.poll(() => storedText(page)).toContain(title);

  await untilLive(page);
  await person.post("/auth/signout");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(person.handle);
  await expect.poll(() => storedText(page)).not.toContain(person.token);
});

test("a server slower than ten seconds brings a retry message, and cached screens stay", async ({
  world,
  open,
}) => {
  const person = await world.join();
  const { title } = await publish(person);
  const page = await open(person, "/profile", { serviceWorkers: "block" });
  await expect(page.getByText(title)).toBeVisible();

  await page.route(`${world.url}/notifications*`, () => {});
  await tab(page, "Notifications").click();
  await expect(page.getByText("The server is taking too long to answer. Try again.")).toBeVisible({
    timeout: 30_000,
  });
  await tab(page, "Profile").click();
  await expect(shown(page, title)).toBeVisible();

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await tab(page, "Notifications").click();
  await button(page, "Try again").last().click();
  await expect(page.getByText("news of your requests will show here")).toBeVisible();
  await expect(page.getByText("The server isn’t answering.")).toBeHidden();
});
