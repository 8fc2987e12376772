import type { Person } from "@dfc/client/types";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "@/shared/ui/divider/Divider";
import { PagedList, type PagedListProps } from "@/shared/ui/paged-list/PagedList";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { SPACE } from "@/theme/scales";

type PeopleListProps<Item> = Omit<PagedListProps<Item>, "renderItem"> & {
  detailFor?: (person: Item) => string | undefined;
  actionFor?: (person: Item) => ReactNode;
};

export const PeopleList = <Item extends Person>({
  detailFor,
  actionFor,
  ...list
}: PeopleListProps<Item>): ReactElement => (
  <PagedList
    separator={Divider}
    {...list}
    renderItem={(person) => (
      <View style={styles.row}>
        <PersonLine person={person} detail={detailFor?.(person)}>
          {actionFor?.(person)}
        </PersonLine>
      </View>
    )}
  />
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
