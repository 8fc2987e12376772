import { storeId, styleId, tierId } from "@dfc/rules/inputs/fields";
import { LEVELS } from "@dfc/rules/levels";
import * as z from "zod";
import { isoTime } from "#shared/routes";

/** A person as shown beside what they wrote. */
export const personView = z
  .object({
    id: z.string(),
    handle: z.string(),
    avatarUrl: z.string().nullable(),
    isDesigner: z.boolean(),
    level: z.enum(LEVELS),
  })
  .meta({ id: "Person" });
export type PersonView = z.output<typeof personView>;

export const profileView = personView
  .extend({
    bio: z.string(),
    styles: z.array(styleId),
    createdAt: isoTime,
    followerCount: z.int(),
    followingCount: z.int(),
    isFollowing: z.boolean(),
    /** Null unless designer mode is on. */
    designer: z
      .object({ priceTierId: tierId, turnaroundDays: z.int(), accepting: z.boolean() })
      .nullable(),
  })
  .meta({ id: "Profile" });
export type ProfileView = z.output<typeof profileView>;

export const meView = profileView
  .extend({
    stores: z.array(storeId),
    /** True until the person has chosen a handle. */
    isNew: z.boolean(),
    isStaff: z.boolean(),
    /** When this changes, a client drops what it has cached. */
    cacheStamp: z.string(),
  })
  .meta({ id: "Me" });
export type MeView = z.output<typeof meView>;
