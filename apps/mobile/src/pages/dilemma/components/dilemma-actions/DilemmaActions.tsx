import type { Dilemma } from "@dfc/client/types";
import Flag from "lucide-react-native/icons/flag";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { paths } from "@/shared/navigation/paths";
import { shareLink } from "@/shared/navigation/share-link";
import { ReportSheet } from "@/shared/reports/report-sheet/ReportSheet";
import { ActionMenu } from "@/shared/ui/action-menu/ActionMenu";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { OwnerMenu } from "./OwnerMenu";

export const DilemmaActions = ({ dilemma }: { dilemma: Dilemma }): ReactElement => {
  const { t } = useTranslation();
  const { id, title } = dilemma;
  const isOwner = useMe().id === dilemma.ownerId;
  const [isReporting, setIsReporting] = useState(false);

  return (
    <Row>
      <IconButton
        icon={Share2}
        label={t("common.share")}
        onPress={() => shareLink(paths.dilemma(id), title)}
      />
      {isOwner ? (
        <OwnerMenu id={id} />
      ) : (
        <ActionMenu
          actions={[
            { label: t("reports.report"), icon: Flag, onPress: () => setIsReporting(true) },
          ]}
        />
      )}
      <ReportSheet
        target={{ targetType: "dilemma", targetId: id }}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </Row>
  );
};
