import { type RoomId, STORE_NAMES, type StoreId, type StyleId } from "@dfc/rules/catalog";
import { useTranslation } from "react-i18next";

type CatalogNames = {
  styleName: (id: StyleId) => string;
  storeName: (id: StoreId) => string;
  roomName: (id: RoomId) => string;
};

export const useCatalogNames = (): CatalogNames => {
  const { t } = useTranslation();
  return {
    styleName: (id) => t(`catalog.styles.${id}`),
    storeName: (id) => (id === "second-hand" ? t("catalog.secondHand") : STORE_NAMES[id]),
    roomName: (id) => t(`catalog.rooms.${id}`),
  };
};
