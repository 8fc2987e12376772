import { getProfileOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import ImagePlus from "lucide-react-native/icons/image-plus";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isFailure } from "@/lib/api/failure";
import { useMe } from "@/lib/auth/session";
import { paths } from "@/shared/navigation/paths";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { Screen } from "@/shared/ui/screen/Screen";
import { StateView } from "@/shared/ui/state-view/StateView";
import { RequestFormView } from "../components/request-form-view/RequestFormView";
import { useOwnDilemmas } from "../hooks/useOwnDilemmas";

export const NewRequestScreen = (): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const params = useLocalSearchParams<{ designerId?: string; dilemmaId?: string }>();
  const { dilemmaId } = params;
  // A link without a designer reads as asking yourself, which offers the directory.
  const designerId = params.designerId ?? me.id;
  const profile = useQuery({
    ...getProfileOptions({ path: { id: designerId } }),
    refetchOnMount: "always",
  });
  const { choices, progress, showMore } = useOwnDilemmas(dilemmaId);
  const designer = isFailure(profile.error, "not_found") ? undefined : profile.data;

  const frame = (content: ReactElement): ReactElement => (
    <Screen title={t("requests.ask.title")}>{content}</Screen>
  );
  if (!designer) return frame(<QueryFallback query={profile} />);
  if (!designer.designer || designer.id === me.id) {
    const refusal =
      designer.id === me.id
        ? "requests.ask.pickDesigner"
        : "errors.refusals.designer_not_accepting";
    const action = {
      label: t("requests.list.emptyAction.sent"),
      onPress: () => router.navigate(paths.designers),
    };
    return frame(<StateView icon={UserRoundX} message={t(refusal)} action={action} />);
  }
  if (!choices) return frame(<QueryFallback query={progress} />);
  if (choices.length === 0) {
    return frame(
      <StateView
        icon={ImagePlus}
        message={t("requests.ask.noDilemma", { handle: designer.handle })}
        action={{
          label: t("requests.ask.post"),
          variant: "primary",
          onPress: () => router.push(paths.compose),
        }}
      />,
    );
  }
  return (
    <RequestFormView
      designer={designer}
      terms={designer.designer}
      choices={choices}
      firstId={dilemmaId}
      showMore={showMore}
    />
  );
};
