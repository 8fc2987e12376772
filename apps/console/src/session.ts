import { client } from "@dfc/client/client";
import { signIn, signOut } from "@dfc/client/sdk";
import { REFUSALS } from "@dfc/rules/errors";

const TOKEN_KEY = "console-token";

export const hasToken = (): boolean => sessionStorage.getItem(TOKEN_KEY) !== null;

const restart = (): void => location.replace(import.meta.env.BASE_URL);

const forgetToken = (): void => {
  sessionStorage.removeItem(TOKEN_KEY);
  restart();
};

client.setConfig({
  baseUrl: location.origin,
  auth: () => sessionStorage.getItem(TOKEN_KEY) ?? undefined,
});
client.interceptors.response.use((response) => {
  if (response.status === 401 && hasToken()) forgetToken();
  return response;
});

export const beginSession = async (credential: string): Promise<void> => {
  const { token, user } = (await signIn({ body: { credential } })).data;
  if (!user.isStaff) throw new Error(REFUSALS.staff_only[1]);
  sessionStorage.setItem(TOKEN_KEY, token);
  restart();
};

export const leave = (): Promise<unknown> => signOut().finally(forgetToken);
