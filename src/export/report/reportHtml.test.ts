import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import {
  buildTakenDay,
  renderReportText,
  renderTestReport,
} from '../../../test/renderTestReport';
import { acknowledgeAll } from '../../../test/safetyBuilders';

describe('the summary of the report', () => {
  it('gives the sex, age band and life stage', () => {
    expect(
      renderReportText({
        profile: { birthDate: '1992-03-04', lifeStage: 'pregnant' },
      }),
    ).toContain('Female · Age 31–50 · Pregnant');
  });

  it('gives the completion and the streak', () => {
    const supplement = buildSupplement({ startDate: '2027-01-08' });
    const doseLogs = buildDailyDoseLogs(supplement, '2027-01-09', '2027-01-11');

    expect(
      renderReportText({
        supplements: [supplement],
        doseLogs,
        startDate: '2027-01-01',
      }),
    ).toContain('75% Completion: 3 of 4 scheduled doses 3 days Streak');
  });

  it('gives no streak when every supplement is taken as needed', () => {
    expect(
      renderReportText(buildTakenDay(buildSupplement({ schedule: null }))),
    ).not.toContain('Longest streak');
  });

  it('starts with an excess and the products behind it', () => {
    const text = renderReportText(
      buildTakenDay(
        buildSingleNutrientSupplement('zinc', '30', { name: 'Lozenge' }),
        buildSingleNutrientSupplement('zinc', '15', { name: 'Multivitamin' }),
        buildSingleNutrientSupplement('iron', '18'),
      ),
    );

    expect(text).toContain(
      'Over a limit Zinc Upper limit 40 mg Up to 45 mg a day, over on 1 of 1 day. 45 mg planned for today. From: Lozenge; Multivitamin 100% Completion',
    );
  });

  it('still reports an excess that a clinician advised', () => {
    const iron = buildSingleNutrientSupplement('iron', '65');

    expect(
      renderReportText({
        ...buildTakenDay(iron),
        profile: acknowledgeAll([iron]),
      }),
    ).toMatch(
      /Over a limit Iron .* Clinician advised · since Jan 11, 2027, up to 65 mg/,
    );
  });

  it('omits advice that was given after the period', () => {
    const iron = buildSingleNutrientSupplement('iron', '65', {
      startDate: '2027-01-01',
    });

    expect(
      renderReportText({
        supplements: [iron],
        doseLogs: [buildDoseLog(iron, '2027-01-01')],
        profile: acknowledgeAll([iron]),
        startDate: '2027-01-01',
        endDate: '2027-01-01',
      }),
    ).toMatch(/over on 1 of 1 day\. From: /);
  });

  it('compares each day with the limit of that day’s life stage', () => {
    const phosphorus = buildSingleNutrientSupplement('phosphorus', '3800', {
      startDate: '2027-01-09',
    });

    expect(
      renderReportText({
        supplements: [phosphorus],
        doseLogs: buildDailyDoseLogs(phosphorus, '2027-01-09', '2027-01-11'),
        startDate: '2027-01-09',
        profile: { lifeStage: 'pregnant', lifeStageStartDate: '2027-01-10' },
      }),
    ).toContain('over on 2 of 3 days');
  });

  it('states "no records" for an empty range and still lists the supplements', () => {
    expect(
      renderReportText({
        supplements: [buildSupplement({ name: 'Fish oil' })],
      }),
    ).toMatch(/no records .* Fish oil/);
  });
});

const BIRTH_ON_JANUARY_5 = {
  earlierLifeStages: [{ lifeStage: 'pregnant', startDate: null }],
  lifeStage: 'lactating',
  lifeStageStartDate: '2027-01-05',
};

it('names each life stage of the period', () => {
  expect(
    renderReportText({ startDate: '2027-01-01', profile: BIRTH_ON_JANUARY_5 }),
  ).toContain('Pregnant, then breastfeeding from Jan 5');
});

it('gives the streak of the app, which can start before the range', () => {
  const supplement = buildSupplement({ startDate: '2026-12-23' });
  const doseLogs = buildDailyDoseLogs(supplement, '2026-12-23', '2027-01-11');

  expect(
    renderReportText({
      supplements: [supplement],
      doseLogs,
      startDate: '2027-01-05',
    }),
  ).toContain('20 days Streak');
});

describe('a damaged December', () => {
  const zinc = buildSingleNutrientSupplement('zinc', '10', {
    startDate: '2026-12-01',
  });
  const options = {
    supplements: [zinc],
    doseLogs: buildDailyDoseLogs(zinc, '2027-01-01', '2027-01-11'),
    startDate: '2026-12-01',
    missingRecords: [{ kind: 'month', month: '2026-12' }],
  };

  it('is named', () => {
    expect(renderReportText(options)).toContain(
      'lacks the doses of December 2026',
    );
  });

  it('lowers neither the completion nor the average', () => {
    expect(renderReportText(options)).toMatch(
      /11 of 11 scheduled .* Zinc 10 mg 10 mg/,
    );
  });
});

it('ends with the questions for the visit, as text', () => {
  expect(
    renderTestReport({ profile: { visitQuestions: 'Is <50 mg safe?' } }),
  ).toContain('Is &lt;50 mg safe?');
});

describe('the nutrient table of the report', () => {
  it('gives the average, the highest day, the target, the UL and the days over it', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '50', {
      startDate: '2027-01-09',
    });

    expect(
      renderReportText({
        supplements: [zinc],
        doseLogs: [buildDoseLog(zinc, '2027-01-10')],
        startDate: '2027-01-09',
      }),
    ).toContain('Zinc Over 25 mg 50 mg 8 mg RDA 1 40 mg UL 1');
  });

  it('labels the caffeine limit as EFSA’s, not as a UL', () => {
    expect(
      renderReportText(
        buildTakenDay(buildSingleNutrientSupplement('caffeine', '200')),
      ),
    ).toContain('400 mg EFSA 0');
  });

  it('notes the amount toward the limit where it differs from the total', () => {
    const nutrients = [buildNutrientAmount('folate', '1360', 'mcgDFE')];

    expect(
      renderReportText(buildTakenDay(buildSupplement({ nutrients }))),
    ).toContain('Highest day toward the limit: folate 800 mcg.');
  });

  it('averages over finished days only', () => {
    const vitaminD = buildSingleNutrientSupplement('vitamin-d', '0.05', {
      startDate: '2027-01-02',
    });
    const doseLogs = buildDailyDoseLogs(vitaminD, '2027-01-02', '2027-01-10');

    expect(
      renderReportText({
        supplements: [vitaminD],
        doseLogs,
        startDate: '2027-01-02',
      }),
    ).toMatch(/Average of 9 finished days .* Vitamin D 50 mcg 50 mcg/);
  });

  it('compares each day with the target of its life stage', () => {
    const iron = buildSingleNutrientSupplement('iron', '18', {
      startDate: '2027-01-01',
    });
    const doseLogs = buildDailyDoseLogs(iron, '2027-01-01', '2027-01-10');

    // 18 mg meets only the target of January 5 to 10.
    expect(
      renderReportText({
        supplements: [iron],
        doseLogs,
        startDate: '2027-01-01',
        profile: BIRTH_ON_JANUARY_5,
      }),
    ).toContain('Iron 18 mg 18 mg 27 mg RDA 9 mg RDA 6 ');
  });
});
