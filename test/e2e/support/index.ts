import { test as baseTest, expect } from '@playwright/test';

export * from './accessibility';
export * from './actions';
export * from './layout';
export { expect };

/** Fails a test whose page throws an uncaught error or sends a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack ?? error.message}`));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL!)) problems.push(`external request: ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
