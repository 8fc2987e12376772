import type { Page } from "@dfc/client/paging";
import { unblock } from "@dfc/client/sdk";
import type { Person } from "@dfc/client/types";
import { type InfiniteData, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { optimistic, patchCache } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { showToast } from "@/lib/toast";

export const useUnblock = (): ((person: Person) => void) => {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ id }: Person) => unblock({ path: { id } }),
    ...optimistic(({ id }: Person) =>
      patchCache<InfiniteData<Page<Person>>>("listBlocked", (data) => ({
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((person) => person.id !== id),
        })),
      })),
    ),
    onSuccess: (_reply, { handle }) => {
      showToast(t("settings.unblocked", { handle }), "success");
      // They come back into feeds, search and comments.
      queryClient.invalidateQueries();
    },
  }).mutate;
};
