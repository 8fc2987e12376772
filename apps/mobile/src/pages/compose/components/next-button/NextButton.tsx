import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Text } from "@/shared/ui/text/Text";
import { fieldsOf } from "../../form/steps";
import type { ComposeForm } from "../../form/useComposeForm";
import { type ComposeValues, isPollBlank } from "../../form/values";
import { useFaultSummary } from "../../hooks/useBlocker";
import type { Steps } from "../../hooks/useSteps";

type NextButtonProps = {
  form: ComposeForm;
  values: ComposeValues;
  steps: Steps;
  isPollLocked: boolean;
};

/** Names the step's faulty fields too, since they may be scrolled out of sight. */
export const NextButton = ({
  form,
  values,
  steps,
  isPollLocked,
}: NextButtonProps): ReactElement => {
  "use no memo"; // The form changes its `errors` in place.
  const { t } = useTranslation();
  const summarise = useFaultSummary();
  const { errors } = useFormState({ control: form.control });
  const { step, isRevising } = steps;
  const isReadOnly = step === "poll" && isPollLocked;
  const faulty = isReadOnly ? [] : fieldsOf(step).filter((field) => errors[field]);

  const isSkipped =
    (step === "media" && values.media.length === 0) ||
    (step === "poll" && isPollBlank(values.poll));
  const onward = isSkipped ? t("compose.skip") : t("common.next");

  return (
    <>
      {faulty.length > 0 && (
        <Text variant="small" tone="danger">
          {summarise(faulty)}
        </Text>
      )}
      <Button
        label={isRevising ? t("compose.backToReview") : onward}
        variant={isSkipped && !isRevising ? "inset" : "primary"}
        onPress={isReadOnly ? () => steps.goTo("review") : steps.next}
      />
    </>
  );
};
