import { buildProfile } from '../../../test/builders/userDataBuilders';
import {
  getLifeStageOnDate,
  needsPregnancyConfirmation,
  setCurrentLifeStage,
} from './lifeStages';

const NEVER_PREGNANT = {
  lifeStage: 'none',
  lifeStageStartDate: null,
  earlierLifeStages: [],
};
const PREGNANT = setCurrentLifeStage(NEVER_PREGNANT, {
  lifeStage: 'pregnant',
  startDate: '2026-04-01',
});
const BREASTFEEDING = setCurrentLifeStage(PREGNANT, {
  lifeStage: 'lactating',
  startDate: '2027-01-05',
});

describe('getLifeStageOnDate', () => {
  it.each([
    ['2026-03-31', 'none'],
    ['2026-04-01', 'pregnant'],
    ['2027-01-04', 'pregnant'],
    ['2027-01-05', 'lactating'],
  ])('is on %s: %s', (date, expected) => {
    expect(getLifeStageOnDate(BREASTFEEDING, date)).toBe(expected);
  });
});

describe('setCurrentLifeStage', () => {
  it('extends the previous period when the start date moves later', () => {
    const corrected = setCurrentLifeStage(BREASTFEEDING, {
      lifeStage: 'lactating',
      startDate: '2027-01-08',
    });

    expect(getLifeStageOnDate(corrected, '2027-01-07')).toBe('pregnant');
  });

  it('removes a mistaken period that the new one replaces', () => {
    expect(
      setCurrentLifeStage(PREGNANT, {
        lifeStage: 'none',
        startDate: '2026-04-01',
      }),
    ).toEqual(NEVER_PREGNANT);
  });
});

describe('needsPregnancyConfirmation', () => {
  it.each([
    ['2027-01-20', false],
    ['2027-01-21', true],
  ])('is on %s, for a pregnancy since 1 April: %s', (date, expected) => {
    expect(needsPregnancyConfirmation(buildProfile(PREGNANT), date)).toBe(
      expected,
    );
  });

  it('is false once confirmed', () => {
    const profile = buildProfile({
      ...PREGNANT,
      isLongPregnancyConfirmed: true,
    });

    expect(needsPregnancyConfirmation(profile, '2027-06-01')).toBe(false);
  });
});
