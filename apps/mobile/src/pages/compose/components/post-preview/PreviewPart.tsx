import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import type { Step } from "../../form/steps";

type PreviewPartProps = {
  step: Exclude<Step, "review">;
  /** Shown when there are no children. */
  empty?: string;
  onEdit: (step: Step) => void;
  children: ReactNode;
};

export const PreviewPart = ({ step, empty, onEdit, children }: PreviewPartProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Group
      title={t(`compose.steps.${step}`)}
      gap="none"
      style={styles.part}
      action={
        <Button
          variant="bare"
          isCompact
          label={t("common.edit")}
          aria-label={t(`compose.review.edit.${step}`)}
          style={styles.link}
          onPress={() => onEdit(step)}
        />
      }
    >
      <Column gap="sm">{children || <Text tone="soft">{empty}</Text>}</Column>
    </Group>
  );
};

const useStyles = themed((colors) => ({
  part: { borderTopWidth: 1, borderTopColor: colors.softRule },
  link: { marginRight: -SPACE.md },
}));
