import type { Locator, Page } from '@playwright/test';
import {
  fillProfileStep,
  getControl,
  openApp,
  pressButtons,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

// The narrowest phone, less the height of its keyboard.
test.use({ viewport: { width: 320, height: 360 } });

/** A browser has no system text size, so this doubles every rendered text. */
function doubleTextSize(page: Page) {
  return page.locator('[dir=auto]:not([aria-hidden])').evaluateAll(elements => {
    for (const element of elements) {
      element.style.fontSize = `${2 * Number.parseFloat(getComputedStyle(element).fontSize)}px`;
      element.style.lineHeight = '1.3';
    }
  });
}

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

  await doubleTextSize(page);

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

  await doubleTextSize(page);

  await expectReachable([
    ...(await page.getByRole('radio').all()),
    getControl(page, 'button', 'Continue'),
  ]);
});
