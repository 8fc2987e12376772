import { serverTarget } from "./server";
import { type BuildKind, ensureBuilt } from "./target";
import { appTarget, consoleTarget } from "./web";

export const buildAll = async (kind: BuildKind): Promise<void> => {
  await Promise.all([
    ensureBuilt(serverTarget, "release"),
    ensureBuilt(appTarget, kind),
    ensureBuilt(consoleTarget, kind),
  ]);
};
