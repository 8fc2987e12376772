import { createNonce } from "@dfc/client/sdk";
import type { ServerConfig } from "@dfc/client/types";
import { OidcClient } from "oidc-client-ts";
import { beginSession } from "./session";

type Provider = NonNullable<ServerConfig["oidc"]>;

const clientOf = ({ issuer, clientId }: Provider): OidcClient =>
  new OidcClient({
    authority: issuer,
    client_id: clientId,
    redirect_uri: location.origin + import.meta.env.BASE_URL,
    scope: "openid",
  });

export const goToProvider = async (provider: Provider): Promise<void> => {
  const { nonce } = (await createNonce()).data;
  location.assign((await clientOf(provider).createSigninRequest({ nonce })).url);
};

export const isBackFromProvider = (): boolean => new URLSearchParams(location.search).has("state");

export const finishWithProvider = async (provider: Provider): Promise<void> => {
  const { id_token = "" } = await clientOf(provider).processSigninResponse(location.href);
  await beginSession(id_token);
};
