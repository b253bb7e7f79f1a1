import type { Page } from '@playwright/test';
import { getControl, openApp, tapControl } from './support/actions';
import { expect, test } from './support/fixtures';

const getPendingRows = (page: Page) =>
  page.getByRole('checkbox', { checked: false });

for (const time of ['06:30', '08:00', '12:00', '18:00', '21:30']) {
  test(`with 16 supplements, the first unlogged dose is in view at ${time}`, async ({
    page,
  }) => {
    await openApp(page, 'scenario=sixteen', `2027-01-08T${time}:00-05:00`);

    const row = (await getPendingRows(page).first().boundingBox())!;
    const tabBar = (await page.getByRole('tablist').boundingBox())!;

    expect(row.y + row.height).toBeLessThan(tabBar.y);
  });
}

test('logging doses from top to bottom moves no row', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2200 });
  await openApp(page, 'scenario=sample', '2027-01-08T07:00:00-05:00');
  const rows = page.getByRole('checkbox');
  await getControl(page, 'checkbox', 'Magnesium').waitFor();
  const listPositions = () =>
    rows.evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect().y),
    );
  const initialPositions = await listPositions();

  for (const row of await rows.all()) {
    await tapControl(row);
    await expect(row).toBeChecked();
    expect(await listPositions()).toEqual(initialPositions);
  }
});

test('a double tap logs one dose and opens nothing', async ({ page }) => {
  await openApp(page, 'scenario=sample');

  await getControl(page, 'checkbox', 'Iron').dblclick();

  await expect(getControl(page, 'checkbox', 'Iron')).toBeChecked();
  await expect(getControl(page, 'checkbox', 'Calcium')).not.toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
