import type { Person } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { paths } from "@/shared/navigation/paths";
import { Avatar, type AvatarSize } from "@/shared/ui/avatar/Avatar";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { textCell } from "@/theme/text-room";

const NAME_WIDTH = 132;

type PersonLineProps = {
  /** Null for someone whose account is gone. */
  person: Person | null;
  /** Follows the level on the second line, such as a time. */
  detail?: string;
  size?: AvatarSize;
  /** False inside something that is itself pressed. */
  isLink?: boolean;
  /** Shown at the right, outside the link. */
  children?: ReactNode;
};

export const PersonLine = ({
  person,
  detail,
  size,
  isLink = true,
  children,
}: PersonLineProps): ReactElement => {
  const { t } = useTranslation();
  const level = person && person.level !== "newcomer" && t(`catalog.levels.${person.level}`);
  const facts = [level, detail].filter(Boolean).join(" · ");
  const cell = children ? textCell(NAME_WIDTH) : styles.shrink;
  const canOpen = person && isLink;
  const identity = (
    <Row gap="md" style={!canOpen && cell}>
      <Avatar person={person} size={size} />
      <Column style={styles.shrink}>
        <Row canWrap style={styles.name}>
          <Text variant="strong" tone={person ? "text" : "muted"} numberOfLines={1}>
            {person ? `@${person.handle}` : t("common.formerMember")}
          </Text>
          {person?.isDesigner && <Badge label={t("common.designer")} tone="accent" />}
        </Row>
        {facts !== "" && (
          <Text variant="mono" tone="muted">
            {facts}
          </Text>
        )}
      </Column>
    </Row>
  );
  return (
    <Row gap="sm" justify="space-between" canWrap={Boolean(children)} style={styles.shrink}>
      {canOpen ? (
        <Tap role="link" style={cell} onPress={() => router.push(paths.person(person.id))}>
          {identity}
        </Tap>
      ) : (
        identity
      )}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, name: { columnGap: SPACE.sm } });
