import { client } from "@dfc/client/client";
import { SECOND_MS } from "@dfc/rules/time";
import { endSession, useSession } from "@/lib/auth/session";
import { noteServerAnswering } from "@/lib/network/connection";
import { CallFailure, failureOfReply } from "./failure";
import { SERVER_URL } from "./server-address";

export const CALL_TIMEOUT_MS = 10 * SECOND_MS;

/** Reads the body too, so that the time-out also covers a reply that stalls halfway. */
const exchange = async (request: Request): Promise<{ reply: Response; body: string }> => {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, CALL_TIMEOUT_MS);
  request.signal.addEventListener("abort", abort);
  try {
    const reply = await fetch(request, { signal: controller.signal });
    const body = await reply.text();
    noteServerAnswering(true);
    return { reply, body };
  } catch (error) {
    if (request.signal.aborted) throw error;
    noteServerAnswering(false);
    throw new CallFailure(controller.signal.aborted ? "timeout" : "unreachable");
  } finally {
    clearTimeout(timer);
  }
};

const send = async (request: Request): Promise<Response> => {
  const { token } = useSession.getState();
  if (token) request.headers.set("Authorization", `Bearer ${token}`);
  const { reply, body } = await exchange(request);
  const { status } = reply;
  if (reply.ok) {
    const headers = { "Content-Type": reply.headers.get("Content-Type") ?? "application/json" };
    return new Response(body || null, { status, headers });
  }
  // A late 401 for an earlier token says nothing about the present one.
  if (status === 401 && token && token === useSession.getState().token) await endSession();
  throw failureOfReply(status, body);
};

client.setConfig({ baseUrl: SERVER_URL, fetch: send as typeof fetch });
