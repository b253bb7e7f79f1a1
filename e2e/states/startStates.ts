import {
  fillProfileStep,
  getControl,
  openApp,
  openTab,
  pickDateTime,
  pressButtons,
  scrollToText,
  selectOption,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

export const START_SEQUENCES: Record<string, StateSequence> = {
  async onboarding(page, inspectState) {
    await openApp(page, 'scenario=first-launch');
    await inspectState('welcome');
    await pressButtons(page, 'Get started');
    await inspectState('disclaimer');
    await getControl(page, 'checkbox', 'I understand').click();
    await pressButtons(page, 'Continue', 'Continue');
    await inspectState('profile-errors');
    await pickDateTime(page, 'Date of birth', '1992-03-14');
    await selectOption(page, 'Female');
    await inspectState('profile');
    await pressButtons(page, 'Continue');
    await inspectState('notifications');
    await pressButtons(page, 'Not now');
    await inspectState('today-empty');
    await openTab(page, 'Nutrients');
    await inspectState('nutrients-empty');
    await openTab(page, 'Supplements');
    await inspectState('supplements-empty');
    await openTab(page, 'History');
    await inspectState('history-empty');
  },

  async alarms(page, inspectState) {
    await openApp(page, 'scenario=first-launch&notifications=inexact');
    await fillProfileStep(page);
    await pressButtons(page, 'Continue', 'Turn on reminders');
    await inspectState('request');
  },

  async paywall(page, inspectState) {
    await openApp(page, 'scenario=first-launch&purchase=error');
    await inspectState('offer');
    await pressButtons(page, 'Unlock');
    await inspectState('refused');
    await openApp(page, 'purchase=pending');
    await pressButtons(page, 'Unlock');
    await inspectState('pending');
    await openApp(page, 'purchase=delayed');
    await pressButtons(page, 'Unlock');
    await inspectState('progress');
    await page.clock.fastForward(31_000);
    await inspectState('timeout');
    await openApp(page, 'scenario=sample&purchase=cancelled');
    await inspectState('with-data');
    await pressButtons(page, 'Unlock');
    await inspectState('cancelled');
    await pressButtons(page, 'Restore purchase');
    await inspectState('nothing-to-restore');
    await openApp(page, 'purchase=revoked');
    await page.getByText('Your purchase was').waitFor();
    await inspectState('revoked');
  },

  async failures(page, inspectState) {
    await openApp(page, 'scenario=sample&storage=read-error');
    await inspectState('recovery');
    await openApp(page, 'storage=write-error');
    await getControl(page, 'checkbox', 'Iron').click();
    await scrollToText(page, 'Your latest changes aren’t saved');
    await inspectState('write-error');
    await openApp(page, 'scenario=sample&storage=damaged');
    await inspectState('damaged');
    await pressButtons(page, 'Continue with the rest');
    await inspectState('repaired');
  },
};
