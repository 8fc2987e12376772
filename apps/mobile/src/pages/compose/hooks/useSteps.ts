import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from "react-native";
import { haptic } from "@/shared/hooks/haptics";
import { type FieldName, fieldsOf, STEPS, type Step, stepOf } from "../form/steps";
import type { ComposeForm } from "../form/useComposeForm";

export type Steps = {
  step: Step;
  /** The step was opened from Review, and leads back there. */
  isRevising: boolean;
  goTo: (step: Step) => void;
  revise: (step: Step) => void;
  /** Opens the field's step with its faults showing. */
  fix: (field: FieldName) => void;
  /** Stays, and shows why, if the step has a fault. */
  next: () => Promise<void>;
  /** Undefined on the first step. */
  back: (() => void) | undefined;
};

export const useSteps = (form: ComposeForm, first: Step, isEdit: boolean): Steps => {
  const { t } = useTranslation();
  const [{ step, isRevising }, setPlace] = useState({ step: first, isRevising: false });
  const index = STEPS.indexOf(step);
  // An edit starts at Review, so no step comes before it.
  const earlier = isEdit ? undefined : STEPS[index - 1];
  const previous = isRevising ? "review" : earlier;
  const following = (!isRevising && STEPS[index + 1]) || "review";

  const open = useCallback(
    (opened: Step, isFromReview = false): void => {
      Keyboard.dismiss();
      setPlace({ step: opened, isRevising: isFromReview });
      AccessibilityInfo.announceForAccessibility(t(`compose.steps.${opened}`));
    },
    [t],
  );

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !previous) return;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        open(previous);
        return true;
      });
      return () => listener.remove();
    }, [open, previous]),
  );

  return {
    step,
    isRevising,
    goTo: (opened) => open(opened),
    revise: (opened) => open(opened, true),
    fix: (field) => {
      form.trigger(fieldsOf(stepOf(field)));
      open(stepOf(field), true);
    },
    next: async () => {
      const isValid = await form.trigger(fieldsOf(step), { shouldFocus: true });
      haptic(isValid ? "tap" : "error");
      if (isValid) open(following);
    },
    back: previous && (() => open(previous)),
  };
};
