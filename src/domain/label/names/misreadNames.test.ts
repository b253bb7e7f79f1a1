import {
  formatNutrients,
  parseRows,
} from '../../../../test/labelPhotoBuilders';
import { parseLabelText } from '../labelParser';

describe('a misread name with a source', () => {
  it.each([
    ['Cappr (as cupric oxide)    2 mg', 'copper 2 mg'],
    ['Chrmum (as chromum picolinate)    60 mcg', 'chromium 60 mcg'],
    ['Vtarn 03 (as cholecalcfeol)    20 mcg', 'vitamin-d 20 mcg'],
    ['Solara Vitamin D (as cholecalciferol)    20 mcg', 'vitamin-d 20 mcg'],
    ['Zncjas zinc citrate)    10 mg', 'zinc 10 mg'],
  ])('is corrected in "%s"', (row, expected) => {
    expect(formatNutrients(parseRows(row))).toEqual([expected]);
  });

  it.each([
    'Betaine (as betaine nitrate)',
    'Chromax (as chromium picolinate)',
    'Sulfur (as sodium sulfate)',
    'Vitaline (as vitamin blend)',
  ])('is not suspected in %s', name => {
    expect(parseRows(`${name}    1 mg`).nutrients).toEqual([]);
  });
});

describe('a misread name without a source', () => {
  it.each([
    ['Mgnsum    210 mg    50%', 'magnesium 210 mg'],
    ['Varn 86 pyrdxe)    3.4 mg    200%', 'vitamin-b6 3.4 mg'],
    ['Vitamin H    60 mcg    50%', 'vitamin-k 60 mcg'],
    ['Vitamin H    60 mcg    20%', 'biotin 60 mcg'],
  ])('is identified by the percentage in "%s"', (row, expected) => {
    expect(formatNutrients(parseRows('Supplement Facts', row))).toEqual([
      expected,
    ]);
  });

  it.each([
    ['is missing', 'Mgnsum    210 mg'],
    ['contradicts the amount', 'Mgnsum    210 mg    90%'],
    ['is below 3%', 'Mgnsum    8 mg    2%'],
  ])('is not identified when the percentage %s', (_description, row) => {
    expect(parseRows(row).nutrients).toEqual([]);
  });

  it('is vitamin E when its letter is a pound sign', () => {
    expect(formatNutrients(parseRows('Vitamin £    20 mg'))).toEqual([
      'vitamin-e 20 mg',
    ]);
  });

  it('is not identified in pasted text', () => {
    expect(parseLabelText('Mgnsum 210 mg 50%').nutrients).toEqual([]);
  });
});
