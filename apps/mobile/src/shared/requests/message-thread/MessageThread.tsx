import type { FeedbackRequest } from "@dfc/client/types";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/lib/api/failure";
import { useMe } from "@/lib/auth/session";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Notice } from "@/shared/ui/notice/Notice";
import { MessageBubble } from "../message-bubble/MessageBubble";
import type { Messages } from "../useMessages";

type MessageThreadProps = Messages & {
  request: FeedbackRequest;
  /** The field to answer in. */
  children?: ReactNode;
};

/** The two people's private messages, oldest first. They stay readable once the request ends. */
export const MessageThread = ({
  request,
  query,
  messages,
  children,
}: MessageThreadProps): ReactElement | null => {
  const { t } = useTranslation();
  const me = useMe();
  const { other } = request;
  if (!children && messages.length === 0) return null;

  const otherName = other ? `@${other.handle}` : t("common.formerMember");
  return (
    <Group title={t("requests.messages.title")}>
      {query.hasNextPage && (
        <Button
          variant="bare"
          isCompact
          label={t("requests.messages.earlier")}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {messages.length > 0 && (
        <Column gap="sm" role="log" aria-live="polite" aria-label={t("requests.messages.title")}>
          {messages.map((message) => {
            const isMine = message.authorId === me.id;
            const author = isMine ? t("requests.messages.you") : otherName;
            return <MessageBubble key={message.id} {...{ message, author, isMine }} />;
          })}
        </Column>
      )}
      {query.isError && (
        <Notice
          tone="warning"
          message={describeFailure(query.error)}
          action={{ label: t("common.retry"), onPress: () => query.refetch() }}
        />
      )}
      {children}
    </Group>
  );
};
