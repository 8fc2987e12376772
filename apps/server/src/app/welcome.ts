import { networkInterfaces } from "node:os";
import type { Settings } from "#shared/settings";
import { isLocalAddress } from "./local-guard";

const phoneAdvice = (port: string, isLan: boolean): string => {
  if (!isLan) return "start again with --lan (npm start -- --lan), on a network that you trust";
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((card) =>
      card && !card.internal && isLocalAddress(`http://${card.address}`, true)
        ? `http://${card.address}:${port}/app/`
        : [],
    );
  return addresses.join(" or ") || "this machine is on no local network";
};

export const welcome = (settings: Settings, url: string): string => {
  const { port } = new URL(url);
  const base =
    settings.MODE === "local"
      ? `http://localhost:${port}`
      : settings.PUBLIC_URL?.replace(/\/$/, "");
  return [
    `Design Feedback Community is ready, in ${settings.MODE} mode.`,
    `  App:      ${base}/app/`,
    `  Console:  ${base}/console/`,
    ...(settings.MODE === "local" ? [`  Phone:    ${phoneAdvice(port, settings.isLan)}`] : []),
  ].join("\n");
};
