import type { IncomingHttpHeaders } from "node:http";
import { isIP } from "node:net";

const PROXY_HEADERS = ["forwarded", "via", "x-forwarded-for", "x-forwarded-host", "x-real-ip"];
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PRIVATE_NETWORK = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

export const isLocalAddress = (address: string, isLan: boolean): boolean => {
  if (!URL.canParse(address)) return false;
  const { hostname } = new URL(address);
  return (
    LOOPBACK.test(hostname) || (isLan && isIP(hostname) === 4 && PRIVATE_NETWORK.test(hostname))
  );
};

/** Local mode lets anyone be anyone, so neither a proxy nor a foreign web page may reach it. */
export const isDirectLocalRequest = (headers: IncomingHttpHeaders, isLan: boolean): boolean =>
  !PROXY_HEADERS.some((name) => name in headers) &&
  isLocalAddress(`http://${headers.host}`, isLan) &&
  (headers.origin === undefined || isLocalAddress(headers.origin, isLan));
