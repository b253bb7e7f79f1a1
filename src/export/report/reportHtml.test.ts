import { US_LOCALE } from '../../../dev/fakes/locales';
import {
  appendRevision,
  buildDailyDoseLogs,
  buildDoseLog,
  buildNutrientAmount,
  buildProfile,
  buildSingleNutrientSupplement,
  buildSupplement,
  changeStatusOn,
} from '../../../test/builders';
import { buildReportSummary } from '../../../test/buildReportSummary';
import { buildLoadingCreatine } from '../../../test/planningBuilders';
import { acknowledgeAll } from '../../../test/safetyBuilders';
import { renderReportHtml } from './reportHtml';

function renderHtml(options) {
  return renderReportHtml(buildReportSummary(options), {
    profile: buildProfile(options.profile),
    today: '2027-01-11',
    locale: US_LOCALE,
  });
}

/** The text of the body, with one space between cells and lines. */
function renderText(options) {
  const [, body] = renderHtml(options).split('<body>');
  return body.replace(/<\/?b>/g, '').replace(/(<[^>]+>|\s)+/g, ' ');
}

/** Each of `supplements` is taken once, on 11 January. */
function buildTakenDay(...supplements) {
  return {
    supplements,
    doseLogs: supplements.map(supplement =>
      buildDoseLog(supplement, '2027-01-11'),
    ),
  };
}

describe('the summary of the report', () => {
  it('gives the sex, age band and life stage', () => {
    expect(
      renderText({
        profile: { birthDate: '1992-03-04', lifeStage: 'pregnant' },
      }),
    ).toContain('Female · Age 31–50 · Pregnant');
  });

  it('gives the completion and the streak', () => {
    const supplement = buildSupplement({ startDate: '2027-01-08' });
    const doseLogs = buildDailyDoseLogs(supplement, '2027-01-09', '2027-01-11');

    expect(
      renderText({
        supplements: [supplement],
        doseLogs,
        startDate: '2027-01-01',
      }),
    ).toContain('75% Completion: 3 of 4 scheduled doses 3 days Streak');
  });

  it('gives no streak when every supplement is taken as needed', () => {
    expect(
      renderText(buildTakenDay(buildSupplement({ schedule: null }))),
    ).not.toContain('Longest streak');
  });

  it('starts with an excess and the products behind it', () => {
    const text = renderText(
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
      renderText({ ...buildTakenDay(iron), profile: acknowledgeAll([iron]) }),
    ).toMatch(
      /Over a limit Iron .* Clinician advised · since Jan 11, 2027, up to 65 mg/,
    );
  });

  it('compares each day with the limit of that day’s life stage', () => {
    const phosphorus = buildSingleNutrientSupplement('phosphorus', '3800', {
      startDate: '2027-01-09',
    });

    expect(
      renderText({
        supplements: [phosphorus],
        doseLogs: buildDailyDoseLogs(phosphorus, '2027-01-09', '2027-01-11'),
        startDate: '2027-01-09',
        profile: { lifeStage: 'pregnant', lifeStageStartDate: '2027-01-10' },
      }),
    ).toContain('over on 2 of 3 days');
  });

  it('states "no records" for an empty range and still lists the supplements', () => {
    expect(
      renderText({ supplements: [buildSupplement({ name: 'Fish oil' })] }),
    ).toMatch(/no records .* Fish oil/);
  });
});

describe('the supplement table of the report', () => {
  it('gives the label amounts, the schedule and the adherence', () => {
    const supplement = buildSingleNutrientSupplement('calcium', '500', {
      name: 'Bone formula',
      servingSize: '2',
      times: ['08:00', '20:00'],
      withFood: true,
      startDate: '2027-01-01',
    });

    expect(renderText(buildTakenDay(supplement))).toContain(
      'Bone formula Calcium 500 mg in 2 capsules Every day 1 capsule with food at each of 8:00 AM, 8:00 PM 100% 1 of 1',
    );
  });

  it('lists every row of a long label', () => {
    const otherIngredients = ['Sage', 'Thyme', 'Basil', 'Mint'].map(name => ({
      name,
      amount: null,
      unit: '',
    }));

    expect(
      renderText({ supplements: [buildSupplement({ otherIngredients })] }),
    ).toMatch(/4 ingredients, listed below .* Sage; Thyme; Basil; Mint/);
  });

  it('lists a paused supplement apart from those in use', () => {
    const paused = changeStatusOn(
      buildSupplement({ name: 'Ginger', startDate: '2027-01-01' }),
      '2027-01-08',
      'paused',
    );

    const text = renderText({
      supplements: [paused, buildSupplement({ name: 'Zinc' })],
      startDate: '2027-01-05',
    });

    expect(text).toMatch(
      /in use \(1\) .* Zinc .* Paused or ended in this period \(1\) .* Ginger Paused Jan 8/,
    );
  });

  it.each([
    [{ schedule: null }, 'Schedule changed Jan 8 '],
    [{ servingSize: '2' }, 'Amounts changed Jan 8 '],
    [{ servingUnitLabel: 'mL' }, 'Amounts changed Jan 8 '],
    [{}, ''],
  ])('describes the revision %j as "%s"', (changes, expected) => {
    const supplement = appendRevision(
      buildSupplement({ name: 'Ginger', startDate: '2027-01-01' }),
      '2027-01-08',
      changes,
    );

    expect(
      renderText({ supplements: [supplement], startDate: '2027-01-05' }),
    ).toContain(`Ginger ${expected}No amounts entered`);
  });

  it('shows markup in a name, an ingredient or a unit as typed', () => {
    const name = '<b>D3</b> & K2';
    const supplement = buildSingleNutrientSupplement('zinc', '50', {
      name,
      otherIngredients: [{ name, amount: '1', unit: name }],
    });

    const html = renderHtml(buildTakenDay(supplement));

    expect(html).toContain('&lt;b&gt;D3&lt;/b&gt; &amp; K2');
    expect(html).not.toContain('<b>D3');
  });
});

describe('the nutrient table of the report', () => {
  it('gives the average, the highest day, the target, the UL and the days over it', () => {
    const zinc = buildSingleNutrientSupplement('zinc', '50', {
      startDate: '2027-01-10',
    });

    expect(
      renderText({ ...buildTakenDay(zinc), startDate: '2027-01-10' }),
    ).toContain('Zinc Over 25 mg 50 mg 8 mg RDA 40 mg UL 1');
  });

  it('labels the caffeine limit as EFSA’s, not as a UL', () => {
    expect(
      renderText(
        buildTakenDay(buildSingleNutrientSupplement('caffeine', '200')),
      ),
    ).toContain('Caffeine 200 mg 200 mg — 400 mg EFSA 0');
  });

  it('notes the amount toward the limit where it differs from the total', () => {
    const nutrients = [buildNutrientAmount('folate', '1360', 'mcgDFE')];

    expect(renderText(buildTakenDay(buildSupplement({ nutrients })))).toContain(
      'Highest day toward the limit: folate 800 mcg.',
    );
  });
});

it('lists each phase of a schedule with its dates and doses', () => {
  expect(renderText(buildTakenDay(buildLoadingCreatine()))).toContain(
    'Every day, Jan 11 to Jan 15 1 scoop at each of 8:00 AM, 12:00 PM, 4:00 PM, 8:00 PM Every day, from Jan 16 1 scoop at 8:00 AM',
  );
});
