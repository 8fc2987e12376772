import { getConfigOptions } from "@dfc/client/queries";
import { signIn } from "@dfc/client/sdk";
import { MINUTE_MS } from "@dfc/rules/time";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { CallFailure, describeFailure } from "@/lib/api/failure";
import { type ProviderPrompt, prepareProviderPrompt } from "@/lib/auth/oidc";
import { beginSession } from "@/lib/auth/session";

/** Well within the life of the server's nonce. */
const PROMPT_LIFE_MS = 3 * MINUTE_MS;

type SignIn = {
  /** With the provider if the server has one, and otherwise as the stand-in's fixed user. */
  start: () => void;
  startAs: (name: string) => void;
  hasStandIn: boolean;
  isBusy: boolean;
  failure: string | undefined;
};

export const useSignIn = (): SignIn => {
  const { t } = useTranslation();
  const config = useQuery({ ...getConfigOptions(), networkMode: "always" });
  const provider = config.data?.oidc;
  const prompt = useQuery({
    queryKey: ["provider-prompt"],
    queryFn: provider ? () => prepareProviderPrompt(provider) : skipToken,
    refetchInterval: PROMPT_LIFE_MS,
    networkMode: "always",
    gcTime: 0,
  });

  const attempt = useMutation({
    meta: { isQuiet: true },
    mutationFn: async (getCredential: ProviderPrompt): Promise<void> => {
      const credential = await getCredential();
      if (!credential) return;
      const { data } = await signIn({ body: { credential } });
      await beginSession(data.token, data.user);
    },
    // A nonce works once, and a failed attempt may have spent it.
    onError: () => (provider ? prompt.refetch() : undefined),
  });

  const defaultCredential: ProviderPrompt = async () => {
    const { oidc } = config.data ?? (await config.refetch({ throwOnError: true })).data ?? {};
    if (!oidc) return "local";
    return (prompt.data ?? (await prepareProviderPrompt(oidc)))();
  };

  const error = attempt.isPending ? null : (attempt.error ?? config.error);
  const describe = (): string =>
    error instanceof CallFailure ? describeFailure(error) : t("auth.providerFailed");
  return {
    start: () => attempt.mutate(defaultCredential),
    startAs: (name) => attempt.mutate(async () => `local:${name}`),
    hasStandIn: config.data?.hasStandIn ?? false,
    isBusy: attempt.isPending,
    failure: error ? describe() : undefined,
  };
};
