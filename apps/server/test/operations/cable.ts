import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";

/**
 * A TCP relay to a test's own service. While cut, it drops every connection, old and new. `jam`
 * leaves the present ones open and silent, as a host that has vanished does.
 */
export const layCable = async (address) => {
  const { hostname, port } = new URL(address);
  const sockets = new Set();
  let isCut = false;

  const relay = createServer((near) => {
    if (isCut) return near.resetAndDestroy();
    const far = connect(Number(port), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on("error", () => {}).on("close", () => to.destroy());
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  const cut = () => {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => {
    cut();
    relay.close();
  });
  const url = Object.assign(new URL(address), { host: `127.0.0.1:${relay.address().port}` });
  return {
    url: url.href,
    cut,
    jam: () => {
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => {
      isCut = false;
    },
  };
};
