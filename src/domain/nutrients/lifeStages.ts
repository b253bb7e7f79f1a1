import type { LocalDate } from '../../types/primitive.type';
import type {
  Demographics,
  LifeStage,
  LifeStageHistory,
  LifeStagePeriod,
  Profile,
} from '../../types/profile.type';
import { countDaysBetween } from '../common/localDate';
import { toLocalDateTime } from '../common/localTime';

const LONG_PREGNANCY_DAY_COUNT = 42 * 7;
const INITIAL_PERIOD: LifeStagePeriod = { lifeStage: 'none', startDate: null };

/** Every period, the current one last. */
export function listLifeStagePeriods(
  history: LifeStageHistory,
): LifeStagePeriod[] {
  return [
    ...history.earlierLifeStages,
    { lifeStage: history.lifeStage, startDate: history.lifeStageStartDate },
  ];
}

export function getLifeStageOnDate(
  history: LifeStageHistory,
  date: LocalDate,
): LifeStage {
  const period = listLifeStagePeriods(history).findLast(
    ({ startDate }) => startDate === null || startDate <= date,
  );
  return (period ?? INITIAL_PERIOD).lifeStage;
}

/**
 * Makes `period` the current one, in place of whatever starts on or after it.
 * With the current life stage, it corrects that period's start date.
 */
export function setCurrentLifeStage(
  history: LifeStageHistory,
  period: LifeStagePeriod,
): LifeStageHistory {
  const otherPeriods =
    period.lifeStage === history.lifeStage
      ? history.earlierLifeStages
      : listLifeStagePeriods(history);
  const earlierPeriods = otherPeriods.filter(
    ({ startDate }) => (startDate ?? '') < (period.startDate ?? ''),
  );
  const previousPeriod = earlierPeriods.at(-1) ?? INITIAL_PERIOD;
  const continuesPrevious = previousPeriod.lifeStage === period.lifeStage;
  return {
    lifeStage: period.lifeStage,
    lifeStageStartDate: (continuesPrevious ? previousPeriod : period).startDate,
    earlierLifeStages: continuesPrevious
      ? earlierPeriods.slice(0, -1)
      : earlierPeriods,
  };
}

/** True after 42 weeks of pregnancy, until confirmed. An undated pregnancy counts from onboarding. */
export function needsPregnancyConfirmation(
  profile: Profile,
  today: LocalDate,
): boolean {
  if (profile.lifeStage !== 'pregnant' || profile.isLongPregnancyConfirmed) {
    return false;
  }
  const startDate =
    profile.lifeStageStartDate ??
    toLocalDateTime(profile.disclaimerAcceptedAt, 0).date;
  return countDaysBetween(startDate, today) > LONG_PREGNANCY_DAY_COUNT;
}

/** `profile` with the answers of the profile form. A pregnancy with a new start date is unconfirmed. */
export function applyDemographics(
  profile: Profile,
  { birthDate, sex, lifeStage, lifeStageStartDate }: Demographics,
): Profile {
  return {
    ...profile,
    birthDate,
    sex,
    ...setCurrentLifeStage(profile, {
      lifeStage,
      startDate: lifeStageStartDate,
    }),
    isLongPregnancyConfirmed:
      profile.isLongPregnancyConfirmed &&
      lifeStageStartDate === profile.lifeStageStartDate,
  };
}
