import type { DilemmaSummary } from "@dfc/client/types";
import type { ReactElement } from "react";
import { DilemmaCard } from "@/shared/cards/dilemma-card/DilemmaCard";
import { PagedList, type PagedListProps } from "@/shared/ui/paged-list/PagedList";

type DilemmaListProps = Omit<PagedListProps<DilemmaSummary>, "renderItem">;

export const DilemmaList = (props: DilemmaListProps): ReactElement => (
  <PagedList isGrid renderItem={(dilemma) => <DilemmaCard dilemma={dilemma} />} {...props} />
);
