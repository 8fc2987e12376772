import type { Designer } from "@dfc/client/types";
import type { StyleId } from "@dfc/rules/catalog";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTierPrice } from "@/lib/billing/useTiers";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { paths } from "@/shared/navigation/paths";
import { FollowButton } from "@/shared/people/follow-button/FollowButton";
import { RatingLine } from "@/shared/reputation/rating-line/RatingLine";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/column/Column";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { textCell } from "@/theme/text-room";
import { ResultStrip } from "./ResultStrip";

const TAG_COUNT = 3;
const NAME_WIDTH = 150;
const RECORD_WIDTH = 116;

type DesignerCardProps = {
  designer: Designer;
  /** Opens the profile unless given. */
  onPress?: () => void;
  /** These styles come first, and are tinted. */
  wantedStyles?: readonly StyleId[];
  /** Shown in place of the bio, such as why this designer fits. */
  children?: ReactNode;
  /** Shown in place of Follow. */
  action?: ReactNode;
  /** Beside other cards, one without photos keeps their place, so that the rows line up. */
  isInGrid?: boolean;
};

export const DesignerCard = ({
  designer,
  onPress,
  wantedStyles = [],
  children,
  action,
  isInGrid,
}: DesignerCardProps): ReactElement => {
  const { t } = useTranslation();
  const priceOf = useTierPrice();
  const { styleName } = useCatalogNames();
  const open = onPress ?? (() => router.push(paths.person(designer.id)));
  const earned = new Map(designer.bestStyles.map(({ style, points }) => [style, points]));
  const tags = [...new Set([...earned.keys(), ...designer.styles])]
    .sort((a, b) => Number(wantedStyles.includes(b)) - Number(wantedStyles.includes(a)))
    .slice(0, TAG_COUNT);
  const tagLabel = (style: StyleId): string => {
    const points = earned.get(style);
    return points
      ? t("reputation.stylePoints", { style: styleName(style), count: points })
      : styleName(style);
  };

  // The whole card answers a finger. A screen reader or keyboard gets the name, and then Follow.
  return (
    <Tap role="article" accessible={false} tabIndex={-1} onPress={open} style={styles.fill}>
      <Panel padding="none" gap="none" style={[styles.fill, styles.clip]}>
        {(isInGrid || designer.results.length > 0) && <ResultStrip photos={designer.results} />}
        <Column gap="md" padding="lg" style={styles.fill}>
          <Row gap="sm" canWrap>
            <Tap
              role="link"
              label={`@${designer.handle}`}
              onPress={open}
              style={textCell(NAME_WIDTH)}
            >
              <Row gap="md">
                <Avatar person={designer} />
                <Column isFill>
                  <Text variant="strong" numberOfLines={1}>
                    @{designer.handle}
                  </Text>
                  <Text variant="mono" tone="muted">
                    {t(`catalog.levels.${designer.level}`)}
                  </Text>
                </Column>
              </Row>
            </Tap>
            {action ?? (
              <FollowButton
                personId={designer.id}
                isFollowing={designer.isFollowing}
                variant="inset"
                isCompact
              />
            )}
          </Row>
          {children ??
            (designer.bio !== "" && (
              <Text tone="soft" numberOfLines={2}>
                {designer.bio}
              </Text>
            ))}
          {tags.length > 0 && (
            <Row gap="sm" canWrap>
              {tags.map((style) => (
                <Tag
                  key={style}
                  label={tagLabel(style)}
                  isSelected={wantedStyles.includes(style)}
                />
              ))}
            </Row>
          )}
          <Row gap="md" justify="space-between" align="flex-end" canWrap style={styles.footer}>
            <Column style={textCell(RECORD_WIDTH)}>
              <RatingLine ratingAvg={designer.ratingAvg} ratingCount={designer.ratingCount} />
              <Text variant="mono" tone="muted">
                {t("reputation.peopleHelped", { count: designer.peopleHelped })}
              </Text>
            </Column>
            <Column align="flex-end" style={styles.terms}>
              <Text variant="heading" tone={designer.accepting ? "text" : "muted"}>
                {priceOf(designer.priceTierId)}
              </Text>
              <Text variant="mono" tone={designer.accepting ? "muted" : "warning"} align="right">
                {designer.accepting
                  ? t("designers.within", { count: designer.turnaroundDays })
                  : t("designers.notAccepting")}
              </Text>
            </Column>
          </Row>
        </Column>
      </Panel>
    </Tap>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  clip: { overflow: "hidden" },
  footer: { marginTop: "auto" },
  terms: { flexShrink: 1 },
});
