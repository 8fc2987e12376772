import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, use, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { WindowInsetsContext } from "@/shared/ui/kit-provider/window-insets";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { FocusFrame } from "./FocusFrame";
import { SheetBackdrop } from "./SheetBackdrop";
import { SheetBackground } from "./SheetBackground";
import { IsInSheetContext } from "./sheet-context";
import { useDismissKey } from "./useDismissKey";

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
};

export const SheetPanel = ({ isOpen, onClose, title, children }: SheetProps): ReactElement => {
  const { t } = useTranslation();
  const insets = use(WindowInsetsContext);
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  useDismissKey(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      // A sheet makes room only for a keyboard that its own field raised.
      Keyboard.dismiss();
      modal.current?.present();
    } else if (isPresented.current) {
      // Dismissing a sheet that is not showing would stop it from ever opening.
      modal.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);

  const noteDismissal = (): void => {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={noteDismissal}
      stackBehavior="push"
      topInset={insets.top + SPACE.xl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (width - CONTENT_WIDTH.narrow) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <FocusFrame>
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            gap="md"
            style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            <Row justify="space-between" style={styles.header}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <IconButton icon={X} label={t("common.close")} onPress={() => onClose()} />
            </Row>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </Column>
        </FocusFrame>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  header: { marginRight: -SPACE.md },
});
