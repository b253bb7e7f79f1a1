import type { Page } from '@playwright/test';
import {
  closeSheet,
  fillField,
  openApp,
  openTab,
  pickDateTime,
  pressButtons,
  scrollToText,
  selectOption,
  waitForAnimations,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

async function chooseMedicine(page: Page, query: string, name: string) {
  await pressButtons(page, 'Add a medicine');
  await fillField(page, 'Generic or brand name', query);
  await pressButtons(page, name);
}

export const SAFETY_SEQUENCES: Record<string, StateSequence> = {
  async safetyCheck(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await inspectState('banner');
    await pressButtons(page, 'Zinc is over');
    await inspectState('list');
    await pressButtons(page, 'Zinc is over');
    await inspectState('limit');
    await pressButtons(
      page,
      'My clinician advised this',
      'Multivitamin and levothyroxine',
    );
    await inspectState('medicine-gap');
    await pressButtons(page, 'Find better times');
    await scrollToText(page, 'Your day after the change');
    await inspectState('planner');
    await pressButtons(
      page,
      'Use this plan',
      'Ashwagandha and levothyroxine',
      'I know about this',
    );
    await inspectState('nothing-open');
    await pressButtons(page, 'Zinc is over');
    await inspectState('reviewed');
    await pressButtons(page, 'Zinc picolinate', 'Pause', 'Pause now', 'Resume');
    await inspectState('resume');
  },

  async safetyMedicines(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pressButtons(page, 'Settings', 'Your medicines');
    await inspectState('empty');
    await pressButtons(page, 'Add a medicine');
    await inspectState('search');
    await fillField(page, 'Generic or brand name', 'met');
    await inspectState('matches');
    await fillField(page, 'Generic or brand name', 'warferin');
    await page.getByText('Did you mean').waitFor();
    await inspectState('corrected');
    await openApp(page, 'scenario=sample');
    await openTab(page, 'Supplements');
    await inspectState('tile');
    await pressButtons(page, 'Safety check', 'Your medicines');
    await chooseMedicine(page, 'coumadin', 'Warfarin');
    await pressButtons(page, 'Add a time');
    await inspectState('new');
    await pressButtons(page, 'Add to my medicines');
    await chooseMedicine(page, 'omeprazole', 'Omeprazole');
    await pressButtons(page, 'Add to my medicines');
    await chooseMedicine(page, 'Dry eye gel', 'Add “Dry');
    await inspectState('unknown');
    await pressButtons(page, 'Add to my medicines');
    await inspectState('list');
    await pressButtons(page, 'Back');
    await inspectState('findings');
    await pressButtons(page, 'Vitamin K and warfarin');
    await inspectState('ask-soon');
    await closeSheet(page);
    await scrollToText(page, 'Good to know');
    await inspectState('notes');
    await pressButtons(page, 'Back', 'Multivitamin');
    await inspectState('product');
    await pressButtons(page, 'Back');
    await openTab(page, 'Nutrients');
    await pressButtons(page, 'Vitamin K');
    await inspectState('vitamin-k');
  },

  async safetyEditor(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await pressButtons(page, 'Add a supplement', 'Vitamin D3');
    await fillField(page, 'Vitamin D amount', '50000');
    await pickDateTime(page, 'Starts', '2027-01-11');
    await pressButtons(page, 'Save');
    // Save selects the Supplements tab, which would override an earlier tap.
    await page.getByText('Starts Jan 11').waitFor();
    await waitForAnimations(page);
    await openTab(page, 'Nutrients');
    await pressButtons(page, 'Vitamin D');
    await scrollToText(page, 'Where it comes from');
    await inspectState('other-days');
    await pressButtons(page, 'Back', 'Add a supplement', 'Iron bisglycinate');
    await scrollToText(page, 'Iron is over your upper limit');
    await inspectState('findings');
    await fillField(page, 'Name', 'Metformin 500 mg');
    await page.getByText('Add it to your medicines?').waitFor();
    await inspectState('medicine-offer');
    await pressButtons(page, 'Add it to your medicines?');
    await inspectState('offered');
    await fillField(page, 'Generic or brand name', 'drisdol');
    await pressButtons(page, 'Ergocalciferol');
    await inspectState('prescribed-nutrient');
  },

  async safetyPregnancy(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await pressButtons(page, 'Settings');
    await inspectState('settings');
    await pressButtons(page, 'Female');
    await selectOption(page, 'Pregnant');
    await pickDateTime(page, 'Since when?', '2026-03-01');
    await inspectState('profile');
    await pressButtons(page, 'Save', 'Back');
    await inspectState('question');
    await pressButtons(page, 'Zinc is over', 'Ashwagandha in pregnancy');
    await inspectState('caution');
  },
};
