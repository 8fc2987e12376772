import { getMe, updateMe } from "@dfc/client/sdk";
import { callsTo, refusal, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { beginSession, endSession, useSession } from "@/lib/auth/session";
import { readToken } from "@/lib/auth/vault";
import { useConnection } from "@/lib/network/connection";
import { describeFailure } from "./failure";
import { CALL_TIMEOUT_MS } from "./transport";

const failureOf = (call) => call.catch((error) => error);

beforeEach(() => beginSession("token-1", ME));
afterEach(async () => {
  jest.useRealTimers();
  await endSession();
});

test("sends the token as a bearer header", async () => {
  serve({ "GET /me": ME });
  expect((await getMe()).data).toEqual(ME);
  expect(callsTo("GET /me")[0].headers.get("Authorization")).toBe("Bearer token-1");
});

test("a refusal keeps its code and fields", async () => {
  serve({ "PATCH /me": refusal("invalid_input", { bio: "Too long." }) });
  expect(await failureOf(updateMe({ body: {} }))).toMatchObject({
    code: "invalid_input",
    fields: { bio: "Too long." },
  });
});

test("a 401 clears the token", async () => {
  serve({ "GET /me": new Response("", { status: 401 }) });
  await failureOf(getMe());
  expect(useSession.getState().token).toBeUndefined();
  expect(await readToken()).toBeNull();
});

test("a late 401 for an earlier token leaves the present one", async () => {
  serve({
    "GET /me": async () => {
      await endSession();
      await beginSession("token-2", ME);
      return new Response("", { status: 401 });
    },
  });
  await failureOf(getMe());
  expect(await readToken()).toBe("token-2");
});

test("after ten seconds it asks to try again, and keeps the token", async () => {
  jest.useFakeTimers();
  serve({ "GET /me": () => new Promise(() => {}) });
  const failure = failureOf(getMe());
  await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS - 1);
  expect(useConnection.getState().isServerAnswering).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(describeFailure(await failure)).toMatch(/taking too long.*Try again/);
  expect(useConnection.getState().isServerAnswering).toBe(false);
  expect(await readToken()).toBe("token-1");
});

test.each([
  ["no answer", () => Promise.reject(new TypeError("Network request failed")), "unreachable"],
  ["a proxy's error page", new Response("<h1>Bad gateway</h1>", { status: 502 }), "unavailable"],
])("%s keeps the token", async (_name, reply, code) => {
  serve({ "GET /me": reply });
  expect(await failureOf(getMe())).toMatchObject({ code });
  expect(await readToken()).toBe("token-1");
});
