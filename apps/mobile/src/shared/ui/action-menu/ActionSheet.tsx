import type { ReactElement } from "react";
import { Column } from "@/shared/ui/column/Column";
import type { Glyph } from "@/shared/ui/icon/Icon";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Sheet, type SheetProps } from "@/shared/ui/sheet/Sheet";

export type MenuAction = {
  label: string;
  hint?: string;
  icon?: Glyph;
  isDanger?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export type ActionSheetProps = Omit<SheetProps, "children"> & {
  /** `false` entries are skipped, so `isOwner && {…}` works. */
  actions: readonly (MenuAction | false)[];
};

export const ActionSheet = ({ actions, ...sheet }: ActionSheetProps): ReactElement => (
  <Sheet {...sheet}>
    <Column>
      {actions
        .filter((action) => action !== false)
        .map(({ isDanger, onPress, ...row }) => (
          <OptionRow
            key={row.label}
            {...row}
            tone={isDanger ? "danger" : "text"}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          >
            {null}
          </OptionRow>
        ))}
    </Column>
  </Sheet>
);
