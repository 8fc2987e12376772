import { COUNT_LIMITS } from "@dfc/rules/limits";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { haptic } from "@/shared/hooks/haptics";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";

const SCORES = Array.from({ length: COUNT_LIMITS.rating.max }, (_, index) => index + 1);

type StarsProps = { value: number; onChange?: (value: number) => void };

/** A rating, or with `onChange` the way to give one. */
export const Stars = ({ value, onChange }: StarsProps): ReactElement => {
  const { t } = useTranslation();
  const star = (score: number): ReactElement => (
    <Icon
      key={score}
      icon={Star}
      size={onChange ? "lg" : "sm"}
      tone={score <= value ? "accent" : "muted"}
      isFilled={score <= value}
    />
  );
  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={t("reputation.stars", { count: value })}>
        {SCORES.map(star)}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={t("requests.rating.label")}>
      {SCORES.map((score) => (
        <Tap
          key={score}
          role="radio"
          aria-checked={score === value}
          label={t("reputation.stars", { count: score })}
          onPress={() => {
            haptic("select");
            onChange(score);
          }}
        >
          {star(score)}
        </Tap>
      ))}
    </Row>
  );
};
