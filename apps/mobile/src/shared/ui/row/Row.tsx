import type { ReactElement } from "react";
import { Column, type ColumnProps } from "@/shared/ui/column/Column";

type RowProps = ColumnProps & { canWrap?: boolean };

export const Row = ({ align = "center", canWrap, style, ...rest }: RowProps): ReactElement => (
  <Column
    {...rest}
    align={align}
    style={[{ flexDirection: "row", flexWrap: canWrap ? "wrap" : "nowrap" }, style]}
  />
);
