import { updateMeMutation } from "@dfc/client/queries";
import type { Me, StoreId, StyleId } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import { useMutation } from "@tanstack/react-query";
import { invalidate, optimistic } from "@/lib/api/cache";
import { setMe, useMe } from "@/lib/auth/session";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";

export type Interest = { kind: "styles"; value: StyleId } | { kind: "stores"; value: StoreId };

const LIMITS = { styles: COUNT_LIMITS.interestStyles.max, stores: COUNT_LIMITS.interestStores.max };

type InterestControls = {
  isFollowed: boolean;
  /** At the limit, the interests of which one must make way. */
  rivals: Interest[];
  follow: (replacing?: Interest) => void;
  unfollow: () => void;
};

/** Following a trend adds it to the person's interests. It shows at once, and is undone on a failure. */
export const useInterest = ({ kind, value }: Interest): InterestControls => {
  const me = useMe();
  const { whenOnline } = useOnlineAction();
  const { mutate } = useMutation({
    ...updateMeMutation(),
    scope: { id: "interests" },
    ...optimistic(({ body }: { body: Pick<Partial<Me>, Interest["kind"]> }) => {
      setMe({ ...me, ...body });
      return () => setMe(me);
    }),
    onSuccess: () =>
      invalidate("listForYou", "listDesigners", "listDesignerFeedback", "getProfile"),
  });
  const present: string[] = me[kind];
  const save = whenOnline((values: string[]) => mutate({ body: { [kind]: values } }));
  return {
    isFollowed: present.includes(value),
    rivals:
      present.length < LIMITS[kind]
        ? []
        : present.map((other) => ({ kind, value: other }) as Interest),
    follow: (replacing) => save([...present.filter((other) => other !== replacing?.value), value]),
    unfollow: () => save(present.filter((other) => other !== value)),
  };
};
