import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { Cook } from '../../server/test/cooks';
import { App } from './App';
import { servePreview } from './preview';
import { startServer, type Server } from './startServer';

export { expect };

interface Fixtures {
  /** A new account, not yet signed in on any phone. */
  cook: Cook;
  app: App;
  anotherPhone: () => Promise<App>;
  failOnPageErrors: (page: Page) => Page;
}

export const test = base.extend<
  Fixtures,
  { server: Server; previewUrl: string }
>({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({ server }, provide) => {
      const preview = await servePreview(process.env.PREVIEW_DIR!, server.url);
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  cook: async ({ server }, provide) =>
    provide(await server.signUp('Ada Byrne')),

  failOnPageErrors: async ({ browserName: _ }, provide) => {
    const errors: Error[] = [];
    await provide(page => page.on('pageerror', error => errors.push(error)));
    expect(errors).toEqual([]);
  },
  app: async ({ page, server, failOnPageErrors }, provide) => {
    await provide(new App(failOnPageErrors(page)));
    // First, so that no job of this test takes a script of the next.
    await page.context().setOffline(true);
    await server.hangUpAiCalls();
    await server.model.reset();
  },
  anotherPhone: async ({ browser, failOnPageErrors }, provide) => {
    const phones: BrowserContext[] = [];
    await provide(async () => {
      const phone = await browser.newContext();
      phones.push(phone);
      return new App(failOnPageErrors(await phone.newPage()));
    });
    await Promise.all(phones.map(phone => phone.close()));
  },
});
