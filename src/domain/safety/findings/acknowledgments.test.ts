import {
  buildSingleNutrientSupplement,
  DEFAULT_DATE,
} from '../../../../test/builders/supplementBuilders';
import {
  acknowledgeAll,
  buildCatalogSupplement,
  buildMedicine,
  buildWeeklyVitaminD,
  listTestFindings,
} from '../../../../test/safetyBuilders';
import { closeObsoleteAcknowledgments } from './acknowledgments';
import { isOpenFinding } from './findingQueries';

function listOpenStates(supplements, profile, today) {
  return listTestFindings(supplements, profile, today).map(isOpenFinding);
}

describe('an acknowledged limit', () => {
  const buildVitaminD = (iuAmount, options) =>
    buildWeeklyVitaminD(iuAmount, { id: 'd', ...options });
  const profile = acknowledgeAll([buildVitaminD('50000')]);

  it.each([
    ['the same plan', false, buildVitaminD('50000')],
    ['a lower amount', false, buildVitaminD('25000')],
    [
      'another weekday',
      false,
      buildVitaminD('50000', { schedule: { type: 'weekdays', weekdays: [4] } }),
    ],
    ['a higher average', true, buildVitaminD('50000', { schedule: {} })],
    [
      'a higher day',
      true,
      buildVitaminD('100000', {
        schedule: { type: 'interval', intervalDays: 30 },
      }),
    ],
    ['another product', true, buildWeeklyVitaminD('25000')],
  ])('with %s is open: %s', (_change, expected, supplement) => {
    expect(listOpenStates([supplement], profile)).toEqual([expected]);
  });

  it('is open in a new life stage', () => {
    const pregnantProfile = {
      ...profile,
      lifeStage: 'pregnant',
      lifeStageStartDate: DEFAULT_DATE,
    };

    expect(listOpenStates([buildVitaminD('50000')], pregnantProfile)).toEqual([
      true,
    ]);
  });

  it('covers the higher day of a plan that was acknowledged on the lower day, for two years', () => {
    const supplements = [
      buildSingleNutrientSupplement('zinc', '45'),
      buildSingleNutrientSupplement('zinc', '15', {
        startDate: '2027-01-10',
        schedule: { type: 'interval', intervalDays: 2 },
      }),
    ];
    const zincProfile = acknowledgeAll(supplements);

    expect(
      ['2027-01-11', '2027-01-12', '2029-01-12'].flatMap(date =>
        listOpenStates(supplements, zincProfile, date),
      ),
    ).toEqual([false, false, false]);
  });

  it.each([
    ['2027-03-01', false],
    ['2027-03-02', true],
  ])(
    'of a course that was then made endless is open on %s: %s',
    (date, expected) => {
      const course = buildVitaminD('50000', {
        schedule: { type: 'weekdays', weekdays: [1], endDate: '2027-03-05' },
      });

      expect(
        listOpenStates(
          [buildVitaminD('50000')],
          acknowledgeAll([course]),
          date,
        ),
      ).toEqual([expected]);
    },
  );

  it('does not cover the same plan again once it is closed', () => {
    const acknowledgments = closeObsoleteAcknowledgments(
      profile.acknowledgments,
      [],
      DEFAULT_DATE,
    );

    expect(
      listOpenStates([buildVitaminD('50000')], { acknowledgments }),
    ).toEqual([true]);
  });

  it('keeps its dates when it is closed', () => {
    expect(
      closeObsoleteAcknowledgments(profile.acknowledgments, [], '2027-02-01'),
    ).toMatchObject([
      { startDate: '2027-01-11', endDate: '2027-02-01', isClosed: true },
    ]);
  });
});

describe('an acknowledged interaction', () => {
  const buildGinkgo = options =>
    buildCatalogSupplement('ginkgo', { id: 'ginkgo', ...options });
  const profile = acknowledgeAll([buildGinkgo()], {
    medicines: [buildMedicine('warfarin')],
  });

  it.each([
    [{}, false],
    [{ times: ['20:00'] }, false],
    [{ name: 'Memory' }, false],
    [{ doseUnits: '3' }, true],
    [{ id: 'other' }, true],
  ])('after the change %j is open: %s', (changes, expected) => {
    expect(listOpenStates([buildGinkgo(changes)], profile)).toEqual([expected]);
  });

  it('does not cover another medicine', () => {
    expect(
      listOpenStates([buildGinkgo()], {
        ...profile,
        medicines: [buildMedicine('apixaban')],
      }),
    ).toEqual([true]);
  });

  it('about timing is open after the medicine’s time changes', () => {
    const iron = buildSingleNutrientSupplement('iron', '18');
    const ironProfile = acknowledgeAll([iron], {
      medicines: [buildMedicine('levothyroxine', ['05:00'])],
    });

    expect(
      listOpenStates([iron], {
        ...ironProfile,
        medicines: [buildMedicine('levothyroxine', ['08:00'])],
      }),
    ).toEqual([true]);
  });
});
