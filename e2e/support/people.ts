import { randomBytes } from "node:crypto";
import { createCaller } from "@dfc/server/test/caller";
import { PHONE } from "./browser";

/** Signs a person in through the API. With no name, the person is new. */
export const joinAs = async (
  url: string,
  name = `p_${randomBytes(4).toString("hex")}`,
  profile = {},
) => {
  const { token, isNew, user } = await createCaller(() => url).post("/auth/signin", {
    credential: `local:${name}`,
  });
  const caller = createCaller(() => url, token);
  const me = isNew ? await caller.patch("/me", { handle: name, ...profile }) : user;
  return { ...caller, id: me.id, handle: me.handle, me };
};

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
  await page.goto(`/app${path}`);
  return page;
};
