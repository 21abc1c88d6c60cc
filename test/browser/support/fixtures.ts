import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import type { TestServerOptions } from '../../support/test-server';
import { startAppServer, type AppServer } from './app-server';

export { openApp } from './open-app';
export { expect };

// The browser logs every refused or cut-off request, which tests cause on purpose.
const EXPECTED_ERROR = /^Failed to load resource/;

type Fixtures = {
  serverOptions: TestServerOptions;
  server: AppServer;
  /** A page with storage of its own, as on another phone. */
  secondPage: Page;
};

async function failOnErrors(page: Page, use: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_ERROR.test(message.text()))
      errors.push(message.text());
  });
  await use(page);
  expect(errors, 'console errors').toEqual([]);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, use) {
    const server = await startAppServer(serverOptions);
    await use(server);
    await server.close();
  },
  // Depending on the server closes the browser's connections before it.
  context: ({ server: _server, context }, use) => use(context).then(() => context.close()),
  page: ({ page }, use) => failOnErrors(page, use),
  async secondPage({ server: _server, browser }, use) {
    const context = await browser.newContext();
    await failOnErrors(await context.newPage(), use).finally(() => context.close());
  },
});

/** Fails on a serious or critical axe finding in what the page shows now. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  expect(findings).toEqual([]);
}

/** Waits for the sheet with this title, and checks that it is accessible. */
export async function expectSheet(page: Page, title: string) {
  await expect(page.getByRole('dialog').getByRole('heading', { name: title })).toBeVisible();
  await expectAccessible(page);
}

export function button(scope: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
