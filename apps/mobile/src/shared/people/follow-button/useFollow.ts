import { mapItems, type Page } from "@dfc/client/paging";
import { getProfileQueryKey } from "@dfc/client/queries";
import { follow, unfollow } from "@dfc/client/sdk";
import type { Profile } from "@dfc/client/types";
import type { InfiniteData } from "@tanstack/react-query";
import { useMutation } from "@tanstack/react-query";
import { invalidate, optimistic, patchCache } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";

type Listed = Pick<Profile, "id" | "isFollowing">;
type People = Page<Listed> | InfiniteData<Page<Listed>>;

/** Sets whether the viewer follows someone, at once and wherever that person shows. */
export const useFollow = (personId: string): ((isFollowing: boolean) => void) => {
  const path = { id: personId };
  const mutationKey = ["follow", personId];

  return useMutation({
    mutationKey,
    // Quick taps reach the server in the order that they were made.
    scope: { id: mutationKey.join() },
    mutationFn: (isFollowing: boolean) => (isFollowing ? follow : unfollow)({ path }),
    ...optimistic((isFollowing: boolean) => {
      const mark = (person: Listed): Listed =>
        person.id === personId ? { ...person, isFollowing } : person;
      const markList = (list: People): People =>
        "pages" in list ? mapItems(list, mark) : { ...list, items: list.items.map(mark) };
      return [
        patchCache<Profile>(getProfileQueryKey({ path }), (profile) => ({
          ...profile,
          isFollowing,
          followerCount: profile.followerCount + Number(isFollowing) - Number(profile.isFollowing),
        })),
        patchCache("listDesigners", markList),
        patchCache("listRising", markList),
        patchCache("suggestPeople", markList),
      ];
    }),
    onSettled: () => {
      // A refetch between two taps would show the first tap's state again.
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      invalidate(
        "getMe",
        "getProfile",
        "listFollowers",
        "listFollowing",
        "listFollowingFeed",
        "listForYou",
        "listUserDilemmas",
        "listPortfolio",
        "listReviews",
        "listHistory",
      );
    },
  }).mutate;
};
