import {
  downloadFile,
  fillBackupPassword,
  fillField,
  openApp,
  pickFile,
  pressButtons,
  scrollToText,
  selectOption,
  unlockBackup,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

export const SETTINGS_SEQUENCES: Record<string, StateSequence> = {
  async settings(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await pressButtons(page, 'Settings');
    await inspectState('overview');
    await pressButtons(page, 'Female');
    await inspectState('profile');
    await pressButtons(page, 'Back', 'Disclaimer');
    await inspectState('about');
    await pressButtons(page, 'Back', 'Delete all data');
    await fillField(page, 'Type DELETE', 'DELETE');
    await inspectState('delete-all');
    await openApp(page, 'notifications=denied');
    await pressButtons(page, 'Settings');
    await scrollToText(page, 'Notifications are off');
    await inspectState('permission-denied');
  },

  async reminders(page, inspectState) {
    await openApp(page, 'scenario=sample&notifications=inexact');
    await page.getByText('Reminders may arrive late').waitFor();
    await inspectState('today-notice');
    await openApp(page, 'notifications=blocked');
    await pressButtons(page, 'Settings', 'Remind me again');
    await inspectState('follow-up');
    await selectOption(page, 'After 30 minutes');
    await scrollToText(page, 'Reminders are blocked');
    await inspectState('channel-blocked');
  },

  async data(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await pressButtons(page, 'Settings', 'Report for your doctor');
    await selectOption(page, 'Custom');
    await inspectState('report');
    await pressButtons(page, 'Preview');
    await page.getByTitle('Report').waitFor();
    await inspectState('report-preview');
    await pressButtons(page, 'Back', 'Back', 'Back up and restore');
    await inspectState('backup');
    await fillBackupPassword(page);
    await inspectState('password');
    const backupText = await downloadFile(page, 'Save backup');
    await pickFile(page, 'Restore from a backup', backupText);
    await unlockBackup(page, 'incorrect');
    await page.getByText('That password is wrong').waitFor();
    await inspectState('wrong-password');
    await unlockBackup(page);
    await page.getByText('Restore this backup?').waitFor();
    await inspectState('restore');
    await pressButtons(page, 'Cancel');
    await pickFile(page, 'Restore from a backup', backupText.slice(0, 500));
    await page.getByText('This can’t be restored').waitFor();
    await inspectState('restore-refused');
    await openApp(page, '', '2027-04-20T09:00:00-04:00');
    await inspectState('backup-notice');
  },
};
