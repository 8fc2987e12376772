import { callsTo, refusal, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { press } from "@test/press";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { endSession, useSession } from "@/lib/auth/session";
import { SignInScreen } from "./SignInScreen";

const mockPrompt = jest.fn();
jest.mock("expo-auth-session", () => ({
  Prompt: { Login: "login" },
  makeRedirectUri: ({ path }) => `designfeedback://${path}`,
  fetchDiscoveryAsync: async () => ({}),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
  AuthRequest: jest.fn(() => ({
    codeVerifier: "verifier",
    makeAuthUrlAsync: async () => "",
    promptAsync: mockPrompt,
  })),
}));

const PROVIDER = { issuer: "https://id.example.test", clientId: "app" };

const credentialsSent = () => callsTo("POST /auth/signin").map(({ body }) => body.credential);
const signedIn = () => waitFor(() => expect(useSession.getState().token).toBe("new-token"));

const start = (oidc = null) => {
  serve({
    "GET /config": { hasStandIn: !oidc, oidc },
    "POST /auth/nonce": { nonce: "nonce-1" },
    "POST /auth/signin": { token: "new-token", isNew: false, user: ME },
  });
  renderScreen(<SignInScreen />, { me: null });
};

afterEach(() => act(endSession));

test("in local mode the button signs in the fixed user", async () => {
  start();
  await press("Sign in");
  await signedIn();
  expect(credentialsSent()).toEqual(["local"]);
});

test("in local mode a name signs in someone else", async () => {
  start();
  await press("Be someone else");
  fireEvent.changeText(screen.getByLabelText("Name"), " second ");
  await press("Continue");
  await signedIn();
  expect(credentialsSent()).toEqual(["local:second"]);
});

test("with a provider it uses PKCE and the server's nonce, and sends the ID token", async () => {
  mockPrompt.mockResolvedValue({ type: "success", params: { code: "code-1" } });
  start(PROVIDER);
  await press("Sign in");
  await signedIn();
  expect(AuthRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      usePKCE: true,
      redirectUri: "designfeedback://sign-in",
      extraParams: { nonce: "nonce-1" },
    }),
  );
  expect(exchangeCodeAsync.mock.calls[0][0]).toMatchObject({
    code: "code-1",
    extraParams: { code_verifier: "verifier" },
  });
  expect(credentialsSent()).toEqual(["id-token"]);
});

test("closing the provider's page is no error", async () => {
  mockPrompt.mockResolvedValue({ type: "cancel" });
  start(PROVIDER);
  await press("Sign in");
  await waitFor(() => expect(mockPrompt).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Sign in", busy: false });
  expect(screen.queryByText(/Try again/)).toBeNull();
  expect(credentialsSent()).toEqual([]);
});

test("a refused sign-in says why", async () => {
  start();
  serve({ "POST /auth/signin": refusal("account_hidden") });
  await press("Sign in");
  expect(await screen.findByText(/suspended by a moderator/)).toBeOnTheScreen();
});
