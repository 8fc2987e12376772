import type { Media } from "@dfc/client/types";
import { useTranslation } from "react-i18next";

/** Names one of several pictures: "Photo 2 of 3". */
export const useMediaLabel = (items: readonly Media[]): ((media: Media) => string) => {
  const { t } = useTranslation();
  return (media) =>
    t(`dilemma.gallery.${media.kind}`, { number: items.indexOf(media) + 1, total: items.length });
};
