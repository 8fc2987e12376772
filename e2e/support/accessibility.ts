import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const GRAVE = ["serious", "critical"];

/** Runs axe in both themes, on a page that follows the system's. The test goes on after a fault. */
export const expectAccessible = async (page, where = page.url()) => {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ["violations"] })
      .setLegacyMode()
      .analyze();
    const faults = violations
      .filter(({ impact }) => GRAVE.includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect.soft(faults, `${where}, ${colorScheme}`).toEqual([]);
  }
};
