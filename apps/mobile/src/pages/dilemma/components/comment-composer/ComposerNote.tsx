import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Column } from "@/shared/ui/column/Column";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type ComposerNoteProps = { icon: Glyph; text: string; removeLabel: string; onRemove: () => void };

/** Something that goes with the comment being written, and the way to take it off. */
export const ComposerNote = ({
  icon,
  text,
  removeLabel,
  onRemove,
}: ComposerNoteProps): ReactElement => (
  <Row gap="sm">
    <Icon icon={icon} size="sm" tone="accent" />
    <Column isFill>
      <Text variant="mono" tone="soft" numberOfLines={1}>
        {text}
      </Text>
    </Column>
    <IconButton icon={X} tone="muted" label={removeLabel} onPress={() => onRemove()} />
  </Row>
);
