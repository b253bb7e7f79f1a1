import { DEFAULT_DATE } from '../../../../test/builders/supplementBuilders';
import { buildProfile } from '../../../../test/builders/userDataBuilders';
import { buildMedicine } from '../../../../test/safetyBuilders';
import { getNutrientTotal } from '../../nutrients/nutrientTotals';
import { listPersonalReferences } from './personalReferences';

function findReference(profile, nutrientId, date = DEFAULT_DATE) {
  return listPersonalReferences(buildProfile(profile), date).find(
    ({ nutrient }) => nutrient.id === nutrientId,
  );
}

describe('listPersonalReferences', () => {
  it.each([
    ['2026-11-30', '18'],
    ['2026-12-01', '27'],
  ])(
    'has on %s an iron target of %s mg for a pregnancy since 1 December',
    (date, expected) => {
      const profile = {
        lifeStage: 'pregnant',
        lifeStageStartDate: '2026-12-01',
      };

      expect(findReference(profile, 'iron', date).target.amount).toBe(expected);
    },
  );

  it.each([
    ['warfarin', 'steady'],
    ['apixaban', 'under'],
  ])('gives no vitamin K with %s the status %s', (name, expected) => {
    const reference = findReference(
      { medicines: [buildMedicine(name)] },
      'vitamin-k',
    );

    expect(getNutrientTotal([], reference).status).toBe(expected);
  });

  it('uses the US limit by default, with a lower EFSA limit as the alternative', () => {
    expect(findReference({}, 'vitamin-b6')).toMatchObject({
      limit: { authority: 'US', kind: 'UL', amount: '100' },
      alternativeLimit: { authority: 'EFSA', kind: 'UL', amount: '12' },
    });
  });

  it.each([
    ['vitamin-b6', 'EFSA', 'UL', '12'],
    ['iron', 'EFSA', 'safeLevel', '40'],
    ['vitamin-c', 'US', 'UL', '2000'],
    ['vitamin-d', 'US', 'UL', '100'],
    ['niacin', 'US', 'UL', '35'],
    ['sodium', 'US', 'guidance', '2300'],
  ])(
    'limits %s by %s (%s) at %s with European limits on',
    (nutrientId, authority, kind, amount) => {
      expect(
        findReference({ europeanLimitsOn: true }, nutrientId).limit,
      ).toEqual({ authority, kind, amount });
    },
  );

  it('uses the EFSA limit of a child’s age', () => {
    expect(
      findReference(
        { europeanLimitsOn: true, birthDate: '2019-06-01' },
        'vitamin-b6',
      ).limit.amount,
    ).toBe('6.1');
  });

  it('keeps the US copper limit in pregnancy, for which EFSA has none', () => {
    expect(
      findReference({ europeanLimitsOn: true, lifeStage: 'pregnant' }, 'copper')
        .limit.amount,
    ).toBe('10000');
  });

  it('keeps the NIH target with European limits on', () => {
    expect(
      findReference({ europeanLimitsOn: true }, 'vitamin-b6').target.amount,
    ).toBe('1.3');
  });
});
