import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { TestAccount } from '../../dev/testing/accounts';
import { trackListenChannels } from './listenChannels';

interface OpenAppOptions extends BrowserContextOptions {
  /** Initial values of the preview panel's switches, by setting name. */
  devSettings?: Record<string, string>;
  /** Starts the page's clock at this time. `page.clock` then controls it. */
  time?: Date | string | number;
}

type OpenApp = (
  account: Pick<TestAccount, 'email'> | null,
  options?: OpenAppOptions,
) => Promise<Page>;

/** `openApp` starts the app on a separate device. An uncaught error on any device fails the test. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser, baseURL }, provideFixture) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    const channelCleanups: (() => Promise<void>)[] = [];
    await provideFixture(async (account, { devSettings = {}, time, ...contextOptions } = {}) => {
      const localStorage = Object.entries(devSettings).map(([name, value]) => ({
        name: `dev:${name}`,
        value,
      }));
      const context = await browser.newContext({
        ...contextOptions,
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
      });
      const page = await context.newPage();
      pages.push(page);
      channelCleanups.push(trackListenChannels(page));
      page.on('pageerror', error => pageErrors.push(error));
      if (time !== undefined) {
        await page.clock.install({ time });
      }
      await page.goto(`/app.html${account ? `?account=${encodeURIComponent(account.email)}` : ''}`);
      // The entry point renders after the sign-in, which a reload would otherwise cancel.
      await page.locator('#root > *').waitFor({ state: 'attached' });
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    await Promise.all(channelCleanups.map(terminateChannels => terminateChannels()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
