import { LEVELS } from "@dfc/rules/levels";
import {
  CREDITS_PER_DILEMMA,
  EVENT_KINDS,
  EVENT_POINTS,
  GIVER_CAP,
  LEVEL_NEEDS,
  MEMBERS_CAP,
} from "@dfc/rules/reputation";
import { DAY_MS } from "@dfc/rules/time";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";
import { PointsChange } from "../points-change/PointsChange";
import { RuleRow } from "./RuleRow";

/** Every figure comes from the rules that the server scores by. */
export const EarningRules = (): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("reputation.rules.title");
  const limits = [
    t("reputation.rules.giverCap", { points: GIVER_CAP.points, days: GIVER_CAP.windowMs / DAY_MS }),
    t("reputation.rules.membersCap", { points: MEMBERS_CAP.points }),
    t("reputation.rules.credits", { count: CREDITS_PER_DILEMMA }),
    t("reputation.rules.own"),
    t("reputation.rules.undo"),
  ];
  return (
    <>
      <OptionRow icon={Info} label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column gap="xl">
          <Column gap="sm">
            {EVENT_KINDS.map((kind) => (
              <RuleRow key={kind} label={t(`reputation.events.${kind}`)}>
                <PointsChange points={EVENT_POINTS[kind]} />
              </RuleRow>
            ))}
          </Column>
          <Group title={t("reputation.rules.levels")}>
            {LEVELS.slice(1).map((level) => (
              <RuleRow key={level} label={t(`catalog.levels.${level}`)}>
                <Text variant="mono" tone="soft" align="right">
                  {t("reputation.rules.needs", LEVEL_NEEDS[level])}
                </Text>
              </RuleRow>
            ))}
            <Text variant="small" tone="soft">
              {t("reputation.rules.helped")}
            </Text>
          </Group>
          <Group title={t("reputation.rules.limits")}>
            {limits.map((limit) => (
              <Text key={limit} variant="small" tone="soft">
                {limit}
              </Text>
            ))}
          </Group>
        </Column>
      </Sheet>
    </>
  );
};
