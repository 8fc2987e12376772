import { posix } from "node:path";

/** In each list, a folder may import from itself and from those after it. */
const LAYERS: Record<string, readonly string[]> = {
  "apps/mobile/src": ["app", "later", "pages", "shared", "lib", "theme"],
  "apps/server/src": ["app", "domains", "shared", "lib"],
};

const PAGE_DOMAIN = /^apps\/mobile\/src\/pages\/([^/]+)/;
const APP_PACKAGE = /^@dfc\/(mobile|server|console)(\/|$)/;
const RULES_MAY_IMPORT = /^(\.|zod$)/;

const workspaceOf = (path: string): string => path.split("/", 2).join("/");

const resolveLocal = (file: string, specifier: string): string | undefined => {
  if (specifier.startsWith(".")) return posix.join(posix.dirname(file), specifier);
  const aliased = /^(?:@\/|#)(.*)/.exec(specifier)?.[1];
  return aliased && `${workspaceOf(file)}/src/${aliased}`;
};

const layerFault = (file: string, target: string): string | undefined => {
  const root = `${workspaceOf(file)}/src`;
  const layers = LAYERS[root] ?? [];
  const [from, to] = [file, target].map((path) =>
    layers.findIndex((layer) => path.startsWith(`${root}/${layer}/`)),
  ) as [number, number];
  return to >= 0 && to < from ? `${layers[from]}/ may not import from ${layers[to]}/` : undefined;
};

/** Why `file` may not import `specifier`, if it may not. Paths start at the repository's root. */
export const importFault = (file: string, specifier: string): string | undefined => {
  if (APP_PACKAGE.test(specifier)) return "no workspace may import an app";
  if (file.startsWith("packages/rules/") && !RULES_MAY_IMPORT.test(specifier)) {
    return "the rules do no I/O, so they import only zod";
  }
  const target = resolveLocal(file, specifier);
  if (!target) return undefined;
  if (workspaceOf(target) !== workspaceOf(file)) return "import another workspace by its name";
  const [fromPage, toPage] = [file, target].map((path) => PAGE_DOMAIN.exec(path)?.[1]);
  if (fromPage && toPage && fromPage !== toPage) {
    return "page domains may not import each other; move what they share to shared/";
  }
  return layerFault(file, target);
};
