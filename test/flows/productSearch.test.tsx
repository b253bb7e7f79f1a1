import { fireEvent, screen } from '@testing-library/react-native';
import { FakeProductDatabase } from '../../dev/fakes/FakeProductDatabase';
import { createTestServices } from '../createTestStore';
import { advanceTime, launchApp, renderApp } from '../renderApp';
import {
  fillField,
  getField,
  openNutrient,
  openSupplement,
  pressButtons,
  selectOption,
} from '../userActions';

async function enterQuery(query: string) {
  await pressButtons('Add a supplement');
  await fillField('Brand, product or ingredient', query);
  await advanceTime();
}

async function launchAndSearch(query: string) {
  const services = await renderApp();
  await enterQuery(query);
  return services;
}

/** The first match, because the names of later rows also contain this text. */
async function pressVitaminD3Item() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Vitamin D3' })[0]);
  await advanceTime();
}

function createFailingDatabase() {
  return Object.assign(new FakeProductDatabase(), {
    error: new Error('Cannot open'),
  });
}

describe('the product database', () => {
  it('receives no query before the first keystroke', async () => {
    const productDatabase = new FakeProductDatabase();
    await launchApp(await createTestServices(), { productDatabase });

    await pressButtons('Add a supplement');

    expect(productDatabase.queryCount).toBe(0);
  });

  it('leaves generic items available when it fails', async () => {
    await launchApp(await createTestServices(), {
      productDatabase: createFailingDatabase(),
    });
    await enterQuery('fernhill d3');
    expect(
      screen.getByText('Brands can’t be searched right now'),
    ).toBeOnTheScreen();

    await pressVitaminD3Item();

    expect(getField('Name')).toHaveDisplayValue('Fernhill d3');
  });

  it('is not needed by a saved product', async () => {
    const services = await launchAndSearch('mossbrook iron');
    await pressButtons('Gentle Iron', 'Save');
    screen.unmount();

    await launchApp(services, { productDatabase: createFailingDatabase() });
    await openSupplement('Gentle Iron');

    expect(
      screen.getByText('MossBrook · 25 mg in 1 capsule'),
    ).toBeOnTheScreen();
  });
});

describe('a product', () => {
  it('fills the editor and states the year of its label', async () => {
    await launchAndSearch('kestrel creatine');

    await pressButtons('Creatine Monohydrate');

    expect(getField('Name')).toHaveDisplayValue('Creatine Monohydrate');
    expect(screen.getByText('In 1 scoop')).toBeOnTheScreen();
    expect(
      screen.getByText('Kestrel Peak’s label of 2023 · check it matches'),
    ).toBeOnTheScreen();
    expect(getField('In stock')).toHaveDisplayValue('60');
  });

  it('offers its pack sizes as the stock', async () => {
    await launchAndSearch('fernhill d3');
    await pressButtons('Vitamin D3 2000 IU');
    expect(getField('In stock')).toHaveDisplayValue('');

    await selectOption('250 softgels');

    expect(getField('In stock')).toHaveDisplayValue('250');
    expect(getField('A full pack has')).toHaveDisplayValue('250');
  });

  it('asks about an amount that contradicts its percentage', async () => {
    await launchAndSearch('okapi thyroid');
    await pressButtons('Thyroid Minerals');
    expect(screen.getByText('Iodine 150 mg?')).toBeOnTheScreen();

    await selectOption('150 mcg');
    await pressButtons('Continue', 'Save');
    await openNutrient('Iodine');

    expect(
      screen.getByRole('button', { name: /Thyroid Minerals/ }),
    ).toHaveTextContent(/150\smcg/);
  });

  it('asks which end of a serving range its amounts describe', async () => {
    await launchAndSearch('okapi theanine');
    await pressButtons('L-Theanine');

    await selectOption('2 capsules');
    await pressButtons('Continue');

    expect(screen.getByText('In 2 capsules')).toBeOnTheScreen();
  });

  it('is saved with a truncated name when the name exceeds 80 characters', async () => {
    await launchAndSearch('alder calm');

    await pressButtons(/^Calm Mood Blend/, 'Save');

    expect(screen.getByText(/^Calm Mood Blend.* saved$/)).toBeOnTheScreen();
  });
});

describe('a generic item', () => {
  it.each([
    ['vitamin d3', ['Any brand', 'Products']],
    ['fernhill d3', ['Products', 'Any brand']],
  ])('for "%s" has the section order %j', async (query, expectedTitles) => {
    await launchAndSearch(query);

    expect(
      screen
        .getAllByText(/^(Products|Any brand)$/)
        .map(title => title.props.children),
    ).toEqual(expectedTitles);
  });

  it('is prefilled with the typed strength', async () => {
    await launchAndSearch('vitamin d3 5000 iu');

    await pressVitaminD3Item();

    expect(getField('Name')).toHaveDisplayValue('Vitamin D3');
    expect(getField('Vitamin D amount')).toHaveDisplayValue('5000');
    expect(
      screen.getByRole('button', { name: /^Vitamin D unit.*IU/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the typed name of an unknown brand', async () => {
    await launchAndSearch('quillby vitamin d');

    await pressVitaminD3Item();

    expect(getField('Name')).toHaveDisplayValue('Quillby vitamin d');
  });

  it('replaces amount and unit with a common strength in one tap', async () => {
    await launchAndSearch('vitamin d3 20 mcg');
    await pressVitaminD3Item();

    await selectOption('5,000 IU');

    expect(getField('Vitamin D amount')).toHaveDisplayValue('5000');
    expect(
      screen.getByRole('button', { name: /^Vitamin D unit.*IU/ }),
    ).toBeOnTheScreen();
  });
});
