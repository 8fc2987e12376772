import { PHONE } from "./browser";
import { followSocket } from "./network";

/** A browser of its own, signed in as `person` unless that is null. */
export const openAs = async (
  browser,
  url: string,
  person,
  path = "/",
  { storage = {}, ...options } = {},
) => {
  const stored = {
    ...(person && { "session-token": person.token, "session-user": JSON.stringify(person.me) }),
    ...storage,
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    ...PHONE,
    baseURL: url,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(20_000);
  followSocket(page);
  await page.goto(`/app${path}`);
  return page;
};
