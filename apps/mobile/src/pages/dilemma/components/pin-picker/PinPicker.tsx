import type { Media } from "@dfc/client/types";
import type { PhotoPin } from "@dfc/rules/inputs/comment";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { haptic } from "@/shared/hooks/haptics";
import { Button } from "@/shared/ui/button/Button";
import { Text } from "@/shared/ui/text/Text";
import { ZoomAnchor } from "@/shared/zoom/zoom-anchor/ZoomAnchor";
import { MediaViewer } from "../media-viewer/MediaViewer";
import { PinMark } from "../pin-mark/PinMark";

/** A pin starts here, so that someone who can't point can still name a photo. */
export const CENTRE = { x: 0.5, y: 0.5 } as const;

type PinPickerProps = {
  photos: readonly Media[];
  start: PhotoPin;
  onPick: (pin: PhotoPin) => void;
  onClose: () => void;
};

export const PinPicker = ({ photos, start, onPick, onClose }: PinPickerProps): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const [pin, setPin] = useState(start);
  return (
    <MediaViewer
      items={photos}
      mediaId={pin.mediaId}
      onShow={(mediaId) => setPin({ mediaId, ...CENTRE })}
      onPoint={(point) => {
        haptic("tap");
        setPin({ ...pin, ...point });
      }}
      onClose={onClose}
      footer={
        <>
          <Text tone="soft" align="center">
            {t("comments.pin.hint")}
          </Text>
          <Button label={t("comments.pin.use")} onPress={() => onPick(pin)} />
        </>
      }
    >
      <ZoomAnchor at={pin}>
        <PinMark person={me} isSelected />
      </ZoomAnchor>
    </MediaViewer>
  );
};
