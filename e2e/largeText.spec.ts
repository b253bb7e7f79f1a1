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
