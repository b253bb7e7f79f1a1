import { buildSupplement } from '../../../test/builders/supplementBuilders';
import { buildProfile } from '../../../test/builders/userDataBuilders';
import { listScheduledDoses } from '../doses/doses';
import { isOverLimit, listNutrientTotals } from '../nutrients/nutrientTotals';
import { listNutrientReferences } from '../nutrients/referenceValues';
import { CATALOG_ITEMS } from './catalog';

describe('one serving of a catalog item', () => {
  it.each([
    ['a woman of 30', {}],
    ['a pregnant woman of 30', { lifeStage: 'pregnant' }],
    ['a man of 75', { sex: 'male', birthDate: '1951-06-01' }],
  ])(
    'exceeds a limit of %s only where the product is normally sold above it',
    (_name, profile) => {
      const references = listNutrientReferences(
        buildProfile(profile),
        '2027-01-11',
      );

      const excesses = CATALOG_ITEMS.flatMap(
        ({ id, nutrients, servingSize }) => {
          const supplement = buildSupplement({
            nutrients,
            servingSize,
            doseUnits: servingSize,
          });
          return listNutrientTotals(
            listScheduledDoses([supplement], '2027-01-11'),
            references,
          )
            .filter(isOverLimit)
            .map(({ nutrient }) => `${id}: ${nutrient.id}`);
        },
      );

      expect(excesses.sort()).toEqual([
        'calcium-magnesium-and-zinc: magnesium',
        'ferrous-sulfate: iron',
        'flush-free-niacin: niacin',
        'niacin: niacin',
        'niacinamide: niacin',
      ]);
    },
  );
});
