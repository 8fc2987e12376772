import type { AnnotatedImage } from "@dfc/client/types";
import Lock from "lucide-react-native/icons/lock";
import Pin from "lucide-react-native/icons/pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { AnnotatedStack } from "@/shared/annotations/annotated-stack/AnnotatedStack";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Panel } from "@/shared/ui/panel/Panel";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Text } from "@/shared/ui/text/Text";

type DeliveryPreviewProps = { body: string; images: AnnotatedImage[]; isPrivate: boolean };

/** The delivery as the homeowner will get it. */
export const DeliveryPreview = ({
  body,
  images,
  isPrivate,
}: DeliveryPreviewProps): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const text = body.trim();
  return (
    <Column gap="md">
      <Notice
        icon={isPrivate ? Lock : Pin}
        message={t(isPrivate ? "annotate.audience.private" : "annotate.audience.public")}
      />
      <Panel>
        <PersonLine person={me} />
        <Text selectable tone={text ? "text" : "muted"}>
          {text || t("annotate.nothingWritten")}
        </Text>
        <AnnotatedStack images={images} />
      </Panel>
    </Column>
  );
};
