import { itemsOf } from "@dfc/client/paging";
import { getRequestOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { paths } from "@/shared/navigation/paths";
import { useRequestList } from "@/shared/requests/useRequestList";
import { Button } from "@/shared/ui/button/Button";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { Screen } from "@/shared/ui/screen/Screen";
import { SPACE } from "@/theme/scales";
import { useIsWide } from "@/theme/useIsWide";
import { AnswerButtons } from "../components/answer-buttons/AnswerButtons";
import { RequestBody } from "../components/request-body/RequestBody";

export const RequestScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getRequestOptions({ path: { id } }));
  const request = query.data;
  const isWide = useIsWide();
  const toDo = itemsOf(useRequestList("received").data).filter(
    (other) => other.deadline !== null && other.id !== id,
  );

  const mainAction = (): ReactElement | undefined => {
    if (!request) return undefined;
    if (request.role === "requester") {
      if (!request.refund || request.feedback) return undefined;
      const onPress = (): void => router.navigate(paths.designers);
      return <Button variant="outlined" label={t("requests.findAnother")} onPress={onPress} />;
    }
    if (request.status === "paid") return <AnswerButtons requestId={id} />;
    if (request.status === "accepted") {
      const onPress = (): void => router.push(paths.deliver(id));
      return <Button icon={PenLine} label={t("requests.deliver")} onPress={onPress} />;
    }
    // A designer working through the day's requests goes straight on to the one due next.
    const [next] = toDo;
    return (
      next && (
        <Button
          icon={ArrowRight}
          label={t("requests.next", { count: toDo.length })}
          onPress={() => router.replace(paths.request(next.id))}
        />
      )
    );
  };

  const action = mainAction();
  const footer = action && <View style={isWide && styles.besideStanding}>{action}</View>;

  return (
    <Screen title={t("requests.title")} isScroll width="wide" footer={footer}>
      <QueryBoundary query={query}>
        {(shown) => <RequestBody key={id} request={shown} />}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  besideStanding: { width: "50%", alignSelf: "flex-end", paddingLeft: SPACE.lg },
});
