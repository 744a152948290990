import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { kebabCase } from "es-toolkit";
import { expect, test as base } from "./fixtures";
import type { Phone } from "./Phone";

interface Tour {
  phone: Phone;
  scanScreen: (screenName: string) => Promise<void>;
  /** Presses a button, and scans the result. */
  visitScreen: (
    buttonName: string | RegExp,
    screenName?: string,
  ) => Promise<void>;
}

/** Fails the test on a serious accessibility problem, and saves a picture under test-results/screens. */
export async function scanPage(page: Page, screenName: string): Promise<void> {
  await expect(page.locator("[aria-busy=true]:visible")).toHaveCount(0);
  await page.screenshot({
    animations: "disabled",
    path: `test-results/screens/${base.info().project.name}/${kebabCase(screenName)}.png`,
  });
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`,
      ),
    );
  expect.soft(problems, screenName).toEqual([]);
}

export const test = base.extend<{
  startTour: (user?: { email: string }) => Promise<Tour>;
}>({
  startTour: ({ openPhone, viewport, colorScheme }, provide) =>
    provide(async (user) => {
      const phone = await openPhone(user, {
        viewport,
        colorScheme,
        reducedMotion: "reduce",
      });
      async function scanScreen(screenName: string) {
        if ((await phone.page.locator("canvas:visible").count()) > 0)
          await phone.map.waitUntilIdle();
        await scanPage(phone.page, screenName);
      }
      return {
        phone,
        scanScreen,
        async visitScreen(buttonName, screenName = String(buttonName)) {
          await phone.pressButton(buttonName);
          await scanScreen(screenName);
        },
      };
    }),
});

export { expect };
