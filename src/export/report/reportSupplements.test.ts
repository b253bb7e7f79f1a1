import {
  appendRevision,
  buildDoseSlot,
  buildNutrientAmount,
  buildSchedule,
  buildSingleNutrientSupplement,
  buildSupplement,
  changeStatusOn,
} from '../../../test/builders/supplementBuilders';
import {
  buildDailyDoseLogs,
  buildDoseLog,
} from '../../../test/builders/userDataBuilders';
import { buildReportSummary } from '../../../test/buildReportSummary';
import { buildLoadingCreatine } from '../../../test/planningBuilders';
import {
  buildTakenDay,
  renderReportText,
  renderTestReport,
} from '../../../test/renderTestReport';

describe('the supplement table of the report', () => {
  it('gives the label amounts, the schedule and the adherence', () => {
    const supplement = buildSingleNutrientSupplement('calcium', '500', {
      name: 'Bone formula',
      servingSize: '2',
      times: ['08:00', '20:00'],
      withFood: true,
      startDate: '2027-01-01',
    });

    expect(renderReportText(buildTakenDay(supplement))).toContain(
      'Bone formula Calcium 500 mg in 2 capsules Every day 1 capsule with food at each of 8:00 AM, 8:00 PM 1 of 1 (100%)',
    );
  });

  it('keeps an amount on the line of its unit', () => {
    const supplements = [buildSingleNutrientSupplement('calcium', '500')];

    expect(renderTestReport({ supplements })).toContain('Calcium 500\u00A0mg');
  });

  it('lists every row of a long label', () => {
    const otherIngredients = ['Sage', 'Thyme', 'Basil', 'Mint'].map(name => ({
      name,
      amount: null,
      unit: '',
    }));

    expect(
      renderReportText({
        supplements: [buildSupplement({ otherIngredients })],
      }),
    ).toMatch(/4 ingredients, listed below .* Sage; Thyme; Basil; Mint/);
  });

  it('lists a paused supplement apart from those in use', () => {
    const paused = changeStatusOn(
      buildSupplement({ name: 'Ginger', startDate: '2027-01-01' }),
      '2027-01-08',
      'paused',
    );

    const text = renderReportText({
      supplements: [paused, buildSupplement({ name: 'Zinc' })],
      startDate: '2027-01-05',
    });

    expect(text).toMatch(
      /in use \(1\) .* Zinc .* Paused or ended in this period \(1\) .* Ginger Jan 5 to Jan 7 Paused from Jan 8/,
    );
  });

  it('shows markup in a name, an ingredient or a unit as typed', () => {
    const name = '<b>D3</b> & K2';
    const supplement = buildSingleNutrientSupplement('zinc', '50', {
      name,
      otherIngredients: [{ name, amount: '1', unit: name }],
    });

    const html = renderTestReport(buildTakenDay(supplement));

    expect(html).toContain('&lt;b&gt;D3&lt;/b&gt; &amp; K2');
    expect(html).not.toContain('<b>D3');
  });
});

describe('the periods of a supplement', () => {
  it('are separate lines after a change of the label', () => {
    const buildRows = amount => [
      buildNutrientAmount('vitamin-d', amount, 'IU'),
    ];
    const original = buildSupplement({
      name: 'D3',
      nutrients: buildRows('2000'),
      startDate: '2026-12-13',
    });
    const supplement = appendRevision(original, '2027-01-11', {
      nutrients: buildRows('10000'),
    });
    const doseLogs = buildDailyDoseLogs(original, '2026-12-13', '2027-01-10');

    expect(
      renderReportText({
        supplements: [supplement],
        doseLogs,
        startDate: '2026-12-13',
      }),
    ).toMatch(
      /D3 Dec 13, 2026 to Jan 10 Vitamin D 2,000 IU .* 29 of 29 .* D3 Jan 11 Vitamin D 10,000 IU .* 0 of 1/,
    );
  });

  it('are separate lines for the phases of a schedule', () => {
    expect(
      renderReportText({
        supplements: [buildLoadingCreatine({ startDate: '2027-01-04' })],
        startDate: '2027-01-04',
      }),
    ).toMatch(
      /Jan 4 to Jan 8 .* 1 scoop at each of 8:00 AM, 12:00 PM, .* Jan 9 to Jan 11 .* 1 scoop at 8:00 AM/,
    );
  });

  it('are one line after a change of the time', () => {
    const supplement = appendRevision(
      buildSupplement({ startDate: '2027-01-01' }),
      '2027-01-08',
      {
        schedule: buildSchedule({
          startDate: '2027-01-01',
          doseSlots: [buildDoseSlot({ time: '09:00' })],
        }),
      },
    );

    expect(
      buildReportSummary({ supplements: [supplement], startDate: '2027-01-01' })
        .supplements[0].periods,
    ).toHaveLength(1);
  });
});

describe('the logged quantities', () => {
  it('are shown for a herb that was logged above its plan', () => {
    const herb = buildSupplement();

    expect(
      renderReportText({
        supplements: [herb],
        doseLogs: [buildDoseLog(herb, '2027-01-11', { units: '4' })],
      }),
    ).toContain('1 of 1 (100%) 1 × 4 capsules');
  });

  it.each([
    [['2', '1', '2'], '3 doses on 1 day 1 × 1 capsule 2 × 2 capsules'],
    [['2', '10', '0.5', '3'], '4 doses on 1 day 0.5 to 10 capsules each'],
  ])('are shown for the as-needed doses %j', (amounts, expected) => {
    const supplement = buildSupplement({ schedule: null });
    const doseLogs = amounts.map(units =>
      buildDoseLog(supplement, '2027-01-11', { units }),
    );

    expect(renderReportText({ supplements: [supplement], doseLogs })).toContain(
      expected,
    );
  });
});
