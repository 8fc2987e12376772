import { REFUSALS } from "@dfc/rules/errors";

let routes = {};

/** Every call made so far in this test, as `{route, params, query, body, headers}`. */
export const calls = [];

/** Sets replies by "METHOD /path/:param". A reply is JSON, or a function of the call. */
export const serve = (replies) => {
  routes = { ...routes, ...replies };
};

export const callsTo = (route) => calls.filter((call) => call.route === route);

export const refusal = (code, fields = undefined) => {
  const [status, message] = REFUSALS[code];
  return new Response(JSON.stringify({ error: { code, message, fields } }), { status });
};

export const page = (items, nextCursor = null) => ({ items, nextCursor });

const match = (line) => {
  if (line in routes) return { route: line, params: {} };
  for (const route of Object.keys(routes)) {
    const found = line.match(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    if (found) return { route, params: { ...found.groups } };
  }
  return { route: line, params: {} };
};

const fakeFetch = async (request, { signal }) => {
  const url = new URL(request.url);
  const text = await request.text();
  const call = {
    ...match(`${request.method} ${url.pathname}`),
    query: Object.fromEntries(url.searchParams),
    body: text ? JSON.parse(text) : undefined,
    headers: request.headers,
  };
  calls.push(call);
  const handler = call.route in routes ? routes[call.route] : refusal("not_found");
  const aborted = new Promise((_, reject) => signal.addEventListener("abort", reject));
  const reply = await Promise.race([
    typeof handler === "function" ? handler(call) : handler,
    aborted,
  ]);
  if (reply instanceof Response) return reply.clone();
  return reply === undefined || reply === null
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(reply), { headers: { "Content-Type": "application/json" } });
};

export const resetServer = () => {
  routes = {};
  calls.length = 0;
  globalThis.fetch = fakeFetch;
};
