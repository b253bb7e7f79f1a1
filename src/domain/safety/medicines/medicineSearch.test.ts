import { buildMedicine } from '../../../../test/safetyBuilders';
import { CATALOG_ITEMS } from '../../catalog/catalog';
import {
  isUnlistedMedicineName,
  listMedicineTerms,
  searchMedicines,
  searchMedicinesFuzzy,
} from './medicineSearch';

const terms = listMedicineTerms();

describe('searchMedicines', () => {
  it.each([
    ['levot', 'levothyroxine', null],
    ['SYNTHROID', 'levothyroxine', 'Synthroid'],
    ['Coumadin 5 mg', 'warfarin', 'Coumadin'],
    ['losartan potassium', 'losartan', null],
    ['doxycycline hyclate', 'doxycycline', null],
    ['metformin', 'metformin', null],
    ['paracetamol', 'acetaminophen', 'paracetamol'],
  ])('ranks first for "%s": %s (%s)', (query, name, alias) => {
    expect(searchMedicines(terms, query)[0]).toEqual({ name, alias });
  });

  it('returns every medicine that a brand can name', () => {
    expect(searchMedicines(terms, 'Voltaren').map(({ name }) => name)).toEqual([
      'diclofenac',
      'diclofenac gel',
    ]);
  });

  it.each(['', ' ', '500 mg', '(('])('matches nothing for "%s"', query => {
    expect(searchMedicines(terms, query)).toEqual([]);
  });
});

describe('searchMedicinesFuzzy', () => {
  it.each([
    ['warferin', 'warfarin'],
    ['levothyroxin 50', 'levothyroxine'],
    ['lisinipril', 'lisinopril'],
  ])('corrects "%s" to %s', (query, expected) => {
    expect(searchMedicinesFuzzy(terms, query)[0].name).toBe(expected);
  });
});

describe('isUnlistedMedicineName', () => {
  it.each([
    'Metformin 500 mg',
    'Levothyroxine sodium',
    'Baby aspirin',
    'eliquis',
  ])('is true for "%s"', name => {
    expect(isUnlistedMedicineName(name, [])).toBe(true);
  });

  it.each(['', 'Met', 'Lithium orotate', 'Ferrous sulfate'])(
    'is false for "%s"',
    name => {
      expect(isUnlistedMedicineName(name, [])).toBe(false);
    },
  );

  it('is false for a brand of a listed medicine', () => {
    expect(
      isUnlistedMedicineName('Coumadin', [buildMedicine('warfarin')]),
    ).toBe(false);
  });

  it('is false for every catalog item', () => {
    expect(
      CATALOG_ITEMS.filter(({ name }) => isUnlistedMedicineName(name, [])),
    ).toEqual([]);
  });
});
