import type { Locator } from '@playwright/test';
import {
  fillProfileStep,
  getControl,
  openApp,
  pressButtons,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';

// The narrowest phone, less the height of its keyboard.
test.use({ viewport: { width: 320, height: 360 } });

test.beforeEach(({ page }) => emulateFontScale(page, 2));

async function expectReachable(controls: Locator[]) {
  expect(controls.length).toBeGreaterThan(1);
  for (const control of controls) {
    // A trial click scrolls to the control, and fails if anything covers it.
    await control.click({ trial: true });
    const box = (await control.boundingBox())!;
    expect(box.x + box.width).toBeLessThanOrEqual(320);
  }
}

test('every field of the editor and Save are reachable', async ({ page }) => {
  await openApp(page, 'scenario=no-supplements');
  await pressButtons(page, 'Vitamin D3');
  await selectOption(page, 'Cycle');

  await expectReachable([
    ...(await page.getByRole('textbox').all()),
    getControl(page, 'button', 'Save'),
  ]);
});

test('every choice of the profile step and Continue are reachable', async ({
  page,
}) => {
  await openApp(page, 'scenario=first-launch');
  await fillProfileStep(page);

  await expectReachable([
    ...(await page.getByRole('radio').all()),
    getControl(page, 'button', 'Continue'),
  ]);
});

test('the checkbox that enables Continue needs no scrolling', async ({
  page,
}) => {
  await openApp(page, 'scenario=first-launch');

  await pressButtons(page, 'Get started');

  await expect(getControl(page, 'checkbox', 'I understand')).toBeInViewport({
    ratio: 1,
  });
});

test('a sheet over the scanner doubles its text', async ({ page }) => {
  await openApp(page, 'scenario=no-supplements&barcode=');

  await pressButtons(
    page,
    'Add a supplement',
    'Scan barcode',
    'Type the number instead',
  );

  await expect(page.getByText('Barcode number')).toHaveCSS('font-size', '26px');
});

test.describe('on a regular phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('an empty Today shows its whole button above the tab bar', async ({
    page,
  }) => {
    await openApp(page, 'scenario=no-supplements');

    const label = (await page
      .getByText('Add a supplement')
      .first()
      .boundingBox())!;
    const tab = (await getControl(page, 'tab', 'Today').boundingBox())!;
    expect(label.y + label.height).toBeLessThan(tab.y);
  });

  test('the report’s two buttons share a line', async ({ page }) => {
    await openApp(page, 'scenario=no-supplements');

    await pressButtons(page, 'Settings', 'Report for your doctor');

    const preview = (await getControl(
      page,
      'button',
      'Preview',
    ).boundingBox())!;
    const share = (await getControl(page, 'button', 'Share').boundingBox())!;
    expect(share.y).toBe(preview.y);
  });
});
