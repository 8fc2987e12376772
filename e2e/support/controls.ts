export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const tab = (scope, name) => scope.getByRole("tab", { name, exact: true });

/** Screens behind the one in front stay in the page, so this looks at the visible ones alone. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

/** Signs in from the Sign-in screen, through local mode's stand-in. */
export const signInAs = async (page, name: string) => {
  await button(page, "Be someone else").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await button(page, "Continue").click();
  await page.getByRole("textbox", { name: "Name" }).waitFor({ state: "detached" });
};

export const addFromLibrary = async (page, files) => {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Library").click();
  await (await chooser).setFiles(files);
};

/** Where the middle of `inner` is within `outer`, from 0 to 1. */
export const spotOf = async (inner, outer) => {
  const [mark, frame] = await Promise.all([inner.boundingBox(), outer.boundingBox()]);
  return {
    x: (mark.x + mark.width / 2 - frame.x) / frame.width,
    y: (mark.y + mark.height / 2 - frame.y) / frame.height,
  };
};
