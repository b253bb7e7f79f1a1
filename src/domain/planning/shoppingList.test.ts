import {
  buildSupplement,
  type SupplementOptions,
} from '../../../test/builders/supplementBuilders';
import { buildPlanSource } from '../../../test/planningBuilders';
import { listShoppingItems } from './shoppingList';

function listItems(dayCount: number, ...options: SupplementOptions[]) {
  return listShoppingItems(
    buildPlanSource(options.map(buildSupplement)),
    dayCount,
  );
}

it('lists stock that is one dose short, but not stock that covers the last day', () => {
  expect(
    listItems(30, { stockUnits: '29' }, { stockUnits: '30' }),
  ).toMatchObject([
    {
      shortage: { missingUnits: '1', depletionDate: '2027-02-09' },
      order: null,
    },
  ]);
});

it.each([
  ['60', 2, '39.98'],
  ['59.5', 3, '59.97'],
])(
  'covers 180 units from a stock of %s with %i packs of 60',
  (stockUnits, packCount, cost) => {
    const [item] = listItems(90, {
      doseUnits: '2',
      stockUnits,
      pack: { units: '60', price: '19.99' },
    });

    expect(item?.order).toMatchObject({ packCount, cost });
  },
);

it.each([
  [
    'a course with enough to finish',
    { stockUnits: '5', schedule: { endDate: '2027-01-15' } },
  ],
  ['a paused supplement', { stockUnits: '0', status: 'paused' }],
  ['uncounted stock', {}],
])('omits %s', (_name, options) => {
  expect(listItems(90, options)).toEqual([]);
});

it('lists low as-needed stock last, with one pack', () => {
  const items = listItems(
    14,
    {
      name: 'Melatonin',
      schedule: null,
      stockUnits: '3',
      pack: { units: '60', price: null },
    },
    { name: 'Valerian', schedule: null, stockUnits: '6' },
    { name: 'Zinc', stockUnits: '13' },
  );

  expect(items).toMatchObject([
    { supplement: { name: 'Zinc' } },
    { supplement: { name: 'Melatonin' }, order: { units: '60', cost: null } },
  ]);
});
