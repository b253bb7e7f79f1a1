import { screen } from '@testing-library/react-native';
import { GERMAN_LOCALE } from '../../dev/fakes/locales';
import { buildSupplement } from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import {
  countTaps,
  doubleTapButton,
  fillField,
  getControl,
  openTab,
  pressButtons,
  selectOption,
} from '../userActions';

const magnesium = buildSupplement({
  name: 'Magnesium',
  doseUnits: '2',
  stockUnits: '10',
  pack: { units: '180', price: '24' },
});
const fishOil = buildSupplement({
  name: 'Fish oil',
  doseUnits: '3',
  stockUnits: '27',
  pack: { units: '60', price: '12.5' },
});
const glycine = buildSupplement({
  name: 'Glycine',
  form: 'powder',
  servingUnitLabel: 'scoop',
  stockUnits: '24',
});

async function openShoppingList() {
  await openTab('Supplements');
  await pressButtons('Shopping list');
}

it('shows the reorder list of a month for 16 products in 2 taps', async () => {
  const stockedSupplements = [...'ABCDEFGHIJKLM'].map(name =>
    buildSupplement({
      name,
      stockUnits: '30',
      pack: { units: '90', price: '9' },
    }),
  );
  await renderApp({
    supplements: [...stockedSupplements, glycine, fishOil, magnesium],
  });

  expect(await countTaps(openShoppingList)).toBe(2);

  expect(screen.getAllByText('Bought')).toHaveLength(3);
  expect(screen.getByText('Jan 16 · 1 pack of 180 · $24')).toBeOnTheScreen();
  // 90 capsules less 27 in stock are 63.
  expect(screen.getByText('Jan 20 · 2 packs of 60 · $25')).toBeOnTheScreen();
  expect(screen.getByText('Feb 4 · 6 scoops short')).toBeOnTheScreen();
  // 13 × $3, $8 of magnesium and $18.75 of fish oil.
  expect(screen.getByText('$65.75 a month')).toBeOnTheScreen();
  expect(screen.getByText('1 supplement has no price')).toBeOnTheScreen();
  await pressButtons('Back');
  expect(screen.getByText('3 to reorder')).toBeOnTheScreen();
});

it('shares the list of the chosen period as plain text', async () => {
  const { fileSystem } = await renderApp({ supplements: [glycine, fishOil] });
  await openShoppingList();

  await selectOption('90 days');
  await pressButtons('Share the list');

  expect(fileSystem.sharedTexts[0]?.split('\n')).toEqual([
    'Shopping list for the next 90 days',
    '- Fish oil: 5 packs of 60 · $62.50 · runs out Jan 20',
    '- Glycine: 66 scoops short · runs out Feb 4',
    'Total at least $62.50',
  ]);
});

describe('Bought', () => {
  beforeEach(async () => {
    await renderApp({ supplements: [fishOil, glycine] });
    await openShoppingList();
  });

  it('adds the listed packs once on a double tap', async () => {
    await doubleTapButton('Bought, Fish oil');
    await pressButtons('Back');

    expect(screen.getByText('147 capsules')).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await pressButtons(
      'Bought, Fish oil',
      'Undo, Fish oil',
      'Back',
      'Fish oil',
    );

    expect(screen.getByText('27 capsules')).toBeOnTheScreen();
    expect(screen.queryByText(/^Refilled/)).toBeNull();
  });

  it('asks for the amount without a pack size', async () => {
    await pressButtons('Bought, Glycine');
    await fillField('Amount to add', '50');
    await pressButtons('Add to stock');

    expect(getControl('button', 'Undo, Glycine')).toBeOnTheScreen();
  });
});

it('reads a price with a decimal comma, and shows the cost in the currency of the phone', async () => {
  await renderApp({ supplements: [glycine], locale: GERMAN_LOCALE });
  await openShoppingList();

  await pressButtons('Add prices', 'Glycine');
  await fillField('A full pack has', '50');
  await fillField('Price of a pack', '12,50');
  await pressButtons('Save');

  expect(screen.getByText('7,50 €')).toBeOnTheScreen();
});

it('lists a supplement once its stock is counted', async () => {
  await renderApp({ supplements: [buildSupplement({ name: 'Zinc' })] });
  await openShoppingList();
  expect(screen.getByText('Nothing to reorder')).toBeOnTheScreen();

  await pressButtons('Zinc');
  await fillField('Amount you have now', '5');
  await pressButtons('Save count');

  expect(screen.getByText('Jan 16 · 25 capsules short')).toBeOnTheScreen();
});
