import type { Page } from '@playwright/test';
import {
  downloadFile,
  fillField,
  getControl,
  openTab,
  pickFile,
  pressButtons,
  selectOption,
  tapControl,
} from '../support/actions';
import {
  measureResponse,
  measureTyping,
  observeOutcome,
} from './measureResponse';

const CPU_THROTTLING_RATE = 4;

/** The milliseconds that each feature takes, on the data that `page` already holds. */
export async function measureFeatures(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_THROTTLING_RATE,
  });
  await page.addInitScript(observeOutcome, {
    text: 'Streak',
    startsAtLoad: true,
  });
  const measureButton = (name: string, text?: string) =>
    measureResponse(page, () => pressButtons(page, name), { text });
  const measureTab = (name: string, text: string) =>
    measureResponse(page, () => openTab(page, name), { text });
  const durations: Record<string, number> = {};

  durations['Launch'] = await measureResponse(page, () => page.reload());
  const pendingDose = page.getByRole('checkbox', { checked: false }).first();
  durations['Log a dose'] = await measureResponse(
    page,
    () => pendingDose.click(),
    { text: 'Undo' },
  );
  durations['Undo'] = await measureResponse(
    page,
    () => page.getByText('Undo').click(),
    { text: 'Undo', isPresent: false },
  );
  const planNotice = page.getByText('See a better timing plan');
  durations['Timing planner'] = await measureResponse(
    page,
    () => planNotice.click(),
    { text: 'Use this plan' },
  );
  await pressButtons(page, 'Back');

  durations['Nutrients tab'] = await measureTab('Nutrients', 'under target');
  durations['Supplements tab'] = await measureTab('Supplements', 'Low stock');
  durations['History tab'] = await measureTab('History', 'Upcoming');
  durations['Previous month'] = await measureButton('Previous month');

  await pressButtons(page, 'Add a supplement');
  await getControl(page, 'textbox', 'Brand').focus();
  durations['Search keystroke'] = await measureTyping(page, 'multi');
  await fillField(page, 'Brand', '');
  const catalogRow = page.getByText('26 ingredients').first();
  durations['Open the editor, 26 rows'] = await measureResponse(
    page,
    () => catalogRow.click(),
    { text: 'All 26 nutrients' },
  );
  await pressButtons(page, 'Edit label', 'Add nutrient');
  for (const nutrientName of ['Choline', 'Boron', 'Sodium', 'Lutein']) {
    await tapControl(getControl(page, 'checkbox', nutrientName));
  }
  await pressButtons(page, 'Add 4 nutrients');
  await getControl(page, 'textbox', 'Lutein amount').focus();
  durations['Editor keystroke, 30 rows'] = await measureTyping(page, '12345');
  await pressButtons(
    page,
    'Back',
    'Back',
    'Discard',
    'Back',
    'Settings',
    'Report for your doctor',
  );

  await selectOption(page, '90 days');
  durations['Report, 90 days'] = await measureButton('Preview', 'Your report');
  await pressButtons(page, 'Back', 'Back', 'Back up and restore');
  let backupText = '';
  const saveBackup = async () =>
    (backupText = await downloadFile(page, 'Back up now'));
  durations['Backup'] = await measureResponse(page, saveBackup, {
    text: 'Backup saved',
  });
  const pickBackup = () => pickFile(page, 'Restore from a backup', backupText);
  durations['Check a backup'] = await measureResponse(page, pickBackup, {
    text: 'Replace my data',
  });
  durations['Restore'] = await measureButton(
    'Replace my data',
    'Backup restored',
  );
  return durations;
}
