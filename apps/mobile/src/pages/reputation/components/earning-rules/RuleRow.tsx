import type { ReactElement, ReactNode } from "react";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

export const RuleRow = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement => (
  <Row accessible gap="md" justify="space-between">
    <Text>{label}</Text>
    {children}
  </Row>
);
