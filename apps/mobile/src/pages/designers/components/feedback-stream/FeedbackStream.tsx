import { BY_CURSOR } from "@dfc/client/paging";
import { listDesignerFeedbackInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { FeedbackCard } from "../feedback-card/FeedbackCard";
import { GridCell } from "../grid-cell/GridCell";

export const FeedbackStream = (): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listDesignerFeedbackInfiniteOptions(), ...BY_CURSOR });
  return (
    <PagedList
      isGrid
      query={query}
      header={<Column padding="xs" />}
      empty={{
        icon: MessageSquareText,
        message: t("designers.empty.stream"),
        action: {
          label: t("designers.empty.interests"),
          onPress: () => router.push(paths.interests),
        },
      }}
      renderItem={(feedback) => (
        <GridCell>
          <FeedbackCard feedback={feedback} />
        </GridCell>
      )}
    />
  );
};
