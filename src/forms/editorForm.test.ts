import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/locales';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../../test/builders/supplementBuilders';
import { CATALOG_ITEMS } from '../domain/catalog/catalog';
import { createEditorSchema } from './editorForm';
import {
  getCatalogValues,
  getCustomValues,
  getSupplementValues,
} from './editorValues';
import { createNutrientValues } from './nutrientForm';

const context = {
  today: '2027-01-11',
  locale: US_LOCALE,
  defaultTint: 'green',
} as const;

function parseValues({ content = {}, schedule = {}, ...overrides }) {
  const values = getCustomValues({ name: 'Zinc' }, context);
  return createEditorSchema(US_LOCALE, null).safeParse({
    ...values,
    ...overrides,
    content: {
      ...values.content,
      ...content,
      schedule: { ...values.content.schedule, ...schedule },
    },
  });
}

const buildRow = (nutrientId, overrides) => ({
  content: {
    nutrients: [
      { ...createNutrientValues(nutrientId), amount: '1', ...overrides },
    ],
  },
});

const buildSlot = (time, units = '1') => ({
  slotId: time,
  time,
  units,
  withFood: false,
});

describe('createEditorSchema', () => {
  it.each([
    ['a name of 80 characters', { name: 'x'.repeat(80) }],
    ['a name of 80 emoji', { name: '💊'.repeat(80) }],
    [
      'a confirmed amount of 1,000,000',
      buildRow('zinc', { amount: '1,000,000', isAmountAccepted: true }),
    ],
    ['vitamin E without a form', buildRow('vitamin-e', { amount: '15.8' })],
    ['a stock of 0', { stockUnits: '0' }],
    ['a stock of 100,000', { stockUnits: '100,000' }],
    [
      'an interval of 365 days',
      { schedule: { type: 'interval', intervalDays: '365' } },
    ],
    ['a schedule of one day', { schedule: { endDate: '2027-01-11' } }],
    [
      'a bad field of another schedule type',
      { schedule: { type: 'daily', intervalDays: 'x' } },
    ],
    [
      'a bad slot when taken as needed',
      { schedule: { type: 'asNeeded', doseSlots: [buildSlot('08:00', '')] } },
    ],
  ])('accepts %s', (_description, overrides) => {
    expect(parseValues(overrides).error).toBeUndefined();
  });

  it.each([
    ['a blank name', { name: '  ' }, 'name'],
    ['a name of 81 characters', { name: 'x'.repeat(81) }, 'name'],
    ['a negative stock', { stockUnits: '-1' }, 'stockUnits'],
    ['a stock of 100,001', { stockUnits: '100001' }, 'stockUnits'],
    ['a fractional threshold', { lowStockDays: '1.5' }, 'lowStockDays'],
    ['a serving size of 0', { content: { servingSize: '0' } }, 'servingSize'],
    ['an amount of 0', buildRow('zinc', { amount: '0' }), 'amount'],
    [
      'an amount of 1,000,001',
      buildRow('zinc', { amount: '1000001' }),
      'amount',
    ],
    [
      'an unconfirmed 0.5 mcg of copper',
      buildRow('copper', { amount: '0.5', unit: 'mcg' }),
      'amount',
    ],
    [
      '101% beta-carotene',
      buildRow('vitamin-a', { amount: '900', betaCarotenePercent: '101' }),
      'betaCarotenePercent',
    ],
    ['no weekday', { schedule: { type: 'weekdays' } }, 'weekdays'],
    [
      'an interval of 0 days',
      { schedule: { type: 'interval', intervalDays: '0' } },
      'intervalDays',
    ],
    [
      '366 days on',
      { schedule: { type: 'cycle', cycleOnCount: '366' } },
      'cycleOnCount',
    ],
    [
      '0 days off',
      { schedule: { type: 'cycle', cycleOffCount: '0' } },
      'cycleOffCount',
    ],
    [
      'an end before the start',
      { schedule: { endDate: '2027-01-10' } },
      'endDate',
    ],
    ['no slot', { schedule: { doseSlots: [] } }, 'doseSlots'],
    [
      'a repeated time',
      { schedule: { doseSlots: [buildSlot('08:00'), buildSlot('08:00')] } },
      'time',
    ],
  ])('rejects %s at its field', (_description, overrides, expectedField) => {
    const fields = parseValues(overrides).error?.issues.map(({ path }) =>
      path.at(-1),
    );

    expect(fields).toEqual([expectedField]);
  });

  it('reports field and cross-field errors together', () => {
    const { error } = parseValues({
      name: '',
      content: buildRow('copper', { amount: '0.5', unit: 'mcg' }).content,
      schedule: {
        type: 'weekdays',
        endDate: '2027-01-10',
        doseSlots: [buildSlot('08:00', 'x'), buildSlot('08:00')],
      },
    });

    expect(error?.issues.map(({ path }) => path.at(-1)).sort()).toEqual([
      'amount',
      'endDate',
      'name',
      'time',
      'units',
      'weekdays',
    ]);
  });

  it('reports a missing recount together with a field error', () => {
    const supplement = buildSupplement({ stockUnits: '20' });
    const savedValues = getSupplementValues(supplement, supplement, context);

    const { error } = createEditorSchema(US_LOCALE, savedValues).safeParse({
      ...savedValues,
      stockUnits: '',
      content: {
        ...savedValues.content,
        servingUnitLabel: 'g',
        servingSize: '',
      },
    });

    expect(error?.issues.map(({ path }) => path.at(-1))).toEqual([
      'servingSize',
      'stockUnits',
    ]);
  });

  it('names both readings of an ambiguous number', () => {
    const { error } = parseValues(buildRow('vitamin-d', { amount: '5.000' }));

    expect(error?.issues[0].message).toBe(
      'This can be read two ways. Type 5000 if you mean thousands, otherwise 5.',
    );
  });

  it('sorts the slots by time', () => {
    const { data } = parseValues({
      schedule: { doseSlots: [buildSlot('20:00'), buildSlot('08:00')] },
    });

    expect(data?.content.schedule?.doseSlots.map(({ time }) => time)).toEqual([
      '08:00',
      '20:00',
    ]);
  });
});

describe.each([US_LOCALE, GERMAN_LOCALE])(
  'prefilled values with the separator "$decimalSeparator"',
  locale => {
    const supplement = buildSupplement({
      stockUnits: '12.375',
      doseUnits: '1.125',
      schedule: { type: 'cycle', cycleOnDays: 5, cycleOffDays: 2 },
      nutrients: [
        buildNutrientAmount('vitamin-a', '1.005', 'mg', {
          betaCarotenePercent: '42.857142857142',
        }),
      ],
    });
    const values = getSupplementValues(supplement, supplement, {
      ...context,
      locale,
    });

    it('save a revision unchanged', () => {
      const { effectiveFrom, effectiveUntil, createdAt, ...expectedContent } =
        supplement.revisions[0];

      expect(
        createEditorSchema(locale, values).parse(values).content,
      ).toStrictEqual(expectedContent);
    });

    it('are no recount', () => {
      expect(
        createEditorSchema(locale, values).parse(values),
      ).not.toHaveProperty('stockUnits');
    });

    it('save every catalog item unchanged', () => {
      const schema = createEditorSchema(locale, null);

      const contents = CATALOG_ITEMS.map(
        item =>
          schema.parse(getCatalogValues(item, { ...context, locale })).content,
      );

      expect(contents).toMatchObject(
        CATALOG_ITEMS.map(({ servingSize, nutrients, otherIngredients }) => ({
          servingSize,
          nutrients,
          otherIngredients,
        })),
      );
    });
  },
);
