import {
  formatFirstAnswers,
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';
import { parseLabelText } from '../labelParser';

const RIBOFLAVIN = 'Riboflavin     2.6 mg    200%';
const VITAMIN_B6 = 'Vitamin B6     3.4 mg    200%';
const NEIGHBORS = ['riboflavin 2.6 mg', 'vitamin-b6 3.4 mg'];

describe('a row with an illegible name', () => {
  it.each([
    ['misread', 'Wxeom            8 mg     50%'],
    ['missing', '                 8 mg     50%'],
  ])(
    'is identified by its percentage and position when the name is %s',
    (_description, row) => {
      expect(formatNutrients(parseRows(RIBOFLAVIN, row, VITAMIN_B6))).toEqual([
        'riboflavin 2.6 mg',
        'niacin 8 mg',
        'vitamin-b6 3.4 mg',
      ]);
    },
  );

  it('is not identified as a nutrient that belongs elsewhere', () => {
    const label = parseRows(
      RIBOFLAVIN,
      'Wxeom          210 mg     50%',
      VITAMIN_B6,
    );

    expect(formatNutrients(label)).toEqual(NEIGHBORS);
  });

  it('is not suspected in a name of three whole words', () => {
    const label = parseRows(
      'Riboflavin            2.6 mg    200%',
      'Nettle root powder      8 mg     50%',
      'Vitamin B6            3.4 mg    200%',
    );

    expect(formatNutrients(label)).toEqual(NEIGHBORS);
  });

  it('is not identified when two nutrients fit', () => {
    const label = parseRows(
      'Molybdenum    45 mcg    100%',
      'Wxeom         230 mg     10%',
      'Potassium     470 mg     10%',
    );

    expect(formatNutrients(label)).toEqual([
      'molybdenum 45 mcg',
      'potassium 470 mg',
    ]);
  });

  it('is not chosen from two nutrients by one neighbor', () => {
    const label = parseRows(
      'Zinc        11 mg    100%',
      'Wxeom     450 mcg     50%',
    );

    expect(formatNutrients(label)).toEqual(['zinc 11 mg']);
  });

  it('is a question when its digits are doubtful too', () => {
    const label = parseRows(
      RIBOFLAVIN,
      'Wxeom            B mg     50%',
      VITAMIN_B6,
    );

    expect(formatFirstAnswers(label)).toEqual(['niacin 8 mg']);
  });

  it('is not identified in pasted text', () => {
    const label = parseLabelText(
      [RIBOFLAVIN, 'Wxeom 8 mg 50%', VITAMIN_B6].join('\n'),
    );

    expect(formatNutrients(label)).toEqual(NEIGHBORS);
  });
});
