import { test } from '@playwright/test';
import {
  measureAdding,
  measureDailyUse,
  measureExports,
  measureTools,
  prepareMeasurement,
} from './measureFeatures';
import { measureResponse } from './measureResponse';

const SCENARIOS = ['sample', 'sixteen', 'large-dataset', 'random&seed=7'];

for (const scenario of SCENARIOS) {
  test(scenario, async ({ page }) => {
    await page.goto(`/?scenario=${scenario}`);
    await page.getByText('Streak').waitFor();
    await prepareMeasurement(page);

    console.table({
      ...(await measureDailyUse(page)),
      ...(await measureAdding(page)),
      ...(await measureTools(page)),
      ...(await measureExports(page)),
    });
  });
}

test('version-1', async ({ page }) => {
  await page.goto('/');
  await prepareMeasurement(page);

  console.table({
    'Launch with migration': await measureResponse(page, () =>
      page.goto('/?scenario=version-1'),
    ),
  });
});
