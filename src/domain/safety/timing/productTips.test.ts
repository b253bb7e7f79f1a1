import {
  buildSingleNutrientSupplement,
  buildSupplement,
  DEFAULT_DATE,
} from '../../../../test/builders/supplementBuilders';
import { buildCatalogSupplement } from '../../../../test/safetyBuilders';
import { buildPlan } from '../plan/plan';
import { listSupplementTips } from './productTips';

describe('listSupplementTips', () => {
  const listRuleIds = tips => tips.map(({ rule }) => rule.id);

  it.each([
    ['500', ['calcium-vitamin-d']],
    ['600', ['calcium-vitamin-d', 'calcium-split']],
  ])('gives %s mg of calcium on its own %j', (amount, expected) => {
    const calcium = buildSingleNutrientSupplement('calcium', amount);

    expect(
      listRuleIds(
        listSupplementTips(calcium, buildPlan([calcium], DEFAULT_DATE)),
      ),
    ).toEqual(expected);
  });

  it('names another product of a separate rule, whatever its time', () => {
    const calcium = buildSingleNutrientSupplement('calcium', '500', {
      name: 'Bone formula',
      times: ['20:00'],
    });
    const iron = buildSingleNutrientSupplement('iron', '18', {
      schedule: null,
    });

    expect(
      listSupplementTips(iron, buildPlan([calcium, iron], DEFAULT_DATE))[0],
    ).toMatchObject({
      rule: { id: 'calcium-iron' },
      otherNames: ['Bone formula'],
    });
  });

  it('has at most one food hint', () => {
    const supplement = buildCatalogSupplement('vitamin-d3-k2');

    expect(
      listRuleIds(listSupplementTips(supplement, buildPlan([], DEFAULT_DATE))),
    ).toEqual(['vitamin-d-food']);
  });

  it('gives a custom psyllium product the tip of the catalog item', () => {
    const plan = buildPlan([], DEFAULT_DATE);
    const supplements = [
      buildSupplement({ name: 'Psyllium' }),
      buildCatalogSupplement('psyllium-husk'),
    ];

    expect(
      supplements.map(supplement =>
        listRuleIds(listSupplementTips(supplement, plan)),
      ),
    ).toEqual([['psyllium-fluid'], ['psyllium-fluid']]);
  });
});
