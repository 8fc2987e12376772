import { randomBytes } from "node:crypto";

type Call<Reply> = (method: string, path: string, body?: unknown) => Reply;

const encode = (body: unknown) => {
  if (Buffer.isBuffer(body)) return new Uint8Array(body);
  return typeof body === "string" ? body : JSON.stringify(body);
};

/**
 * Calls the API over HTTP. `get`, `post` and the rest return the body and throw on a refusal;
 * `try.get` and the rest return `{ status, body, code, fields }` whatever happens.
 */
export const createCaller = (baseUrl: () => string, token?: string) => {
  const send = async (method: string, path: string, body?: unknown) => {
    const response = await fetch(baseUrl() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: encode(body),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    const reply = isJson ? await response.json() : await response.text();
    return {
      status: response.status,
      body: reply,
      code: reply.error?.code,
      fields: reply.error?.fields,
    };
  };
  const succeed = async (method: string, path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(
      `${method} ${path.split("?")[0]} answered ${reply.status}: ${JSON.stringify(reply.body)}`,
    );
  };
  const verbs = <Reply>(call: Call<Reply>) => ({
    get: (path: string) => call("GET", path),
    post: (path: string, body?: unknown) => call("POST", path, body),
    put: (path: string, body?: unknown) => call("PUT", path, body),
    patch: (path: string, body?: unknown) => call("PATCH", path, body),
    delete: (path: string, body?: unknown) => call("DELETE", path, body),
  });

  /** Every item of a list, page after page. */
  const all = async (path: string) => {
    const items: unknown[] = [];
    for (let cursor = ""; cursor !== null; ) {
      const page = await succeed("GET", `${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  };

  return { ...verbs(succeed), try: verbs(send), all, token, baseUrl };
};

/** Signs a person in, and onboards them if they are new. "moderator" is staff. */
export const joinAt = async (
  baseUrl: () => string,
  name = `p_${randomBytes(4).toString("hex")}`,
  profile = {},
) => {
  const { token, isNew, user } = await createCaller(baseUrl).post("/auth/signin", {
    credential: `local:${name}`,
  });
  const caller = createCaller(baseUrl, token);
  const me = await caller.patch("/me", { handle: isNew ? name : user.handle, ...profile });
  return { ...caller, id: me.id, handle: me.handle, me };
};
