import fc from 'fast-check';
import dailyValues from '../../data/dailyValues.json';
import labelAmountRanges from '../../data/labelAmountRanges.json';
import {
  nutrientAmountSchema,
  otherIngredientSchema,
} from '../../types/supplement.type';
import { normalizeDecimal } from '../common/decimal';
import { NUTRIENTS } from '../nutrients/nutrients';
import { parseLabelText } from './labelParser';

const RUN_PARAMETERS = { seed: 4817, numRuns: 500 };

const LABEL_TOKENS = [
  ...[
    'Vitamin A',
    'Vitamin E',
    'Folate',
    'Folic acid',
    'K2',
    'Zinc',
    'EPA',
    'Caffeine',
    'beta-carotene',
    'blend',
  ],
  ...[
    'Serving size',
    'Servings per container',
    'Supplement Facts',
    'scoop',
    'per',
    'per 100 g',
    'Zinc oxide',
    'Selenum',
    'as',
    'providing',
    'and',
  ],
  ...[
    '0',
    '1',
    '1/2',
    '.5',
    '1.000',
    '0 mg',
    '5 mg',
    '0.0000000000001 g',
    '400 IU',
    '999,999 mcg',
    '680 mcg DFE',
    '150%',
    '30%',
  ],
  ...['mg', 'IU', 'CFU', '(', ')', '[', ',', '-', '<', '†', '\n', '\n  ', '\t'],
];

const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
  fc
    .tuple(
      fc.array(fc.constantFrom(...LABEL_TOKENS), {
        maxLength: 80,
        size: 'max',
      }),
      fc.constantFrom(' ', '', '\n'),
    )
    .map(([tokens, separator]) => tokens.join(separator)),
);

function assertForAnyText(assertLabel) {
  fc.assert(
    fc.property(arbitraryText, text => assertLabel(parseLabelText(text))),
    RUN_PARAMETERS,
  );
}

describe('parseLabelText on any text', () => {
  it('returns rows that pass the row schemas', () => {
    assertForAnyText(({ nutrients, otherIngredients }) => {
      expect(nutrientAmountSchema.array().parse(nutrients)).toEqual(nutrients);
      expect(otherIngredientSchema.array().parse(otherIngredients)).toEqual(
        otherIngredients,
      );
    });
  });

  it('returns normalized amounts above 0', () => {
    assertForAnyText(label => {
      const rowAmounts = [...label.nutrients, ...label.otherIngredients].map(
        ({ amount }) => amount,
      );
      const amounts = [
        label.servingSize,
        label.servingsPerContainer,
        ...rowAmounts,
      ].filter(amount => amount !== null);

      expect(amounts).toEqual(amounts.map(normalizeDecimal));
      expect(amounts).not.toContain('0');
    });
  });

  it('returns at most one row for each nutrient', () => {
    assertForAnyText(({ nutrients }) => {
      expect(new Set(nutrients.map(row => row.nutrientId)).size).toBe(
        nutrients.length,
      );
    });
  });

  it('never accepts a nutrient that it also asks about', () => {
    assertForAnyText(({ nutrients, questions }) => {
      const ids = [
        ...nutrients.map(row => row.nutrientId),
        ...questions.map(({ id }) => id),
      ];

      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it('offers only answers that pass the row schema', () => {
    assertForAnyText(({ questions }) => {
      const nutrients = questions.flatMap(({ answers }) =>
        answers.flatMap(answer => answer.nutrient ?? []),
      );

      expect(nutrientAmountSchema.array().parse(nutrients)).toEqual(nutrients);
    });
  });

  it('returns IU only for vitamins A, D and E', () => {
    assertForAnyText(({ nutrients }) => {
      const nutrientIds = nutrients
        .filter(row => row.unit === 'IU')
        .map(row => row.nutrientId);

      expect(['vitamin-a', 'vitamin-d', 'vitamin-e']).toEqual(
        expect.arrayContaining(nutrientIds),
      );
    });
  });
});

/** A plausible amount, with its percentage of the current adult daily value. */
function createRow({ nutrient, note, rangePercent, footnoteMark, hasPercent }) {
  const range = labelAmountRanges[nutrient.id];
  const amount = (range.max * rangePercent) / 100;
  const reference = hasPercent && dailyValues[0].values[nutrient.id];
  const isConfirmed = reference?.unit === range.unit;
  const dailyValue = isConfirmed
    ? `${Math.ceil((100 * amount) / reference.amount).toLocaleString('en-US')}%`
    : footnoteMark;
  return { nutrient, note, amount, unit: range.unit, dailyValue, isConfirmed };
}

const arbitraryRows = fc.uniqueArray(
  fc
    .record({
      nutrient: fc.constantFrom(...NUTRIENTS),
      note: fc.constantFrom(
        '',
        ' (as calcium salt)',
        ' (from 250 mg extract [leaf], 10% active)',
        '†',
      ),
      rangePercent: fc.integer({ min: 1, max: 100 }),
      footnoteMark: fc.constantFrom('', '†', '**'),
      hasPercent: fc.boolean(),
    })
    .map(createRow),
  { minLength: 1, maxLength: 30, selector: row => row.nutrient.id },
);

function formatPanel(rows) {
  return [
    'Supplement Facts',
    'Serving Size\t2 Tablets',
    'Servings Per Container\t60',
    'Amount Per Serving\t% Daily Value',
    ...rows.map(
      ({ nutrient, note, amount, unit, dailyValue }) =>
        `${nutrient.name}${note}\t${amount.toLocaleString('en-US')} ${unit.replace('DFE', ' DFE')}\t${dailyValue}`,
    ),
    '† Daily Value not established.',
  ].join('\n');
}

function joinLines(panel) {
  return panel.replace(/\s+/g, ' ');
}

describe('parseLabelText on a generated panel', () => {
  it.each([
    ['tabs', panel => panel],
    ['spaces', panel => panel.replaceAll('\t', ' ')],
    ['one cell on each line', panel => panel.replaceAll('\t', '\n')],
    [
      'empty lines between cells',
      panel => panel.replace(/[\t\n]/g, '\r\n\r\n'),
    ],
    ['wrapped rows', panel => panel.replace(/(.{24,}?) /g, '$1\n')],
    ['one line', joinLines],
    [
      'a wrapped paragraph',
      panel => joinLines(panel).replace(/(.{50,}?) /g, '$1\n'),
    ],
    ['one line in upper case', panel => joinLines(panel).toUpperCase()],
    ['lower case', panel => panel.toLowerCase()],
  ])('returns every row of a layout with %s', (_description, applyLayout) => {
    fc.assert(
      fc.property(arbitraryRows, rows => {
        expect(parseLabelText(applyLayout(formatPanel(rows)))).toEqual({
          servingSize: '2',
          servingUnitLabel: 'tablet',
          servingsPerContainer: '60',
          nutrients: rows.map(({ nutrient, amount, unit }) => ({
            nutrientId: nutrient.id,
            amount: String(amount),
            unit,
            eForm: null,
          })),
          confirmedNutrientIds: rows
            .filter(row => row.isConfirmed)
            .map(row => row.nutrient.id),
          questions: [],
          otherIngredients: [],
          unparsedLines: [],
        });
      }),
      RUN_PARAMETERS,
    );
  });
});
