import type { ReactElement, ReactNode } from "react";
import { Column, type ColumnProps } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type GroupProps = ColumnProps & { title: string; action?: ReactNode };

/** A part of a screen under a mono heading. */
export const Group = ({ title, action, children, ...rest }: GroupProps): ReactElement => (
  <Column gap="sm" {...rest}>
    <Row justify="space-between" gap="sm">
      <Text variant="label" tone="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Column>
);
