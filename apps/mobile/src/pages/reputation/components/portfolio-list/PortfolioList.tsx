import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PortfolioCard } from "@/shared/reputation/portfolio-card/PortfolioCard";
import { usePortfolio } from "@/shared/reputation/useRecord";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { ListCell } from "../list-cell/ListCell";

export const PortfolioList = ({ personId }: { personId: string }): ReactElement => {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePortfolio(personId)}
      empty={{ icon: Images, message: t("reputation.portfolio.empty") }}
      renderItem={(piece) => (
        <ListCell>
          <PortfolioCard piece={piece} />
        </ListCell>
      )}
    />
  );
};
