import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { ActionSheet, type ActionSheetProps } from "./ActionSheet";

type ActionMenuProps = Pick<ActionSheetProps, "actions"> & { title?: string };

/** The "…" button and the sheet that it opens. */
export const ActionMenu = ({ actions, title }: ActionMenuProps): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = title ?? t("common.more");
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={label}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
