import { createNonce } from "@dfc/client/sdk";
import type { ServerConfig } from "@dfc/client/types";
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from "expo-auth-session";
import { Platform } from "react-native";
import { WEB_BASE_PATH } from "@/lib/api/server-address";

type Provider = NonNullable<ServerConfig["oidc"]>;

/** Opens the provider in the system's browser. Resolves to an ID token, or to nothing on cancel. */
export type ProviderPrompt = () => Promise<string | undefined>;

const returnAddress = (): string =>
  Platform.OS === "web"
    ? `${window.location.origin}${WEB_BASE_PATH}/sign-in`
    : makeRedirectUri({ path: "sign-in" });

/** Does the slow part before the tap: a browser blocks a window that opens long after one. */
export const prepareProviderPrompt = async ({
  issuer,
  clientId,
}: Provider): Promise<ProviderPrompt> => {
  const [discovery, { data }] = await Promise.all([
    fetchDiscoveryAsync(issuer.replace(/\/$/, "")),
    createNonce(),
  ]);
  const redirectUri = returnAddress();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid"],
    usePKCE: true,
    // Otherwise the provider would sign the last person straight back in after a sign-out.
    prompt: Prompt.Login,
    extraParams: { nonce: data.nonce },
  });
  await request.makeAuthUrlAsync(discovery);

  return async () => {
    const result = await request.promptAsync(discovery);
    if (result.type === "error") throw result.error;
    if (result.type !== "success") return undefined;
    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? "",
        extraParams: { code_verifier: request.codeVerifier ?? "" },
      },
      discovery,
    );
    if (!idToken) throw new Error("The provider sent no ID token.");
    return idToken;
  };
};
