import type { Poll } from "@dfc/client/types";
import TimerOff from "lucide-react-native/icons/timer-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Button } from "@/shared/ui/button/Button";
import { Group } from "@/shared/ui/group/Group";
import { Notice } from "@/shared/ui/notice/Notice";
import { Text } from "@/shared/ui/text/Text";
import { usePollClosing } from "../../hooks/usePollClosing";

export const PollClosingOffer = ({ poll }: { poll: Poll }): ReactElement | null => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const { isClosing, hasClosed, close } = usePollClosing(poll);
  if (hasClosed) return <Notice tone="success" message={t("poll.close.done")} />;
  if (poll.isClosed) return null;
  return (
    <Group title={t("poll.title")}>
      <Text tone="soft">{t("poll.close.stillOpen")}</Text>
      <Button
        variant="outlined"
        icon={TimerOff}
        label={t("poll.close.confirm")}
        isBusy={isClosing}
        onPress={whenOnline(close)}
      />
    </Group>
  );
};
