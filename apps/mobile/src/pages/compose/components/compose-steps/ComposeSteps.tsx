import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from "@/theme/scales";
import { useIsCramped } from "@/theme/text-room";
import { themed } from "@/theme/themed";
import { STEPS, type Step } from "../../form/steps";

const CIRCLE = 26;
const LINE = TOUCH_TARGET - CIRCLE;
/** The circles don't grow with the text size. */
const MAX_TEXT_SCALE = 1.3;

type ComposeStepsProps = {
  step: Step;
  /** These get no tick when they are passed. */
  unfinished: Step[];
  isDisabled: boolean;
  onChoose: (step: Step) => void;
};

export const ComposeSteps = ({
  step,
  unfinished,
  isDisabled,
  onChoose,
}: ComposeStepsProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const current = STEPS.indexOf(step);
  const done = STEPS.slice(0, current).filter((name) => !unfinished.includes(name));
  const place = `${current + 1}/${STEPS.length}`;
  // The circles would run under Save. Next and Back still reach every step.
  if (isCramped) return <Text variant="mono">{place}</Text>;

  return (
    <Row gap="xs">
      <Row role="tablist" aria-label={t("compose.stepList")}>
        {STEPS.map((name, index) => (
          <Tap
            key={name}
            role="tab"
            label={t(`compose.steps.${name}`)}
            aria-selected={index === current}
            isDisabled={isDisabled}
            style={styles.target}
            onPress={() => onChoose(name)}
          >
            {index > 0 && <View style={[styles.line, index <= current && styles.passed]} />}
            <View
              style={[
                styles.circle,
                index <= current && styles.reached,
                done.includes(name) && styles.passed,
              ]}
            >
              {done.includes(name) ? (
                <Icon icon={Check} size="xs" tone="onAccent" />
              ) : (
                <Text
                  variant="mono"
                  tone={index <= current ? "accent" : "muted"}
                  maxFontSizeMultiplier={MAX_TEXT_SCALE}
                >
                  {index + 1}
                </Text>
              )}
            </View>
          </Tap>
        ))}
      </Row>
      <Text variant="mono" tone="muted" numberOfLines={1} aria-hidden>
        {place}
      </Text>
    </Row>
  );
};

const useStyles = themed((colors) => ({
  target: { width: TOUCH_TARGET, alignItems: "center" },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: BORDER,
    borderColor: colors.rule,
    borderRadius: RADIUS.round,
  },
  line: {
    position: "absolute",
    left: (SPACE.xs - LINE) / 2,
    width: LINE - SPACE.xs,
    height: BORDER,
    backgroundColor: colors.rule,
  },
  reached: { borderColor: colors.accentFill },
  passed: { backgroundColor: colors.accentFill },
}));
