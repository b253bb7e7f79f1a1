import { omit } from 'es-toolkit/object/omit';
import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
  DEFAULT_DATE,
} from '../../../test/builders/supplementBuilders';
import { buildProfile } from '../../../test/builders/userDataBuilders';
import { INITIAL_SAFETY_FIELDS } from '../../types/profile.type';
import { convertProfile } from './version1Profile';

function convertAdvice(milligrams, otherSupplements = []) {
  const source = {
    ...omit(buildProfile(), Object.keys(INITIAL_SAFETY_FIELDS)),
    acceptedTotals: { zinc: '50' },
  };
  return convertProfile(
    source,
    [
      buildSingleNutrientSupplement('zinc', milligrams, { id: 'zinc' }),
      ...otherSupplements,
    ],
    DEFAULT_DATE,
  ).acknowledgments;
}

describe('version 1 advice for 50 mg of zinc', () => {
  it('becomes an acknowledgment of a plan of 45 mg', () => {
    expect(convertAdvice('45')).toMatchObject([
      {
        reason: 'clinician',
        excess: {
          nutrientId: 'zinc',
          supplementIds: ['zinc'],
          highestAmount: '45',
          averageAmount: '45',
        },
      },
    ]);
  });

  it.each([
    ['nutrient', buildNutrientAmount('}inc', '5', 'mg')],
    ['unit', buildNutrientAmount('zinc', '5', 'IU')],
  ])('is converted beside a label with a damaged %s', (_name, row) => {
    const damaged = buildSupplement({ nutrients: [row] });

    expect(convertAdvice('45', [damaged])).toHaveLength(1);
  });

  it.each(['51', '30'])('is dropped for a plan of %s mg', milligrams => {
    expect(convertAdvice(milligrams)).toEqual([]);
  });
});
