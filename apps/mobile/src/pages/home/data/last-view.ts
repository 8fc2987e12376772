import { accountSlot } from "@/lib/storage/account-storage";

export const HOME_VIEWS = ["forYou", "following", "trending", "requests"] as const;
export type HomeView = (typeof HOME_VIEWS)[number];

// Not a zod schema, which would bring that library into the first download.
const slot = accountSlot("home-view", {
  safeParse: (stored) => ({ data: HOME_VIEWS.find((view) => view === stored) }),
});

export const readLastView = async (userId: string): Promise<HomeView> =>
  (await slot.read(userId)) ?? "following";

export const writeLastView = slot.write;
