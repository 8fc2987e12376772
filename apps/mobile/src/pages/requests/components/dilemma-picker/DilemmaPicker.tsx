import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { CoverSquare } from "@/shared/requests/cover-square/CoverSquare";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { RadioCard } from "@/shared/ui/radio-card/RadioCard";
import { Text } from "@/shared/ui/text/Text";
import { useIsCramped } from "@/theme/text-room";
import type { DilemmaChoice } from "../../hooks/useOwnDilemmas";

type DilemmaPickerProps = {
  choices: DilemmaChoice[];
  chosen: DilemmaChoice | undefined;
  isDisabled: boolean;
  onChange: (id: string) => void;
  showMore?: () => void;
};

/** Folds down to the chosen dilemma, so that the note and the price stay in view. */
export const DilemmaPicker = ({
  choices,
  chosen,
  isDisabled,
  onChange,
  showMore,
}: DilemmaPickerProps): ReactElement => {
  const { t } = useTranslation();
  const { roomName } = useCatalogNames();
  const isCramped = useIsCramped();
  const [isChanging, setIsChanging] = useState(false);
  const isFolded = chosen && !isChanging;
  const hasOthers = choices.length > 1 || showMore;
  const label = t("requests.ask.dilemma");

  return (
    <Field label={label}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {(isFolded ? [chosen] : choices).map(({ id, title, cover, roomType }) => (
          <RadioCard
            key={id}
            label={title}
            isChecked={id === chosen?.id}
            isDisabled={isDisabled}
            onPress={() => {
              onChange(id);
              setIsChanging(Boolean(isFolded));
            }}
          >
            {!isCramped && <CoverSquare cover={cover} />}
            <Column isFill>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="mono" tone="soft">
                {roomName(roomType)}
              </Text>
            </Column>
          </RadioCard>
        ))}
      </Column>
      {isFolded && hasOthers && (
        <Button
          variant="bare"
          isCompact
          label={t("requests.ask.another")}
          isDisabled={isDisabled}
          onPress={() => setIsChanging(true)}
        />
      )}
      {!isFolded && showMore && (
        <Button variant="bare" isCompact label={t("requests.showMore")} onPress={showMore} />
      )}
    </Field>
  );
};
