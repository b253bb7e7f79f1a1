import { z } from 'zod';
import { createResolver } from './formResolver';

const amountSchema = z.string().trim().min(1, 'blank').regex(/\d/, 'no digit');
const resolver = createResolver(
  z.object({ rows: z.array(z.object({ amount: amountSchema })) }),
);

function resolveAmounts(...amounts) {
  const values = { rows: amounts.map(amount => ({ amount })) };
  return resolver(values, undefined, { fields: {} });
}

it('returns the parsed values', () => {
  expect(resolveAmounts(' 5 ')).toEqual({
    values: { rows: [{ amount: '5' }] },
    errors: {},
  });
});

it('nests an error at the path of its field', () => {
  const { rows } = resolveAmounts('5', 'five').errors;

  expect(Array.from(rows, row => row?.amount.message)).toEqual([
    undefined,
    'no digit',
  ]);
});

it('reports the first issue of a field', () => {
  expect(resolveAmounts('').errors.rows[0].amount.message).toBe('blank');
});
