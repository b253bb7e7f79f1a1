import {
  getControl,
  longPressDose,
  openApp,
  openTab,
  pressButtons,
  scrollToText,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

export const DAILY_SEQUENCES: Record<string, StateSequence> = {
  async today(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await inspectState('summary');
    await longPressDose(page, 'Iron');
    await inspectState('dose-sheet');
    await pressButtons(page, 'Taken in a different amount', 'Increase');
    await inspectState('dose-entry');
    await pressButtons(page, 'Decrease', 'Log');
    await scrollToText(page, 'Afternoon');
    await inspectState('undo-toast');
    await getControl(page, 'checkbox', 'Calcium').click();
    await pressButtons(page, 'Take all');
    await scrollToText(page, 'All done for today');
    await inspectState('all-done');
    await pressButtons(page, '1 change clears');
    await inspectState('planner');
    await openApp(page, 'scenario=sample', '2027-01-08T20:00:00-05:00');
    await openApp(page, '', '2027-01-09T00:20:00-05:00');
    await inspectState('after-midnight');
  },

  async nutrients(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await openTab(page, 'Nutrients');
    await inspectState('planned');
    await pressButtons(page, 'Zinc');
    await inspectState('over-limit');
    await scrollToText(page, 'Taken in the last 14 days');
    await inspectState('explanation');
    await getControl(page, 'switch', 'My clinician advised this').click();
    await pressButtons(page, 'Back', 'Folate');
    await inspectState('two-totals');
    await pressButtons(page, 'Back', 'Creatine');
    await inspectState('average');
    await pressButtons(page, 'Back');
    await openTab(page, 'Today');
    await inspectState('advised');
  },

  async history(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await openTab(page, 'History');
    await inspectState('current-month');
    await pressButtons(page, 'Previous month', 'Thursday, December 17');
    await inspectState('past-month');
    await scrollToText(page, 'Thursday, December 17, 2026');
    await inspectState('day');
    await getControl(page, 'checkbox', 'Calcium').click();
    await inspectState('log-sheet');
    await pressButtons(page, 'Mark as taken');
    await scrollToText(page, 'Add an extra dose');
    await inspectState('by-supplement');
    await pressButtons(page, 'Add an extra dose');
    await inspectState('extra-dose');
  },
};
