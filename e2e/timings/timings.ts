import { test } from '@playwright/test';
import { measureFeatures } from './measureFeatures';

for (const scenario of ['sample', 'large-dataset']) {
  test(scenario, async ({ page }) => {
    await page.goto(`/?scenario=${scenario}`);
    await page.getByText('Streak').waitFor();

    console.table(await measureFeatures(page));
  });
}
