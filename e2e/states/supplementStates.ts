import {
  fillField,
  getControl,
  openApp,
  openSupplement,
  openTab,
  pasteMultivitamin,
  pickDateTime,
  pressButtons,
  scrollToText,
  selectOption,
  tapControl,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

/** The longest valid name: 80 characters. */
const LONG_NAME =
  'Ultra Complete Methylcobalamin and Ashwagandha Evening Formula for Active Adults';

export const SUPPLEMENT_SEQUENCES: Record<string, StateSequence> = {
  async supplements(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await openTab(page, 'Supplements');
    await inspectState('list');
    await fillField(page, 'Search your supplements', 'zzz');
    await inspectState('empty-filter');
    await pressButtons(page, 'Show all', 'Magnesium');
    await inspectState('detail');
    await pressButtons(page, 'Refill');
    await inspectState('refill');
    await pressButtons(page, 'Add to stock', 'Stock history');
    await inspectState('stock-history');
    await pressButtons(page, 'Back', 'Pause', 'Pause now');
    await scrollToText(page, 'Schedule');
    await inspectState('paused');
    await pressButtons(page, 'Delete supplement');
    await inspectState('delete');
    await pressButtons(page, 'Cancel', 'Edit');
    await fillField(page, 'Magnesium amount', '240');
    await pressButtons(page, 'Save');
    await inspectState('correction');
  },

  async catalog(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await pressButtons(page, 'Add a supplement');
    await inspectState('common');
    await fillField(page, 'Brand, product or ingredient', 'magn');
    await inspectState('matches');
    await fillField(page, 'Brand, product or ingredient', 'ashwagnda');
    await page.getByText('Did you mean').waitFor();
    await inspectState('corrected');
    await fillField(page, 'Brand, product or ingredient', 'Morning mix');
    await page.getByText('Nothing found').waitFor();
    await inspectState('no-results');
    await pressButtons(page, 'Paste a label');
    await inspectState('paste');
  },

  async editor(page, inspectState) {
    await openApp(page, 'scenario=sample');
    await pressButtons(page, 'Add a supplement', 'Vitamin D3');
    await selectOption(page, '5,000');
    await inspectState('limit-warning');
    await selectOption(page, 'Cycle');
    await scrollToText(page, 'Schedule');
    await inspectState('cycle');
    await selectOption(page, 'Days of the week');
    await pressButtons(page, 'Add a time');
    await pickDateTime(page, 'Time', '08:00');
    await pressButtons(page, 'Save');
    await inspectState('schedule-errors');
    await scrollToText(page, 'More');
    await inspectState('preferences');
    await fillField(page, 'Name', '');
    await fillField(page, 'Vitamin D amount', '5.000');
    await pressButtons(page, 'Save');
    await inspectState('errors');
    await pressButtons(page, 'Add nutrient');
    await tapControl(getControl(page, 'checkbox', 'Vitamin E'));
    await tapControl(getControl(page, 'checkbox', 'Folate'));
    await inspectState('nutrient-picker');
    await pressButtons(page, 'Add 2 nutrients', 'Folate unit');
    await inspectState('unit-picker');
    await selectOption(page, 'mcg DFE');
    await fillField(page, 'Name', 'Mine');
    await fillField(page, 'Vitamin E amount', '3000');
    await pressButtons(page, 'Save');
    await inspectState('unusual-amount');
    await pressButtons(page, 'Back');
    await inspectState('discard');
  },

  async collapsedLabel(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pressButtons(page, 'Multivitamin');
    await inspectState('card');
    await pressButtons(page, 'Edit label');
    await inspectState('editor');
    await fillField(page, 'Zinc amount', 'some');
    await pressButtons(page, 'Done');
    await inspectState('row-error');
    await pressButtons(page, 'Back');
    await inspectState('card-error');
  },

  async longName(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pressButtons(page, 'Settings', 'Female');
    await selectOption(page, 'Pregnant');
    await pressButtons(page, 'Save', 'Back');
    await pasteMultivitamin(page);
    await fillField(page, 'Name', LONG_NAME);
    await inspectState('editor');
    await fillField(page, 'In stock', '2');
    await pressButtons(page, 'Save');
    await inspectState('list');
    await openSupplement(page, 'Ultra');
    await inspectState('detail');
    await pressButtons(page, 'Back');
    await openTab(page, 'Today');
    await tapControl(getControl(page, 'checkbox', 'Ultra'));
    await inspectState('today');
    await tapControl(getControl(page, 'checkbox', 'Ultra'));
    await inspectState('dose-sheet');
  },

  async manySupplements(page, inspectState) {
    await openApp(page, 'scenario=large-dataset');
    await inspectState('today');
    await openTab(page, 'Nutrients');
    await inspectState('nutrients');
    await openTab(page, 'Supplements');
    await inspectState('list');
    await openTab(page, 'History');
    await inspectState('history');
  },
};
