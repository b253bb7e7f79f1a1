import { screen } from '@testing-library/react-native';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import { buildBlend } from '../safetyBuilders';
import { getControl, openSupplement, pressButtons } from '../userActions';

async function openFirstSupplement(supplements) {
  await renderApp({ supplements });
  await openSupplement(supplements[0].name);
}

describe('a finding', () => {
  const eyeFormula = buildSingleNutrientSupplement('zinc', '80', {
    name: 'Eye formula',
  });
  const lozenge = buildSingleNutrientSupplement('zinc', '15', {
    name: 'Lozenge',
  });

  it('does not name the supplement whose screen shows it', async () => {
    await openFirstSupplement([eyeFormula]);

    expect(
      getControl('button', 'Zinc is over your upper limit'),
    ).not.toHaveTextContent(/Eye formula/);
  });

  it('names the other products', async () => {
    await openFirstSupplement([eyeFormula, lozenge]);

    expect(screen.getByText('With Lozenge')).toBeOnTheScreen();
  });

  it('links only to the other products', async () => {
    await openFirstSupplement([eyeFormula, lozenge]);

    await pressButtons('Zinc is over your upper limit');

    expect(
      screen.getByRole('button', { name: /of the limit/ }),
    ).toHaveTextContent(/Lozenge/);
  });
});

describe('a supplement without timing tips', () => {
  const blend = buildBlend('Herbal blend', ['Proprietary blend']);

  it('has no section for them', async () => {
    await openFirstSupplement([blend]);

    expect(screen.queryByText('Timing tips')).not.toBeOnTheScreen();
  });

  it('is not presented as safe', async () => {
    await openFirstSupplement([blend]);

    expect(screen.getByText(/^No warning doesn’t mean safe/)).toBeOnTheScreen();
  });
});

describe('the stock', () => {
  const glycine = buildSupplement({ name: 'Glycine', stockUnits: '30' });

  it('has its own heading', async () => {
    await openFirstSupplement([glycine]);

    expect(getControl('heading', 'Stock')).toBeOnTheScreen();
  });

  it('has a history that names the supplement', async () => {
    await openFirstSupplement([glycine]);

    await pressButtons('Stock history');

    expect(getControl('heading', 'Glycine')).toBeOnTheScreen();
  });
});
