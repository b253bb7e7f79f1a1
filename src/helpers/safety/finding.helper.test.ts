import { US_LOCALE } from '../../../dev/fakes/locales';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
  DEFAULT_DATE,
} from '../../../test/builders/supplementBuilders';
import {
  buildCatalogSupplement,
  buildMedicine,
  buildWeeklyVitaminD,
  listTestFindings,
} from '../../../test/safetyBuilders';
import {
  CONDITION_TEXTS,
  EFFECT_TEMPLATES,
} from '../../constants/interactionText';
import { isOpenFinding } from '../../domain/safety/findings/findingQueries';
import { MEDICINE_INTERACTIONS } from '../../domain/safety/medicines/interactions';
import { describeFinding } from './finding.helper';
import { describeOpenFindings } from './safetyBanner.helper';

function listTexts(supplements, profile) {
  return listTestFindings(supplements, profile).map(finding =>
    describeFinding(finding, DEFAULT_DATE, US_LOCALE),
  );
}

describe('describeFinding', () => {
  it.each([
    [
      'sodium',
      '4000',
      'Sodium is over the US guidance',
      '4,000 mg a day. The guidance is 2,300 mg.',
    ],
    [
      'zinc',
      '40.004',
      'Zinc is over your upper limit',
      '40.004 mg a day. The limit is 40 mg.',
    ],
    [
      'caffeine',
      '450',
      'Caffeine is over EFSA’s guidance',
      '450 mg a day. The guidance is 400 mg.',
    ],
  ])('words %s at %s mg as "%s"', (nutrientId, milligrams, title, summary) => {
    expect(
      listTexts([buildSingleNutrientSupplement(nutrientId, milligrams)]),
    ).toMatchObject([{ title, summary }]);
  });

  it('shortens a long name in the title of a pregnancy caution', () => {
    const supplement = buildSupplement({
      name: `Ashwagandha ${'root '.repeat(12)}`,
    });

    expect(listTexts([supplement], { lifeStage: 'pregnant' })).toMatchObject([
      { title: 'Ashwagandha root root root root root ro… in pregnancy' },
    ]);
  });

  it('does not call a safe level an upper limit', () => {
    expect(
      listTexts([buildSingleNutrientSupplement('iron', '42')], {
        europeanLimitsOn: true,
      }),
    ).toMatchObject([
      {
        title: 'Iron is over EFSA’s safe level',
        summary: '42 mg a day. The safe level is 40 mg.',
      },
    ]);
  });

  it('gives the date and the IU of an excess on another day', () => {
    expect(
      listTexts([
        buildWeeklyVitaminD('50000', {
          schedule: { type: 'weekdays', weekdays: [5] },
        }),
      ]),
    ).toMatchObject([
      {
        title: 'Vitamin D will be over your upper limit',
        summary: '1,250 mcg (50,000 IU) on Jan 15. The limit is 100 mcg.',
      },
    ]);
  });

  it('states both directions of a gap', () => {
    const profile = { medicines: [buildMedicine('ciprofloxacin', ['09:30'])] };

    expect(
      listTexts([buildSingleNutrientSupplement('iron', '18')], profile),
    ).toMatchObject([
      {
        title: 'Iron and ciprofloxacin',
        summary: '1.5 hours apart; sources say 6 hours',
        details: [
          'Iron can lower how much ciprofloxacin you absorb.',
          'The published gap puts ciprofloxacin at least 2 hours before or 6 hours after this supplement.',
          'Yours are planned 1.5 hours apart.',
        ],
        sources: ['US drug label for ciprofloxacin'],
      },
    ]);
  });
});

it('has no interaction text that tells anyone to start, stop or change anything', () => {
  const texts = [
    ...Object.values(EFFECT_TEMPLATES),
    ...Object.values(CONDITION_TEXTS),
    ...MEDICINE_INTERACTIONS.flatMap(({ note }) => note ?? []),
  ];

  expect(
    texts.filter(text =>
      /\b(stop|start|avoid|take|do not|should|must)\b/i.test(text),
    ),
  ).toEqual([]);
});

describe('describeOpenFindings', () => {
  function describeBanner(supplements, profile) {
    return describeOpenFindings(
      listTestFindings(supplements, profile).filter(isOpenFinding),
      DEFAULT_DATE,
      US_LOCALE,
    );
  }

  it('names a nutrient that is over today before one that is over on another day', () => {
    const weekly = buildWeeklyVitaminD('50000', {
      schedule: { type: 'weekdays', weekdays: [5] },
    });

    expect(
      describeBanner([weekly, buildSingleNutrientSupplement('zinc', '50')]),
    ).toEqual({
      title: 'Zinc is over your upper limit',
      message: 'And 1 more thing to review',
    });
  });

  it('is null for a multivitamin with lisinopril, atorvastatin and metformin', () => {
    const medicines = ['lisinopril', 'atorvastatin', 'metformin'].map(name =>
      buildMedicine(name),
    );

    expect(
      describeBanner([buildCatalogSupplement('multivitamin')], { medicines }),
    ).toBeNull();
  });
});
