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
