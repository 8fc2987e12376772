import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SHEET_LAYER_ID } from "@/shared/ui/sheet/sheet-context";

/** A browser needs none of the phone's providers, so their libraries load with the later screens. */
export const Stage = ({ children }: { children: ReactNode }): ReactElement => (
  <>
    {children}
    <View id={SHEET_LAYER_ID} style={[StyleSheet.absoluteFill, styles.layer]} />
  </>
);

const styles = StyleSheet.create({ layer: { pointerEvents: "box-none", overflow: "hidden" } });
