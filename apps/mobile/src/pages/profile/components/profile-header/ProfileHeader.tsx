import type { Profile } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { DesignerOffer } from "@/pages/profile/components/designer-offer/DesignerOffer";
import { paths } from "@/shared/navigation/paths";
import { FollowButton } from "@/shared/people/follow-button/FollowButton";
import { ProfileReputation } from "@/shared/reputation/profile-reputation/ProfileReputation";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Badge } from "@/shared/ui/badge/Badge";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { textCell } from "@/theme/text-room";
import { useIsWide } from "@/theme/useIsWide";

/** Of a capital in the handle. One that is too long to sit beside the avatar goes under it. */
const LETTER_WIDTH = 13;

export const ProfileHeader = ({
  profile,
  isMine,
}: {
  profile: Profile;
  isMine: boolean;
}): ReactElement => {
  const { t } = useTranslation();
  const { styleName } = useCatalogNames();
  const isWide = useIsWide();
  const counts = [
    {
      label: t("profile.followerCount", { count: profile.followerCount }),
      path: paths.followers(profile.id),
    },
    {
      label: t("profile.followingCount", { count: profile.followingCount }),
      path: paths.following(profile.id),
    },
  ];
  return (
    <Column gap="lg" style={styles.header}>
      <View style={isWide ? styles.sideBySide : styles.stacked}>
        <Column gap="lg" isFill={isWide}>
          <Row gap="lg" align="flex-start" canWrap>
            <Avatar person={profile} size="lg" />
            <Column style={textCell(`@${profile.handle}`.length * LETTER_WIDTH)}>
              <Row gap="sm" canWrap>
                <Text variant="heading" role="heading" aria-level={2} style={styles.handle}>
                  @{profile.handle}
                </Text>
                {profile.isDesigner && <Badge label={t("common.designer")} tone="accent" />}
              </Row>
              <Row canWrap style={styles.counts}>
                {counts.map(({ label, path }) => (
                  <Tap key={path} role="link" onPress={() => router.push(path)}>
                    <Text variant="mono" tone="soft">
                      {label}
                    </Text>
                  </Tap>
                ))}
              </Row>
            </Column>
          </Row>
          {profile.bio !== "" && <Text>{profile.bio}</Text>}
          {profile.styles.length > 0 && (
            <Row gap="sm" canWrap>
              {profile.styles.map((id) => (
                <Tag key={id} label={styleName(id)} />
              ))}
            </Row>
          )}
          {isMine ? (
            <Row gap="sm" canWrap>
              <Button
                variant="inset"
                label={t("common.edit")}
                style={styles.action}
                onPress={() => router.push(paths.editProfile)}
              />
              <Button
                variant="inset"
                label={t("profile.designerSettings")}
                style={styles.action}
                onPress={() => router.push(paths.designerSettings)}
              />
            </Row>
          ) : (
            <FollowButton
              personId={profile.id}
              isFollowing={profile.isFollowing}
              variant={profile.designer?.accepting ? "inset" : "primary"}
            />
          )}
          {profile.designer && (
            <DesignerOffer designerId={profile.id} terms={profile.designer} isMine={isMine} />
          )}
        </Column>
        <Column isFill={isWide}>
          <ProfileReputation profile={profile} />
        </Column>
      </View>
      <Group title={t("profile.dilemmas")} />
    </Column>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  stacked: { gap: SPACE.lg },
  sideBySide: { flexDirection: "row", gap: SPACE.xxl },
  handle: { maxWidth: "100%" },
  counts: { columnGap: SPACE.lg },
  action: { flexGrow: 1 },
});
