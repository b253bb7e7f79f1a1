import {
  buildSupplement,
  DEFAULT_DATE,
} from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import {
  buildLoadingCreatine,
  buildPlanSource,
} from '../../../test/planningBuilders';
import { getMonthlyCost } from './monthlyCost';

it('prices the doses of every phase within 30 days', () => {
  const creatine = buildLoadingCreatine({
    pack: { units: '100', price: '30' },
  });

  expect(getMonthlyCost(buildPlanSource([creatine]), 2)).toMatchObject({
    total: '13.5',
    items: [{ units: '45' }],
  });
});

it('sums the rounded costs without a binary rounding error', () => {
  const supplements = [1, 2].map(() =>
    buildSupplement({ pack: { units: '60', price: '2.01' } }),
  );

  expect(getMonthlyCost(buildPlanSource(supplements), 2)).toMatchObject({
    total: '2.02',
    items: [{ cost: '1.01' }, { cost: '1.01' }],
  });
});

it('distinguishes a free pack from one without a price', () => {
  const supplements = [null, '0', '9'].map(price =>
    buildSupplement({ pack: { units: '90', price } }),
  );

  expect(
    getMonthlyCost(buildPlanSource(supplements), 2).items.map(
      ({ cost }) => cost,
    ),
  ).toEqual(['3', '0', null]);
});

it('is unchanged by a logged dose', () => {
  const zinc = buildSupplement({ pack: { units: '30', price: '6' } });

  expect(
    getMonthlyCost(
      buildPlanSource([zinc], [buildDoseLog(zinc, DEFAULT_DATE)]),
      2,
    ).total,
  ).toBe('6');
});
