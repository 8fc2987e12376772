import type { NumberedPin } from "@dfc/rules/drawing/pins";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme/scales";
import { PinNote } from "../pin-note/PinNote";

type PinListProps = {
  pins: NumberedPin[];
  /** An index among the photo's annotations. The list scrolls to it. */
  selected: number | undefined;
  onSelect: (index: number) => void;
};

/** A photo's notes. It fills its parent. */
export const PinList = ({ pins, selected, onSelect }: PinListProps): ReactElement => {
  const list = useRef<FlashListRef<NumberedPin>>(null);
  const row = pins.findIndex(({ index }) => index === selected);
  useEffect(() => {
    if (row >= 0)
      void list.current?.scrollToIndex({ index: row, viewPosition: 0.5, animated: true });
  }, [row]);
  return (
    <FlashList
      ref={list}
      data={pins}
      extraData={selected}
      keyExtractor={({ number }) => String(number)}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <PinNote
          pin={item}
          isSelected={item.index === selected}
          onPress={() => onSelect(item.index)}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({ content: { padding: SPACE.sm } });
