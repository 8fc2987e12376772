import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { Wordmark } from "@/shared/ui/wordmark/Wordmark";
import { SPACE } from "@/theme/scales";
import { useIsWide } from "@/theme/useIsWide";
import { RoomPoster } from "../components/room-poster/RoomPoster";
import { StandInForm } from "../components/stand-in-form/StandInForm";
import { useSignIn } from "../hooks/useSignIn";

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { start, startAs, hasStandIn, isBusy, failure } = useSignIn();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Screen isOpening isScroll isFlush width="full">
      <View style={[styles.page, isWide && styles.sideBySide]}>
        {!isWide && (
          <Column padding="lg">
            <Wordmark />
          </Column>
        )}
        <View style={styles.poster}>
          <RoomPoster />
        </View>
        <Column gap="lg" style={isWide ? styles.widePitch : styles.pitch}>
          {isWide && <Wordmark />}
          <Text variant="poster" role="heading">
            {t("auth.question")}
            {"\n"}
            <Text variant="poster" tone="accent">
              {t("auth.answer")}
            </Text>
          </Text>
          <Text tone="soft">{t("auth.pitch")}</Text>
          {failure && <Notice tone="danger" message={failure} />}
          {isChoosing ? (
            <StandInForm isBusy={isBusy} onChoose={startAs} onCancel={() => setIsChoosing(false)} />
          ) : (
            <Column gap="xs">
              <Button label={t("auth.signIn")} isBusy={isBusy} onPress={start} />
              {/* The room is kept, so that the main button doesn't move under a thumb. */}
              <View style={styles.standIn}>
                {hasStandIn && (
                  <Button
                    variant="bare"
                    label={t("auth.standIn.open")}
                    onPress={() => setIsChoosing(true)}
                  />
                )}
              </View>
            </Column>
          )}
        </Column>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: "row" },
  poster: { flex: 1, minHeight: 220, overflow: "hidden" },
  pitch: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  widePitch: { width: 480, justifyContent: "center", padding: SPACE.xxxl },
  standIn: { minHeight: SPACE.xxxl },
});
