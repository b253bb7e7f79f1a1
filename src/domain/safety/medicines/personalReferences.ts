import { memoize } from 'es-toolkit/function';
import type {
  NutrientReference,
  ReferenceLookup,
} from '../../../types/nutrient.type';
import type { LocalDate } from '../../../types/primitive.type';
import type {
  LifeStageHistory,
  Profile,
  ReferenceGroup,
} from '../../../types/profile.type';
import { getAgeInMonths } from '../../common/localDate';
import { getLifeStageOnDate } from '../../nutrients/lifeStages';
import { listNutrientReferences } from '../../nutrients/referenceValues';
import { listClassIds } from './knownMedicines';

export type ReferenceSettings = ReferenceGroup &
  LifeStageHistory &
  Pick<Profile, 'europeanLimitsOn' | 'medicines'>;

/**
 * The targets and limits for the age and life stage of `date`. With a vitamin K
 * antagonist, a change in vitamin K is the danger, so it is never under its target.
 */
export function listPersonalReferences(
  profile: ReferenceSettings,
  date: LocalDate,
): NutrientReference[] {
  const group = { ...profile, lifeStage: getLifeStageOnDate(profile, date) };
  const takesVitaminKAntagonist = profile.medicines.some(medicine =>
    listClassIds(medicine).includes('vitamin-k-antagonists'),
  );
  return listNutrientReferences(group, date, profile).map(reference =>
    takesVitaminKAntagonist && reference.nutrient.id === 'vitamin-k'
      ? { ...reference, needsSteadyIntake: true }
      : reference,
  );
}

/** `listPersonalReferences` for many dates. Dates of the same age in months and life stage share a result. */
export function createReferenceLookup(
  profile: ReferenceSettings,
): ReferenceLookup {
  return memoize((date: LocalDate) => listPersonalReferences(profile, date), {
    getCacheKey: date =>
      `${getAgeInMonths(profile.birthDate, date)} ${getLifeStageOnDate(profile, date)}`,
  });
}
