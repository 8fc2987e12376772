import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import XIcon from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { type SearchFilters, setSearchFilter } from "@/pages/search/hooks/useSearchFilters";
import { RoomChoices } from "@/shared/ui/room-choices/RoomChoices";
import { Row } from "@/shared/ui/row/Row";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { StoreChoices } from "@/shared/ui/store-choices/StoreChoices";
import { StyleChoices } from "@/shared/ui/style-choices/StyleChoices";
import { Tag } from "@/shared/ui/tag/Tag";

export const FilterBar = ({
  filters: { style, store, room },
}: {
  filters: SearchFilters;
}): ReactElement => {
  const { t } = useTranslation();
  const { styleName, storeName, roomName } = useCatalogNames();
  const [open, setOpen] = useState<keyof SearchFilters>("style");
  const [isOpen, setIsOpen] = useState(false);
  const names = {
    style: style && styleName(style),
    store: store && storeName(store),
    room: room && roomName(room),
  };
  const choices = {
    max: 1,
    isLabelHidden: true,
    onChange: ([value]: string[]): void => {
      setSearchFilter(open, value);
      setIsOpen(false);
    },
  };

  return (
    <Row gap="sm" canWrap>
      {(["style", "store", "room"] as const).map((name) => (
        <Tag
          key={name}
          label={names[name] ?? t(`search.${name}`)}
          icon={names[name] ? XIcon : ChevronDownIcon}
          isSelected={Boolean(names[name])}
          onPress={() => {
            if (names[name]) return setSearchFilter(name);
            setOpen(name);
            setIsOpen(true);
          }}
        />
      ))}
      <Sheet title={t(`search.${open}`)} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {open === "style" && <StyleChoices {...choices} value={[]} />}
        {open === "store" && <StoreChoices {...choices} value={[]} />}
        {open === "room" && <RoomChoices {...choices} value={[]} />}
      </Sheet>
    </Row>
  );
};
