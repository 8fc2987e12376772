import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Spinner } from "@/shared/ui/spinner/Spinner";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";

export type StateViewProps = {
  /** Without an icon it shows a spinner. */
  icon?: Glyph;
  message: string;
  action?: ButtonProps;
};

export const StateView = ({ icon, message, action }: StateViewProps): ReactElement => (
  <Column gap="lg" align="center" justify="center" style={styles.frame}>
    {icon ? <Icon icon={icon} size="xl" tone="muted" /> : <Spinner />}
    <Text tone="soft" align="center" aria-live="polite" style={styles.message}>
      {message}
    </Text>
    {action && <Button variant="outlined" {...action} />}
  </Column>
);

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxxl },
  message: { maxWidth: 320 },
});
