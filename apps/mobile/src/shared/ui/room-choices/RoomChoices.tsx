import { ROOM_IDS, type RoomId, roomsOf, type Space } from "@dfc/rules/catalog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { type CatalogChoicesProps, ChoiceTags } from "@/shared/ui/choice-tags/ChoiceTags";

type RoomChoicesProps = CatalogChoicesProps<RoomId> & { space?: Space };

export const RoomChoices = ({ space, ...rest }: RoomChoicesProps): ReactElement => {
  const { t } = useTranslation();
  const { roomName } = useCatalogNames();
  const ids = space ? roomsOf(space) : ROOM_IDS;
  const options = ids.map((value) => ({ value, label: roomName(value) }));
  return <ChoiceTags label={t("catalog.labels.room")} options={options} max={1} {...rest} />;
};
