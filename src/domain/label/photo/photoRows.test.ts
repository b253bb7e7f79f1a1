import fc from 'fast-check';
import {
  createLines,
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';
import { parseRecognizedLines, parseRecognizedPhotos } from '../labelParser';

function createRotation(degrees) {
  const angle = (degrees * Math.PI) / 180;
  return (x, y) => [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

const PANEL = [
  'Supplement Facts',
  'Serving Size 2 Tablets',
  '                          Amount Per Serving   %DV',
  'Vitamin C (as ascorbic acid)          45 mg    50%',
  'Niacin                                 4 mg    25%',
  'Pantothenic Acid (as                  10 mg   200%',
  ' calcium pantothenate)',
  'Iron (as ferrous fumarate and',
  ' ferrous gluconate)                    6 mg    33%',
  'Zinc                                  22 mg   200%',
  'Boron                                  3 mg      †',
];
const PANEL_NUTRIENTS = [
  'vitamin-c 45 mg',
  'niacin 4 mg',
  'pantothenic-acid 10 mg',
  'iron 6 mg',
  'zinc 22 mg',
  'boron 3 mg',
];

describe('the geometry of a photo', () => {
  it.each([
    ['flat', createRotation(0)],
    ['tilted', createRotation(12)],
    ['sideways', createRotation(-88)],
    ['upside-down', createRotation(177)],
    ['curved', (x, y) => [x, y + (x - 150) ** 2 / 4000]],
    ['foreshortened', (x, y) => [x, y * (1 - x / 4000)]],
  ])('reads a %s panel', (_description, transform) => {
    const label = parseRecognizedLines(createLines(PANEL, transform));

    expect(formatNutrients(label)).toEqual(PANEL_NUTRIENTS);
    expect(label).toMatchObject({ servingSize: '2', questions: [] });
  });

  it('ignores the order of the lines', () => {
    expect(
      formatNutrients(parseRecognizedLines(createLines(PANEL).reverse())),
    ).toEqual(PANEL_NUTRIENTS);
  });

  it('reads lines that have no words', () => {
    const lines = createLines(PANEL).map(line => ({ ...line, words: [] }));

    expect(formatNutrients(parseRecognizedLines(lines))).toEqual(
      PANEL_NUTRIENTS,
    );
  });

  it('keeps the amounts of side-by-side panels apart', () => {
    const label = parseRows(
      'Niacin     4 mg    Zinc       5 mg',
      'Iron               Boron      3 mg',
      'Biotin   30 mcg    Copper     1 mg',
    );

    expect(formatNutrients(label)).toEqual([
      'niacin 4 mg',
      'biotin 30 mcg',
      'zinc 5 mg',
      'boron 3 mg',
      'copper 1 mg',
    ]);
  });

  it('takes no amount from the front of the label', () => {
    const label = parseRows(
      '                     Supplement Facts',
      'Zinc 50 mg           Serving Size 1 Tablet',
      '                     Zinc      25 mg',
    );

    expect(formatNutrients(label)).toEqual(['zinc 25 mg']);
  });

  it('asks about a nutrient whose amount was not recognized', () => {
    expect(parseRows('Iron', 'Zinc      5 mg').questions).toMatchObject([
      { nutrientId: 'iron', reason: 'unclearLine' },
    ]);
  });

  it('does not accept the amount of a row whose name was not recognized', () => {
    expect(parseRows('Iron', `${' '.repeat(40)}5 mg`).nutrients).toEqual([]);
  });

  it('does not take one form for an illegible total', () => {
    expect(
      parseRows('Vitamin K', '  Vitamin K2      50 mcg').nutrients,
    ).toEqual([]);
  });

  it('asks which of two amount columns applies', () => {
    const [question] = parseRows(
      'Iron    7 mg  100%   18 mg  100%',
      'Zinc    3 mg  100%   11 mg  100%',
    ).questions;

    expect(question.answers.map(({ label }) => formatNutrients(label))).toEqual(
      [
        ['iron 7 mg', 'zinc 3 mg'],
        ['iron 18 mg', 'zinc 11 mg'],
      ],
    );
  });
});

describe('recognition errors', () => {
  it.each([
    ['Biotin     30 mog', 'biotin 30 mcg'],
    ['Zinc     15 m9', 'zinc 15 mg'],
    ['Vitamin D     400 1U', 'vitamin-d 400 IU'],
    ['Vitamin D     4001U', 'vitamin-d 400 IU'],
    ['Vtamin C     60 mg', 'vitamin-c 60 mg'],
    ['Magnesum     50 mg', 'magnesium 50 mg'],
    ['Vitamin Bs     1.7 mg    100%', 'vitamin-b6 1.7 mg'],
    ['Vitamin C     S00 mg    556%', 'vitamin-c 500 mg'],
    ['Vitamin C     500 mg    5569%', 'vitamin-c 500 mg'],
  ])('corrects "%s"', (row, expected) => {
    expect(
      formatNutrients(parseRows('Manganese     4.6 mg     200%', row)),
    ).toEqual(['manganese 4.6 mg', expected]);
  });

  it.each(['Oleic Acid', 'Malic Acid', 'Proline'])(
    'does not correct %s to a nutrient',
    name => {
      expect(parseRows(`${name}     10 mg`).otherIngredients).toEqual([
        { name, amount: '10', unit: 'mg' },
      ]);
    },
  );

  it('asks about a corrected number that nothing confirms', () => {
    expect(parseRows('Vitamin C     S00 mg').questions).toMatchObject([
      { nutrientId: 'vitamin-c' },
    ]);
  });

  it('accepts only confirmed amounts from very small text', () => {
    const lines = createLines(
      ['Iron     9 mg    50%', 'Boron   15 mg'],
      (x, y) => [x * 0.45, y * 0.45],
    );

    expect(parseRecognizedLines(lines)).toMatchObject({
      nutrients: [{ nutrientId: 'iron' }],
      questions: [{ nutrientId: 'boron' }],
    });
  });

  it.each([
    ['d-alpha', null],
    ['dl-alpha', 'synthetic'],
  ])('reads the form of %s vitamin E as %s', (prefix, eForm) => {
    expect(
      parseRows(`Vitamin E (as ${prefix} tocopherol)   15 mg   100%`).nutrients,
    ).toMatchObject([{ eForm }]);
  });
});

describe('two photos of one panel', () => {
  it('adds the rows of the second photo', () => {
    const label = parseRecognizedPhotos([
      createLines(PANEL.slice(0, 7)),
      createLines(PANEL.slice(4)),
    ]);

    expect(formatNutrients(label)).toEqual(PANEL_NUTRIENTS);
  });

  it('joins the names in one photo with the confirmed amounts in the other', () => {
    const label = parseRecognizedPhotos([
      createLines(PANEL.map(row => row.slice(0, 34))),
      createLines(PANEL.map(row => row.slice(20))),
    ]);

    expect(formatNutrients(label)).toEqual(PANEL_NUTRIENTS.slice(0, -1));
    expect(label.questions).toMatchObject([{ nutrientId: 'boron' }]);
  });
});

describe('unusable recognition output', () => {
  it('gives an empty label for no lines', () => {
    expect(parseRecognizedLines([])).toMatchObject({
      nutrients: [],
      questions: [],
    });
  });

  it('throws a RangeError for more text than a label holds', () => {
    expect(() => parseRows('a'.repeat(20_001))).toThrow(RangeError);
  });

  it('accepts only printed amounts, wherever the lines are', () => {
    const arbitraryLine = fc.record({
      text: fc.constantFrom(
        'Zinc',
        '5 mg',
        '45%',
        'Supplement Facts',
        '(as',
        '',
      ),
      corners: fc.array(fc.integer({ min: 0, max: 60 }), {
        maxLength: 8,
        size: 'max',
      }),
      words: fc.constant([]),
    });
    fc.assert(
      fc.property(fc.array(arbitraryLine), lines => {
        expect(['zinc 5 mg']).toEqual(
          expect.arrayContaining(formatNutrients(parseRecognizedLines(lines))),
        );
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
