import { addFromLibrary, button, shown, tab } from "./support/controls";
import { publishWithPhotos } from "./support/dilemmas";
import { expect, testAlone as test } from "./support/fixtures";
import { untilLive } from "./support/network";
import { testPhotos } from "./support/photos";
import { NOTE, noteField, payButton, status } from "./support/requests";

const ADVICE = "A floor lamp here.";
const FEEDBACK = "Paint the alcoves sage.";
const REVIEW = "Clear and quick.";

const openTab = (page, name) => tab(page, name).filter({ visible: true }).click();

test("advice that is used builds a reputation, which leads to paid and rated work", async ({
  world,
  open,
}) => {
  test.slow();
  const [owner, client, newcomer] = await Promise.all([
    world.join(),
    world.join(),
    world.join("newcomer", { styles: ["japandi"] }),
  ]);
  const dilemma = await publishWithPhotos(owner);
  const commission = await publishWithPhotos(client, 1, { title: "What colour for the alcoves?" });
  const studio = await open(newcomer, "/");
  await untilLive(studio);

  await test.step("a newcomer pins advice", async () => {
    await openTab(studio, "For you");
    await shown(studio, dilemma.title).click();
    await button(studio, "Pin a spot on a photo").click();
    await studio.getByTestId("zoom-picture").click();
    await button(studio, "Use this spot").click();
    await studio.getByRole("textbox", { name: "Comment" }).fill(ADVICE);
    await button(studio, "Send").click();
    await expect(button(studio, "Show on photo 1")).toBeVisible();
  });

  await test.step("the owner marks it helpful, finishes with an after photo and credits it", async () => {
    const home = await open(owner, `/dilemmas/${dilemma.id}`);
    await home.getByRole("checkbox", { name: "Helpful" }).click();
    await button(home, "Start the work").click();
    await button(home.getByRole("dialog"), "Close").last().click();
    await button(home, "Mark as done").click();
    const sheet = home.getByRole("dialog", { name: "It’s done" });
    await sheet.getByRole("checkbox", { name: ADVICE }).click();
    await button(sheet, "Add an after photo").click();
    await addFromLibrary(home, (await testPhotos(2))[1]);
    await home.getByRole("textbox", { name: "How did it turn out?" }).fill("The lamp did it.");
    await button(home, "Post").click();
    await expect(home.getByRole("slider", { name: "Before and after" })).toBeVisible();
  });

  await test.step("the newcomer's points, best style and portfolio show it", async () => {
    await button(studio, "Back").click();
    await openTab(studio, "Profile");
    await expect(shown(studio, "35 points")).toBeVisible();
    await expect(shown(studio, "Japandi 35 pts")).toBeVisible();
    await expect(shown(studio, "1 more person helped to reach Contributor.")).toBeVisible();
    const piece = studio.getByRole("article").filter({ hasText: "The owner used this advice" });
    await expect(piece).toContainText(ADVICE);
    await expect(piece.getByRole("slider", { name: "Before and after" })).toBeVisible();
  });

  await test.step("they turn on designer mode", async () => {
    await button(studio, "Designer settings").click();
    await studio.getByRole("switch", { name: "Designer mode" }).click();
    await studio.getByRole("radio", { name: /^\$9\.99/ }).click();
    await expect
      .poll(() => newcomer.get("/me/designer"))
      .toMatchObject({ isDesigner: true, priceTierId: "tier_2" });
    await button(studio, "Back").click();
  });

  const buyer = await open(client, "/");
  await untilLive(buyer);
  await test.step("a client finds them in the directory, and pays", async () => {
    await openTab(buyer, "Designers");
    await buyer
      .getByRole("link", { name: `@${newcomer.handle}` })
      .last()
      .click();
    await buyer.getByRole("button", { name: /^Request feedback/ }).click();
    await buyer.getByRole("radio", { name: commission.title }).click();
    await noteField(buyer).fill(NOTE);
    await payButton(buyer).click();
    await expect(status(buyer, "Paid")).toBeVisible();
  });

  await test.step("they accept and deliver", async () => {
    await studio.getByRole("tab", { name: /^Notifications/ }).click();
    await studio.getByRole("link", { name: `@${client.handle} paid for your feedback` }).click();
    await button(studio, "Accept").click();
    await button(studio, "Deliver").click();
    await button(studio, "Write without photos").click();
    await studio.getByRole("textbox", { name: "Your advice" }).fill(FEEDBACK);
    await button(studio, "Preview").click();
    await button(studio, "Deliver").click();
    await expect(status(studio, "Delivered")).toBeVisible();
  });

  await test.step("the client's rating reaches their profile", async () => {
    await expect(shown(buyer, FEEDBACK)).toBeVisible();
    await buyer.getByRole("radio", { name: "5 stars" }).click();
    await buyer.getByRole("textbox", { name: "Review (optional)" }).fill(REVIEW);
    await button(buyer, "Send rating").click();
    await expect(shown(studio, REVIEW)).toBeVisible();

    await button(studio, "Back").click();
    await openTab(studio, "Profile");
    await expect(shown(studio, "65 points")).toBeVisible();
    await expect(shown(studio, "2 people helped")).toBeVisible();
    await expect(shown(studio, REVIEW)).toBeVisible();
    await expect(shown(studio, "1 rating")).toBeVisible();
  });
});
