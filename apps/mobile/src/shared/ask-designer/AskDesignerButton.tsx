import type { Dilemma } from "@dfc/client/types";
import { canAskAbout } from "@dfc/rules/dilemma-status";
import { router } from "expo-router";
import PenTool from "lucide-react-native/icons/pen-tool";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { paths } from "@/shared/navigation/paths";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { FittingDesigners } from "./fitting-designers/FittingDesigners";

type AskDesignerButtonProps = Pick<ButtonProps, "variant" | "style"> & {
  dilemma: Pick<Dilemma, "id" | "ownerId" | "status" | "styles">;
};

/** The owner goes on with this dilemma. Anyone else goes on to pick one of their own. */
export const AskDesignerButton = ({
  dilemma,
  variant = "outlined",
  style,
}: AskDesignerButtonProps): ReactElement | null => {
  const { t } = useTranslation();
  const isOwner = useMe().id === dilemma.ownerId;
  const [isOpen, setIsOpen] = useState(false);
  if (!canAskAbout(dilemma.status)) return null;

  const title = t("requests.sheet.title");
  const choose = (designerId: string): void => {
    setIsOpen(false);
    router.push(paths.newRequest(designerId, isOwner ? dilemma.id : undefined));
  };
  const view = (designerId: string): void => {
    setIsOpen(false);
    router.push(isOwner ? paths.personFor(designerId, dilemma.id) : paths.person(designerId));
  };
  return (
    <>
      <Button
        label={title}
        icon={PenTool}
        variant={variant}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FittingDesigners
          styles={dilemma.styles}
          isOwner={isOwner}
          onView={view}
          onChoose={choose}
        />
      </Sheet>
    </>
  );
};
