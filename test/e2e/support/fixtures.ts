import {
  test as base,
  expect,
  type BrowserContextOptions,
} from "@playwright/test";
import { PHONE_CONTEXT } from "./browser";
import { Phone } from "./Phone";

type OpenPhone = (
  user?: { email: string },
  options?: BrowserContextOptions,
) => Promise<Phone>;

/** Every test also fails on an error or a warning in the browser's console. */
export const test = base.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({
        ...PHONE_CONTEXT,
        ...options,
      });
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.launch();
      if (user) await phone.signIn(user.email);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ consoleProblems }) => consoleProblems)).toEqual(
      [],
    );
  },
});

export { expect };
