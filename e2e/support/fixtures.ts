import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the console complains or a request leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(`Uncaught: ${error.stack}`));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        violations.push(`Console: ${message.text()}`);
      }
    });
    await page.context().route(
      url => url.origin !== baseURL,
      route => {
        violations.push(`Request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

export { expect };
