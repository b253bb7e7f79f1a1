import { NUTRIENTS } from '../../nutrients/nutrients';
import { identifyNutrient } from './nutrientNames';

describe('identifyNutrient', () => {
  it.each(NUTRIENTS)(
    'knows the name and aliases of $id',
    ({ id, name, aliases }) => {
      const nutrientIds = [name, ...aliases].map(
        text => identifyNutrient(text)?.nutrientId,
      );

      expect(new Set(nutrientIds)).toEqual(new Set([id]));
    },
  );

  it.each([
    ['B-12', 'vitamin-b12'],
    ['VIT. B 1', 'thiamin'],
    ['Thiamine / Vitamin B1', 'thiamin'],
    ['L-5-MTHF', 'folate'],
    ['Elemental iron', 'iron'],
    ['lodine', 'iodine'],
    ['Omega-3 DHA', 'dha'],
    ['Micronized creatine monohydrate', 'creatine'],
  ])('identifies "%s" as %s', (name, nutrientId) => {
    expect(identifyNutrient(name)?.nutrientId).toBe(nutrientId);
  });

  it.each([
    'Magnesium L-threonate',
    'Calcium HMB',
    'Calcium pantothenate',
    'Potassium sorbate',
    'Potassium chloride',
    'Ferrous sulfate',
    'Phosphatidyl choline',
    'Nicotinamide riboside',
    'Caffeine citrate',
    'Taurine, caffeine',
    'EPA + DHA',
    'Ashwagandha',
  ])('does not take "%s" for a nutrient', name => {
    expect(identifyNutrient(name)).toBeNull();
  });
});
