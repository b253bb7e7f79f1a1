import { US_LOCALE } from '../../../dev/fakes/locales';
import { DEFAULT_DATE } from '../../../test/builders/supplementBuilders';
import { buildProfile } from '../../../test/builders/userDataBuilders';
import {
  acknowledgeAll,
  buildCatalogSupplement,
  buildMedicine,
  listTestFindings,
} from '../../../test/safetyBuilders';
import { renderSafety } from './reportSafety';

function renderSection(supplements, profile) {
  return renderSafety(listTestFindings(supplements, profile), {
    profile: buildProfile(profile),
    today: DEFAULT_DATE,
    locale: US_LOCALE,
  }).html;
}

describe('the safety section of the report', () => {
  it('lists the medicines, and marks one that is not checked', () => {
    const medicines = [
      { ...buildMedicine('warfarin', ['18:00']), alias: 'Coumadin' },
      buildMedicine('Eye drops'),
    ];

    expect(renderSection([], { medicines })).toContain(
      'Warfarin (Coumadin · 6:00 PM); Eye drops (not checked)',
    );
  });

  it('escapes the name of a medicine', () => {
    expect(
      renderSection([], { medicines: [buildMedicine('<img src=x>')] }),
    ).toContain('&lt;img src=x&gt;');
  });

  it('names every product with a pregnancy caution', () => {
    const supplements = [
      buildCatalogSupplement('ashwagandha'),
      buildCatalogSupplement('melatonin'),
    ];

    expect(renderSection(supplements, { lifeStage: 'pregnant' })).toMatch(
      /Ashwagandha in pregnancy.*Melatonin in pregnancy/s,
    );
  });

  it('gives the date of a reviewed finding', () => {
    const supplements = [buildCatalogSupplement('ginkgo')];
    const profile = acknowledgeAll(supplements, {
      medicines: [buildMedicine('warfarin')],
    });

    expect(renderSection(supplements, profile)).toMatch(
      /Reviewed.*Clinician knows · since Jan 11, 2027.*Ginkgo and warfarin/s,
    );
  });
});
