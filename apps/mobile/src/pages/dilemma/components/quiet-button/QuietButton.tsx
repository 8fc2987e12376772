import type { ReactElement } from "react";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap, type TapProps } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import type { Tone } from "@/theme/colors";

type QuietButtonProps = TapProps & { icon: Glyph; text: string; tone?: Tone };

/** A small action under a comment or a poll. */
export const QuietButton = ({
  icon,
  text,
  tone = "soft",
  ...tap
}: QuietButtonProps): ReactElement => (
  <Tap {...tap}>
    <Row gap="xs">
      <Icon icon={icon} size="sm" tone={tone} />
      <Text variant="mono" tone={tone}>
        {text}
      </Text>
    </Row>
  </Tap>
);
