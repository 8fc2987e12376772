import type { Comment } from "@dfc/client/types";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap, type TapProps } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

export const CreditChoice = ({
  comment,
  ...tap
}: TapProps & { comment: Comment }): ReactElement => {
  const styles = useStyles();
  const { author, body, isCredited } = comment;
  return (
    <Tap
      {...tap}
      role="checkbox"
      aria-checked={isCredited}
      style={[styles.choice, isCredited && styles.credited]}
    >
      <Row gap="md" padding="md">
        <Avatar person={author} />
        <Column isFill>
          <Text variant="strong">@{author.handle}</Text>
          <Text variant="small" tone="soft" numberOfLines={2}>
            {body}
          </Text>
        </Column>
        <Icon icon={isCredited ? SquareCheck : Square} tone={isCredited ? "success" : "muted"} />
      </Row>
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  choice: { borderWidth: BORDER, borderColor: colors.rule, borderRadius: RADIUS.sm },
  credited: { borderColor: colors.success },
}));
