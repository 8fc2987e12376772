import { expect, test } from "vitest";
import { importFault } from "./import-rules";

test.each([
  ["apps/mobile/src/app/index.tsx", "@/pages/home/screens/HomeScreen"],
  ["apps/mobile/src/pages/home/screens/HomeScreen.tsx", "@/pages/home/hooks/useFeed"],
  ["apps/mobile/src/pages/home/screens/HomeScreen.tsx", "@/shared/ui/text/Text"],
  ["apps/server/src/domains/polls/service.ts", "#domains/dilemmas/tables"],
  ["apps/server/src/lib/clock.ts", "node:fs"],
  ["packages/rules/src/poll.ts", "./limits"],
])("%s may import %s", (file, specifier) => {
  expect(importFault(file, specifier)).toBeUndefined();
});

test.each([
  ["apps/mobile/src/theme/colors.ts", "@/lib/toast", "theme/ may not import from lib/"],
  [
    "apps/mobile/src/shared/ui/Card.tsx",
    "../../pages/home/x",
    "shared/ may not import from pages/",
  ],
  ["apps/mobile/src/pages/home/a/b.ts", "../../search/c", "page domains"],
  ["apps/server/src/shared/paging.ts", "#domains/polls/tables", "may not import from domains/"],
  ["apps/console/src/main.tsx", "@dfc/server/app/server", "import an app"],
  ["apps/console/src/main.tsx", "../../mobile/src/theme/colors", "by its name"],
  ["packages/rules/src/poll.ts", "node:fs", "no I/O"],
])("%s may not import %s", (file, specifier, reason) => {
  expect(importFault(file, specifier)).toContain(reason);
});
