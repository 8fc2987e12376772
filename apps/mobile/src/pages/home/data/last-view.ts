import { accountSlot } from "@/lib/storage/account-storage";

export const HOME_VIEWS = ["forYou", "following", "trending", "requests"] as const;
export type HomeView = (typeof HOME_VIEWS)[number];

// Not a zod schema, which would bring that library into the first download.
const slot = accountSlot("home-view", {
  safeParse: (stored) => ({ data: HOME_VIEWS.find((view) => view === stored) }),
});

let known: { userId: string; view: HomeView } | undefined;

/** The view last used, or Following at first. */
export const readLastView = async (userId: string): Promise<HomeView> => {
  const view = (await slot.read(userId)) ?? "following";
  known = { userId, view };
  return view;
};

/** The same with no wait, if it has been read before, as it has at start-up. */
export const knownLastView = (userId: string): HomeView | undefined =>
  known?.userId === userId ? known.view : undefined;

export const writeLastView = (userId: string, view: HomeView): Promise<void> => {
  known = { userId, view };
  return slot.write(userId, view);
};
