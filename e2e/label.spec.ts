import { Buffer } from 'node:buffer';
import {
  acceptLikelyAnswers,
  choosePhoto,
  fillField,
  getControl,
  openApp,
  openTab,
  pressButtons,
  renderTextImage,
  waitForLabelCheck,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SAMPLE_LABEL_ROWS = [
  'Vitamin A, 900 mcg',
  'Vitamin C, 90 mg',
  'Vitamin D, 25 mcg',
  'Vitamin E, 15 mg',
  'Vitamin K, 60 mcg',
  'Thiamin, 1.2 mg',
  'Riboflavin, 1.3 mg',
  'Niacin, 16 mg',
  'Vitamin B6, 1.7 mg',
  'Folate, 680 mcg DFE',
  'Vitamin B12, 6 mcg',
  'Biotin, 30 mcg',
  'Pantothenic acid, 5 mg',
  'Choline, 55 mg',
  'Calcium, 260 mg',
  'Iron, 9 mg',
  'Phosphorus, 25 mg',
  'Iodine, 150 mcg',
  'Magnesium, 84 mg',
  'Zinc, 11 mg',
  'Selenium, 55 mcg',
  'Copper, 0.9 mg',
  'Manganese, 2.3 mg',
  'Chromium, 35 mcg',
  'Molybdenum, 45 mcg',
];

test.beforeEach(({ page }) => openApp(page, 'scenario=no-supplements'));

test('a 25-row multivitamin goes from a photo to Today in 6 taps, plus one per question', async ({
  page,
}) => {
  await pressButtons(page, 'Add a supplement', 'Photo of label', 'Take photo');
  await waitForLabelCheck(page);
  await acceptLikelyAnswers(page);
  for (const row of SAMPLE_LABEL_ROWS) {
    await expect(getControl(page, 'button', row)).toBeVisible();
  }

  await pressButtons(page, 'Continue');
  await fillField(page, 'Name', 'Daily multi');
  await pressButtons(page, 'Save');
  await openTab(page, 'Today');

  await expect(getControl(page, 'checkbox', 'Daily multi')).toContainText(
    '2 tablets',
  );
});

test('a chosen screenshot is recognized', async ({ page }) => {
  await pressButtons(page, 'Add a supplement', 'Photo of label');

  await choosePhoto(
    page,
    await renderTextImage(page, 'Serving Size 1 Capsule\nZinc 22 mg 200%'),
  );
  await waitForLabelCheck(page);

  await expect(getControl(page, 'button', 'Zinc')).toHaveAccessibleName(
    'Zinc, 22 mg, confirmed',
  );
});

test('a file that is not an image gives an error message', async ({ page }) => {
  await pressButtons(page, 'Add a supplement', 'Photo of label');

  await choosePhoto(page, Buffer.from('This is not an image.'));

  await expect(page.getByText('That photo couldn’t be read')).toBeVisible({
    timeout: 60_000,
  });
});

test('the first dose of a collapsed label is in the viewport', async ({
  page,
}) => {
  await pressButtons(page, 'Multivitamin');

  await expect(getControl(page, 'button', 'Time')).toBeInViewport({ ratio: 1 });
});

test('the label editor opens scrolled to its first error', async ({ page }) => {
  await pressButtons(page, 'Multivitamin', 'Edit label');
  await fillField(page, 'Zinc amount', 'some');

  await pressButtons(page, 'Back', 'Save', 'Edit label');

  await expect(page.getByRole('alert')).toBeInViewport();
});
