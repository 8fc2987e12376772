import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { SECOND_MS } from "@dfc/rules/time";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

/** Counts down from the moment it shows. The recorder stops by itself at the same limit. */
export const Countdown = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(
      () => setSeconds(Math.round((Date.now() - startedAt) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Row role="timer" style={styles.clock}>
      <Text variant="mono" tone="onAccent" style={styles.figures}>
        {t("camera.timeLeft", { count: Math.max(0, MEDIA_LIMITS.videoSeconds - seconds) })}
      </Text>
    </Row>
  );
};

const useStyles = themed((colors) => ({
  clock: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.accentFill,
  },
  figures: { fontSize: 16, lineHeight: 22 },
}));
