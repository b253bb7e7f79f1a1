import {
  downloadFile,
  fillBackupPassword,
  fillField,
  fillProfileStep,
  getControl,
  longPressDose,
  openApp,
  openTab,
  pasteMultivitamin,
  pickFile,
  pressButtons,
  selectOption,
  tapControl,
  unlockBackup,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a new user pastes a label, logs it and finds the totals after a reload', async ({
  page,
}) => {
  await openApp(page, '');
  await fillProfileStep(page);
  await pressButtons(page, 'Continue', 'Turn on reminders');
  await pasteMultivitamin(page);
  await fillField(page, 'Name', 'My multi');
  await pressButtons(page, 'Save');
  await openTab(page, 'Today');
  await tapControl(getControl(page, 'checkbox', 'My multi'));
  await openTab(page, 'History');

  await page.reload();
  await openTab(page, 'Nutrients');
  await selectOption(page, 'Taken');

  await expect(getControl(page, 'button', 'Vitamin E')).toContainText(
    '13.5 mg',
  );
});

test('Undo reverses a logged dose', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await tapControl(getControl(page, 'checkbox', 'Iron'));

  await pressButtons(page, 'Undo');

  await expect(getControl(page, 'checkbox', 'Iron')).not.toBeChecked();
});

test('a long press opens the sheet without logging the dose', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');

  await longPressDose(page, 'Iron');

  await expect(getControl(page, 'button', 'Take now')).toBeVisible();
});

test('a sheet closes on a tap outside it', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await longPressDose(page, 'Iron');

  await getControl(page, 'button', 'Close').click({
    position: { x: 20, y: 20 },
  });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the timing plan clears the conflict on Today', async ({ page }) => {
  await openApp(page, 'scenario=sample');

  await pressButtons(page, 'Some doses are close together', 'Use this plan');

  await expect(getControl(page, 'checkbox', 'Calcium')).toHaveAccessibleName(
    'Calcium citrate, 9:30 PM, 2 tablets · 500 mg',
  );
});

test('History survives a scroll right after a day is selected', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample', '2027-01-16T12:00:00-05:00');
  await openTab(page, 'History');

  await pressButtons(page, 'Wednesday, January 13');
  await page.mouse.wheel(0, 600);

  await expect(getControl(page, 'checkbox', 'Creatine')).toBeChecked();
});

test('the report lists the supplements', async ({ page }) => {
  await openApp(page, 'scenario=sample');

  await pressButtons(page, 'Settings', 'Report for your doctor', 'Preview');

  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    'Magnesium glycinate',
  );
});

test('a protected backup restores the streak after all data is deleted', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await pressButtons(page, 'Settings', 'Back up and restore');
  await fillBackupPassword(page);
  const backupText = await downloadFile(page, 'Save backup');
  await pressButtons(page, 'Back', 'Delete all data');
  await fillField(page, 'Type DELETE', 'DELETE');
  await pressButtons(page, 'Delete everything');

  await pickFile(page, 'Restore from a backup', backupText);
  await unlockBackup(page);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await pressButtons(page, 'Not now');

  await expect(page.getByLabel('Streak, 12 days')).toBeVisible();
});

test('Save scrolls to the first error', async ({ page }) => {
  await openApp(page, 'scenario=no-supplements');
  await pressButtons(page, 'Multivitamin');
  await fillField(page, 'In stock', 'some');
  await fillField(page, 'Name', 'My multi');

  await pressButtons(page, 'Save');

  await expect(page.getByRole('alert')).toBeInViewport();
});

test('a scanned product is scheduled in four taps', async ({ page }) => {
  await openApp(page, 'scenario=no-supplements&barcode=499000000064');

  await pressButtons(
    page,
    'Add a supplement',
    'Scan barcode',
    'Add this',
    'Save',
  );

  await openTab(page, 'Today');
  await expect(
    getControl(page, 'checkbox', 'Prenatal Multi + DHA'),
  ).toBeVisible();
});

test('data of version 1 opens, and keeps a new dose after a reload', async ({
  page,
}) => {
  await openApp(page, 'scenario=version-1', '2027-01-20T09:00:00-05:00');
  await tapControl(getControl(page, 'checkbox', 'Prenatal'));
  await openTab(page, 'History');

  await page.reload();

  await expect(getControl(page, 'checkbox', 'Prenatal')).toBeChecked();
});

test('the toast area ends above the warning in the editor’s footer', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');

  await pressButtons(page, 'Add a supplement', 'Iron bisglycinate');

  const warning = (await page.getByText(/^Over the limit/).boundingBox())!;
  const toastArea = page.getByTestId('toastAnimatedContainer').locator('..');
  await expect
    .poll(() => toastArea.evaluate(area => area.getBoundingClientRect().bottom))
    .toBeLessThan(warning.y);
});
