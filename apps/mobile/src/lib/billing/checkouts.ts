import * as z from "zod";
import { create } from "zustand";
import { accountSlot } from "@/lib/storage/account-storage";

const checkout = z.object({
  orderId: z.string(),
  designerId: z.string(),
  designerHandle: z.string(),
  dilemmaId: z.string(),
  /** In the store's sheet; awaiting approval; charged but not yet recorded; turned down by the server. */
  step: z.enum(["buying", "pending", "paid", "refused"]),
});

/**
 * An order on its way to becoming a request. It is kept only to tell the person, and to stop them
 * paying twice: the store's own list is what gets replayed, so losing this loses no money.
 */
export type Checkout = z.output<typeof checkout>;

const slot = accountSlot("checkouts", z.array(checkout));
const NONE: Checkout[] = [];

export const useCheckoutsByUser = create<Partial<Record<string, Checkout[]>>>(() => ({}));

export type HeldCheckout = Checkout & { step: Exclude<Checkout["step"], "buying"> };

const isHeld = (one: Checkout): one is HeldCheckout => one.step !== "buying";

/** The checkouts that are held up, and so worth telling of. */
export const useCheckouts = (userId: string): HeldCheckout[] =>
  useCheckoutsByUser((byUser) => byUser[userId] ?? NONE).filter(isHeld);

export const changeCheckouts = async (
  userId: string,
  change: (checkouts: Checkout[]) => Checkout[],
): Promise<Checkout[]> => {
  const stored = useCheckoutsByUser.getState()[userId] ?? (await slot.read(userId));
  const checkouts = change(useCheckoutsByUser.getState()[userId] ?? stored ?? NONE);
  useCheckoutsByUser.setState({ [userId]: checkouts });
  // A full disk must not stand between a payment and the server.
  await slot.write(userId, checkouts).catch(() => undefined);
  return checkouts;
};

export const putCheckout = (userId: string, put: Checkout): Promise<unknown> =>
  changeCheckouts(userId, (all) => [...all.filter(({ orderId }) => orderId !== put.orderId), put]);

export const setCheckoutStep = (
  userId: string,
  orderId: string,
  step: Checkout["step"],
): Promise<unknown> =>
  changeCheckouts(userId, (all) =>
    all.map((one) => (one.orderId === orderId ? { ...one, step } : one)),
  );

export const dropCheckout = (userId: string, orderId: string): Promise<unknown> =>
  changeCheckouts(userId, (all) => all.filter((one) => one.orderId !== orderId));
