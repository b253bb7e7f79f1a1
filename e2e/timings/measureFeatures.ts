import type { Page } from '@playwright/test';
import {
  downloadFile,
  fillBackupPassword,
  fillField,
  getControl,
  openTab,
  pickFile,
  pressButtons,
  selectOption,
  unlockBackup,
} from '../support/actions';
import {
  IDLE_DURATION_MS,
  measureResponse,
  measureTyping,
  observeOutcome,
  type Outcome,
} from './measureResponse';

const CPU_THROTTLING_RATE = 4;

const measureButton = (page: Page, name: string, text?: string) =>
  measureResponse(page, () => pressButtons(page, name), { text });
const measureTab = (page: Page, name: string, text?: string) =>
  measureResponse(page, () => openTab(page, name), { text });
const measureText = (page: Page, tappedText: string, outcome: Outcome) =>
  measureResponse(
    page,
    () => page.getByText(tappedText).first().click(),
    outcome,
  );

/** Slows the page down, and times each load until Today shows. */
export async function prepareMeasurement(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_THROTTLING_RATE,
  });
  await page.addInitScript(observeOutcome, {
    text: 'Streak',
    startsAtLoad: true,
  });
}

// Each function starts on a tab, and returns milliseconds by feature.

export async function measureDailyUse(page: Page) {
  const pendingDose = page.getByRole('checkbox', { checked: false }).first();
  return {
    Launch: await measureResponse(page, () => page.reload()),
    'Log a dose': await measureResponse(page, () => pendingDose.click(), {
      text: 'Undo',
    }),
    Undo: await measureText(page, 'Undo', { text: 'Undo', isPresent: false }),
    'Timing planner': await measurePlanner(page),
    'Nutrients tab': await measureTab(page, 'Nutrients', 'under target'),
    'Supplements tab': await measureTab(page, 'Supplements', 'Shopping list'),
    'History tab': await measureTab(page, 'History', 'Upcoming'),
    'Previous month': await measureButton(page, 'Previous month'),
    'Return to a tab': await measureTab(page, 'Supplements'),
    'Tap the selected tab': await measureTab(page, 'Supplements'),
  };
}

async function measureScreen(page: Page, buttonName: string, text: string) {
  const duration = await measureButton(page, buttonName, text);
  await pressButtons(page, 'Back');
  return duration;
}

/** Undefined when the scenario has no timing conflict. */
async function measurePlanner(page: Page) {
  const buttonName = 'Some doses are close together';
  await page.waitForTimeout(IDLE_DURATION_MS);
  return (await page.getByText(buttonName).isVisible())
    ? measureScreen(page, buttonName, 'Keep my times')
    : undefined;
}

export async function measureAdding(page: Page) {
  const durations: Record<string, number> = {};
  await pressButtons(page, 'Add a supplement');
  await getControl(page, 'textbox', 'Brand').focus();
  durations['Search keystroke'] = await measureTyping(page, 'multi');
  await fillField(page, 'Brand', 'mossbrook ');
  durations['Product results'] = await measureResponse(
    page,
    () => page.keyboard.type('i'),
    { text: 'Daily Probiotic', isPresent: false },
  );
  await fillField(page, 'Brand', '');
  durations['Open the editor, 26 rows'] = await measureText(
    page,
    '26 ingredients',
    { text: 'All 26 nutrients' },
  );
  durations['Open the label, 26 rows'] = await measureButton(
    page,
    'Edit label',
    'In each serving',
  );
  await getControl(page, 'textbox', 'Zinc amount').focus();
  durations['Editor keystroke'] = await measureTyping(page, '12345');
  await pressButtons(page, 'Back', 'Back', 'Discard');
  durations['Scan a barcode'] = await measureScreen(
    page,
    'Scan barcode',
    'Add this',
  );
  await pressButtons(page, 'Photo of label');
  durations['Read a photo'] = await measureScreen(
    page,
    'Take photo',
    'Check the label',
  );
  await pressButtons(page, 'Back');
  return durations;
}

export async function measureTools(page: Page) {
  await openTab(page, 'Supplements');
  return {
    'Safety check': await measureScreen(page, 'Safety check', 'ask soon'),
    Organizer: await measureScreen(page, 'Organizer', 'Week starting'),
    'Shopping list': await measureScreen(page, 'Shopping list', '2 weeks'),
  };
}

export async function measureExports(page: Page) {
  const durations: Record<string, number> = {};
  await pressButtons(page, 'Settings', 'Report for your doctor');
  await selectOption(page, '90 days');
  durations['Report, 90 days'] = await measureScreen(
    page,
    'Preview',
    'Your report',
  );
  await pressButtons(page, 'Back', 'Back up and restore');
  await fillBackupPassword(page);
  let backupText = '';
  const saveBackup = async () =>
    (backupText = await downloadFile(page, 'Save backup'));
  durations['Protected backup'] = await measureResponse(page, saveBackup, {
    text: 'Backup saved',
  });
  await pickFile(page, 'Restore from a backup', backupText);
  durations['Open a protected backup'] = await measureResponse(
    page,
    () => unlockBackup(page),
    { text: 'Replace my data' },
  );
  durations['Restore'] = await measureButton(
    page,
    'Replace my data',
    'Backup restored',
  );
  return durations;
}
