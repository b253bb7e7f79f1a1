import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import { fillField, openTab, pressButtons, selectOption } from '../userActions';

const listNames = () =>
  screen
    .getAllByText(/^(Item \d|Açaí|Course)$/)
    .map(({ props }) => props.children);

describe('a list of eight supplements', () => {
  beforeEach(async () => {
    const items = [1, 2, 3, 4, 5, 6].map(number =>
      buildSupplement({
        name: `Item ${number}`,
        stockUnits: String(90 - number),
      }),
    );
    const course = buildSupplement({
      name: 'Course',
      startDate: '2027-01-01',
      schedule: { endDate: '2027-01-05' },
    });
    await renderApp({
      supplements: [...items, buildSupplement({ name: 'Açaí' }), course],
    });
    await openTab('Supplements');
  });

  it('starts with the one that runs out first', () => {
    expect(listNames()[0]).toBe('Item 6');
  });

  it('can be sorted by name, without the ended course', async () => {
    await pressButtons('Sort by name');

    expect(listNames().slice(0, 2)).toEqual(['Açaí', 'Item 1']);
  });

  it('is searched without accents or case', async () => {
    await fillField('Search your supplements', 'ACAI ');

    expect(listNames()).toEqual(['Açaí']);
  });

  it('offers no sorting for a single match', async () => {
    await fillField('Search your supplements', 'acai');

    expect(screen.queryByText('Sort by name')).toBeNull();
  });

  it('lists the finished course under Ended', async () => {
    await selectOption('Ended');

    expect(listNames()).toEqual(['Course']);
  });
});

it('has no search or filter for two daily supplements', async () => {
  await renderApp({ supplements: [buildSupplement(), buildSupplement()] });

  await openTab('Supplements');

  expect(
    screen.queryAllByLabelText(/^(Search your supplements|Show)$/),
  ).toHaveLength(0);
});
