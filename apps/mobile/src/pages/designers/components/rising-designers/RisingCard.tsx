import type { Designer } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { paths } from "@/shared/navigation/paths";
import { FollowButton } from "@/shared/people/follow-button/FollowButton";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/column/Column";
import { Panel } from "@/shared/ui/panel/Panel";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";

const WIDTH = 156;

export const RisingCard = ({ designer }: { designer: Designer }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Panel padding="md" gap="sm" style={styles.card}>
      <Tap role="link" onPress={() => router.push(paths.person(designer.id))}>
        <Column align="center" gap="xs">
          <Avatar person={designer} />
          <Text variant="strong" numberOfLines={1} style={styles.handle}>
            @{designer.handle}
          </Text>
          <Text variant="mono" tone="accent">
            {t("reputation.points", { count: designer.points })}
          </Text>
        </Column>
      </Tap>
      <FollowButton
        personId={designer.id}
        isFollowing={designer.isFollowing}
        variant="inset"
        isCompact
      />
    </Panel>
  );
};

const styles = StyleSheet.create({ card: { width: WIDTH }, handle: { maxWidth: "100%" } });
