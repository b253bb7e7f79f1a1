import { getControl, openApp, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { installRenderCounter, listRenders } from './support/renderCounter';

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installRenderCounter);
  await openApp(page, 'scenario=sample');
  for (const name of ['Nutrients', 'Supplements', 'History', 'Today']) {
    await openTab(page, name);
  }
});

test('a clock tick renders at most 30 components', async ({ page }) => {
  const renders = await listRenders(page, () => page.clock.fastForward(60_000));

  expect(renders.length, renders.join()).toBeLessThanOrEqual(30);
});

test('a dose renders at most 250 components', async ({ page }) => {
  const row = getControl(page, 'checkbox', 'Iron');

  const renders = await listRenders(page, () => row.dispatchEvent('click'));

  await expect(row).toBeChecked();
  expect(renders).toContain('DoseRow');
  expect(renders.length, renders.join()).toBeLessThanOrEqual(250);
});

test('the previous month renders at most 700 components', async ({ page }) => {
  await openTab(page, 'History');

  const renders = await listRenders(page, () =>
    getControl(page, 'button', 'Previous month').dispatchEvent('click'),
  );

  await expect(page.getByText('December 2026').first()).toBeVisible();
  expect(renders).toContain('CalendarDay');
  expect(renders.length, renders.join()).toBeLessThanOrEqual(700);
});
