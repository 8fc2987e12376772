import { type Href, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";

type ExcerptProps = { title: string; linkLabel: string; href: Href; children: ReactNode };

/** The start of something that the Reputation screen shows in full. */
export const Excerpt = ({ title, linkLabel, href, children }: ExcerptProps): ReactElement => (
  <Group
    title={title}
    gap="none"
    action={
      <Tap role="link" onPress={() => router.push(href)}>
        <Text variant="strong" tone="accent">
          {linkLabel}
        </Text>
      </Tap>
    }
  >
    <Column gap="sm">{children}</Column>
  </Group>
);
