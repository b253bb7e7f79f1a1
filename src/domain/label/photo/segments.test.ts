import {
  createLines,
  formatFirstAnswers,
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';
import { parseRecognizedLines } from '../labelParser';

/** A line without words in the row `rowIndex` of `createLines`. */
function createLine(text, rowIndex, left, right) {
  const [top, bottom] = [rowIndex * 28, rowIndex * 28 + 20];
  return {
    text,
    corners: [left, top, right, top, right, bottom, left, bottom],
    words: [],
  };
}

describe('misread characters', () => {
  it.each([
    ['Copper    img    111%', 'copper 1 mg'],
    ['Zinc    Tmg    64%', 'zinc 7 mg'],
    ['Zinc    20.mg', 'zinc 20 mg'],
    ['Zinc    20 ing', 'zinc 20 mg'],
    ['Zinc    20 mġ', 'zinc 20 mg'],
    ['Vitamin D    800 |U', 'vitamin-d 800 IU'],
    ['Zinc @s zinc oxide)    20 mg', 'zinc 20 mg'],
    ['\\ron    9 mg', 'iron 9 mg'],
    ['Bi2    50 mcg', 'vitamin-b12 50 mcg'],
  ])('are corrected in "%s"', (row, expected) => {
    expect(formatNutrients(parseRows(row))).toEqual([expected]);
  });
});

describe('an illegible unit', () => {
  it.each(['800 tv    200%', '800 tv 200%', '800 10    200%'])(
    'is settled by the percentage in "%s"',
    cells => {
      expect(formatNutrients(parseRows(`Vitamin D    ${cells}`))).toEqual([
        'vitamin-d 800 IU',
      ]);
    },
  );

  it('is a question without a percentage', () => {
    expect(formatFirstAnswers(parseRows('Zinc    20 xq'))).toEqual([
      'zinc 20 mg',
    ]);
  });
});

describe('lines that recognition cut or joined', () => {
  it('join a number with a unit in its own column', () => {
    expect(formatNutrients(parseRows('Boron      3     mg'))).toEqual([
      'boron 3 mg',
    ]);
  });

  it('start the panel at a title with spaces between its letters', () => {
    const label = parseRows(
      'Zinc 50 mg',
      '',
      'S upp lem ent Facts',
      'Zinc      25 mg',
    );

    expect(formatNutrients(label)).toEqual(['zinc 25 mg']);
  });

  it('count a digit once when two pieces overlap on it', () => {
    const label = parseRecognizedLines([
      createLine('Vitamin C', 0, 0, 90),
      createLine('80', 0, 200, 220),
      createLine('0 mg', 0, 210, 250),
    ]);

    expect(formatNutrients(label)).toEqual(['vitamin-c 80 mg']);
  });

  it("do not give a row's amount to the ending of its name", () => {
    const label = parseRows(
      'Zinc (as zinc        Gluconate)     10 mg',
      'Copper                               1 mg',
      'Boron                                3 mg',
    );

    expect(formatNutrients(label)).toContain('zinc 10 mg');
  });

  it("do not give a row's amount to a rule that was read as a word", () => {
    const label = parseRows(
      'Zinc          Seee     10 mg',
      'Copper                  1 mg',
      'Boron                   3 mg',
    );

    expect(formatNutrients(label)).toContain('zinc 10 mg');
  });

  it('are split between side-by-side panels across a rule', () => {
    expect(
      formatNutrients(parseRows('Niacin    8 mg _ 50% Zinc    11 mg')),
    ).toEqual(['niacin 8 mg', 'zinc 11 mg']);
  });
});

describe('the width of an amount', () => {
  function parseWithBoronWidth(width) {
    return parseRecognizedLines([
      ...createLines(['Calcium', 'Magnesium', 'Potassium', 'Boron']),
      createLine('80 mg', 0, 200, 250),
      createLine('40 mg', 1, 200, 250),
      createLine('90 mg', 2, 200, 250),
      createLine('15 mg', 3, 250 - width, 250),
    ]);
  }

  it('makes it a question when a decimal point would fit', () => {
    expect(parseWithBoronWidth(55).questions).toMatchObject([
      { nutrientId: 'boron' },
    ]);
  });

  it('is not compared with smaller type far below it', () => {
    const label = parseRecognizedLines([
      ...createLines(['Boron']),
      createLine('15 mg', 0, 190, 250),
      ...[12, 13, 14].map(rowIndex => createLine('80 mg', rowIndex, 200, 250)),
    ]);

    expect(formatNutrients(label)).toEqual(['boron 15 mg']);
  });

  it('does not count as very small type in a column of larger cells', () => {
    expect(parseWithBoronWidth(25).questions).toEqual([]);
  });

  it("raises no question when it is close to its column's", () => {
    expect(parseWithBoronWidth(51).questions).toEqual([]);
  });
});
