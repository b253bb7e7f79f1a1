import type { Page } from '@playwright/test';
import {
  fillField,
  openApp,
  pressButtons,
  scrollToText,
  selectOption,
  tapControl,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

async function enterQuery(page: Page, query: string, expectedText: string) {
  await fillField(page, 'Brand, product or ingredient', query);
  await page.getByText(expectedText).first().waitFor();
}

async function openScanner(page: Page, query: string, expectedText: string) {
  await openApp(page, `scenario=no-supplements&${query}`);
  await pressButtons(page, 'Add a supplement', 'Scan barcode');
  await page.getByText(expectedText).waitFor();
}

export const PRODUCT_SEQUENCES: Record<string, StateSequence> = {
  async productSearch(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pressButtons(page, 'Add a supplement');
    await enterQuery(page, 'fernhill d3', 'D3 Gummies');
    await inspectState('brand');
    await tapControl(page.getByText('Vitamin D3 2000 IU'));
    await selectOption(page, '90');
    await scrollToText(page, 'Stock');
    await inspectState('pack-sizes');
    await pressButtons(page, 'Edit label');
    await inspectState('label');

    await openApp(page, 'scenario=no-supplements');
    await pressButtons(page, 'Add a supplement');
    await enterQuery(page, 'furnhill', 'Similar products');
    await inspectState('many');
    await enterQuery(page, 'alder calm', 'Mood Blend');
    await inspectState('long-name');
    await enterQuery(page, 'mossbrook kids', 'Multi Gummies');
    await tapControl(page.getByText('Kids Multi Gummies'));
    await page.getByText('Which column is yours?').waitFor();
    await inspectState('question');

    await openApp(page, 'scenario=no-supplements&products=error');
    await pressButtons(page, 'Add a supplement');
    await enterQuery(page, 'Quillby d3 2000 iu', 'Brands can’t be searched');
    await inspectState('unavailable');
    await pressButtons(page, 'Vitamin D3 2,000');
    await inspectState('strengths');
  },

  async barcodeScan(page, inspectState) {
    await openScanner(page, 'barcode=', 'Hold the barcode');
    await inspectState('camera');
    await pressButtons(page, 'Type the number instead');
    await fillField(page, 'Barcode number', '99000 00099');
    await pressButtons(page, 'Look it up');
    await inspectState('number');
    await fillField(page, 'Barcode number', '4 99000 00099 6');
    await pressButtons(page, 'Look it up');
    await page.getByText('Not in the product list').waitFor();
    await inspectState('unknown');

    await openScanner(page, 'barcode=499000000064', 'Add this');
    await inspectState('found');
    await pressButtons(page, 'Add this');
    await inspectState('editor');
    await pressButtons(page, 'Save', 'Add a supplement', 'Scan barcode');
    await page.getByText('Already in your list').waitFor();
    await page.getByText('DHA saved').waitFor({ state: 'hidden' });
    await inspectState('owned');
    await pressButtons(page, 'Refill');
    await inspectState('refill');
  },

  async barcodeExceptions(page, inspectState) {
    await openScanner(page, 'barcode=499000000095', '2 labels have');
    await inspectState('several-labels');
    await openScanner(page, 'products=error', 'The product list didn’t open');
    await inspectState('unavailable');
    await openScanner(page, 'camera=denied', 'Camera access is off');
    await inspectState('denied');
  },
};
