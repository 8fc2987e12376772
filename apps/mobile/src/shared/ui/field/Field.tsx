import type { ReactElement, ReactNode } from "react";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

export type FieldProps = { label: string; hint?: string; error?: string; isLabelHidden?: boolean };

type Props = FieldProps & { counter?: { used: number; max: number }; children: ReactNode };

/** The frame of any input: label and counter above, error or hint below. */
export const Field = ({
  label,
  hint,
  error,
  isLabelHidden,
  counter,
  children,
}: Props): ReactElement => (
  <Column gap="xs">
    {!isLabelHidden && (
      <Row justify="space-between" gap="sm">
        <Text variant="label" tone="soft">
          {label}
        </Text>
        {counter && (
          <Text variant="label" tone={counter.used > counter.max ? "danger" : "muted"}>
            {counter.used}/{counter.max}
          </Text>
        )}
      </Row>
    )}
    {children}
    {error ? (
      <Text variant="small" tone="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    ) : (
      Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )
    )}
  </Column>
);
