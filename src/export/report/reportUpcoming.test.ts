import {
  appendRevision,
  buildLaterPhase,
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import { buildPause } from '../../../test/planningBuilders';
import { renderReportText } from '../../../test/renderTestReport';

it.each([
  [
    { schedule: { startDate: '2027-01-12' } },
    'Jan 12 Zinc starts: 1 capsule at 8:00 AM every day · 30 mg in 1 capsule.',
  ],
  [{ schedule: { endDate: '2027-01-20' } }, 'Jan 21 Zinc stops.'],
  [
    {
      schedule: {
        laterPhases: [
          buildLaterPhase(5, { type: 'interval', intervalDays: 3 }),
        ],
      },
    },
    'Jan 16 Zinc changes: 1 capsule at 8:00 AM every 3 days',
  ],
  [
    { pauses: [buildPause('2027-01-15', '2027-01-19')] },
    'Jan 15 Zinc pauses. Jan 20 Zinc resumes.',
  ],
])('describes a supplement with %j', (options, expected) => {
  const zinc = buildSingleNutrientSupplement('zinc', '30', {
    name: 'Zinc',
    ...options,
  });

  expect(renderReportText({ supplements: [zinc] })).toContain(expected);
});

it('lists a label that changed after today’s dose', () => {
  const original = buildSingleNutrientSupplement('zinc', '30', {
    name: 'Zinc',
  });
  const edited = appendRevision(original, '2027-01-11', {
    nutrients: [buildNutrientAmount('zinc', '15', 'mg')],
  });

  expect(
    renderReportText({
      supplements: [edited],
      doseLogs: [buildDoseLog(original, '2027-01-11')],
    }),
  ).toMatch(/Jan 12 Zinc changes: .* 15 mg/);
});

it('has no section without a change', () => {
  expect(renderReportText({ supplements: [buildSupplement()] })).not.toContain(
    'Planned for the next',
  );
});
