import { getDesignerSettingsQueryKey, setDesignerSettingsMutation } from "@dfc/client/queries";
import type { DesignerSettings } from "@dfc/client/types";
import type { DesignerSettingsChanges } from "@dfc/rules/inputs/designer";
import { useMutation } from "@tanstack/react-query";
import { invalidate, optimistic, patchCache } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";

const KEY = "designer-settings";

export type ChangeSettings = (changes: DesignerSettingsChanges, onSaved?: () => void) => void;

/** Each change shows at once and saves by itself. Quick ones reach the server in order. */
export const useSettingsChange = (): ChangeSettings => {
  const { whenOnline } = useOnlineAction();
  const { mutate } = useMutation({
    ...setDesignerSettingsMutation(),
    ...optimistic(({ body }: { body: DesignerSettingsChanges }) =>
      patchCache<DesignerSettings>(getDesignerSettingsQueryKey(), (old) => ({ ...old, ...body })),
    ),
    mutationKey: [KEY],
    scope: { id: KEY },
    onSettled: () => {
      // A refetch with changes still queued would show them undone for a moment.
      if (queryClient.isMutating({ mutationKey: [KEY] }) > 1) return;
      invalidate("getDesignerSettings", "getMe", "getProfile", "listDesigners", "listRising");
    },
  });
  return whenOnline((body, onSaved) => mutate({ body }, { onSuccess: onSaved }));
};
