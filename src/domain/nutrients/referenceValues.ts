import { groupBy } from 'es-toolkit/array';
import referenceRows from '../../data/referenceValues.json';
import type {
  NutrientLimit,
  NutrientReference,
  ReferenceValue,
} from '../../types/nutrient.type';
import type { LocalDate } from '../../types/primitive.type';
import type { Demographics, LifeStage, Sex } from '../../types/profile.type';
import { getAgeInMonths } from '../common/localDate';
import { NUTRIENTS } from './nutrients';

interface Group {
  sex: Sex;
  lifeStage: LifeStage;
  ageMonths: number;
}

type AgeBand = Pick<ReferenceValue, 'ageMinMonths' | 'ageMaxMonths'>;

const REFERENCE_VALUES = referenceRows as ReferenceValue[];

/** The tables cover pregnancy and lactation from 14 to 50 years only. */
const LIFE_STAGE_MIN_AGE_MONTHS = 168;
const LIFE_STAGE_MAX_AGE_MONTHS = 611;
const ADULT_GROUP: Group = { sex: 'female', lifeStage: 'none', ageMonths: 360 };
/** Below 18 years, EFSA's caffeine figure depends on body weight. */
const CAFFEINE_GUIDANCE_MIN_AGE_MONTHS = 216;

function listGroupValues({
  sex,
  lifeStage,
  ageMonths,
}: Group): ReferenceValue[] {
  return REFERENCE_VALUES.filter(
    value =>
      value.ageMinMonths <= ageMonths &&
      ageMonths <= (value.ageMaxMonths ?? Infinity) &&
      value.lifeStage === lifeStage &&
      (value.sex === sex || value.sex === 'any'),
  );
}

/**
 * Outside the tabulated ages, pregnancy and lactation take the nearest band's
 * values, and also the ULs for the actual age.
 */
function listApplicableValues(group: Group): ReferenceValue[] {
  const nearestAgeMonths = Math.min(
    Math.max(group.ageMonths, LIFE_STAGE_MIN_AGE_MONTHS),
    LIFE_STAGE_MAX_AGE_MONTHS,
  );
  if (group.lifeStage === 'none' || nearestAgeMonths === group.ageMonths) {
    return listGroupValues(group);
  }
  return [
    ...listGroupValues({ ...group, ageMonths: nearestAgeMonths }),
    ...listGroupValues({ ...group, lifeStage: 'none' }).filter(
      ({ kind }) => kind === 'UL',
    ),
  ];
}

function findTarget(
  values: ReferenceValue[] = [],
): NutrientReference['target'] {
  for (const { kind, amount } of values) {
    if (kind !== 'UL' && amount !== null) {
      return { kind, amount: String(amount) };
    }
  }
  return null;
}

function findLowestUpperLimit(
  values: ReferenceValue[] = [],
): NutrientLimit | null {
  const amounts = values.flatMap(({ kind, amount }) =>
    kind === 'UL' && amount !== null ? [amount] : [],
  );
  return amounts.length > 0
    ? { kind: 'UL', amount: String(Math.min(...amounts)) }
    : null;
}

function findCaffeineGuidance(group: Group): NutrientLimit | null {
  return group.ageMonths >= CAFFEINE_GUIDANCE_MIN_AGE_MONTHS
    ? { kind: 'guidance', amount: group.lifeStage === 'none' ? '400' : '200' }
    : null;
}

function listGroupReferences(
  group: Group,
): Omit<NutrientReference, 'hasLimitForOthers'>[] {
  const values = groupBy(
    listApplicableValues(group),
    value => value.nutrientId,
  );
  return NUTRIENTS.map(nutrient => ({
    nutrient,
    target: findTarget(values[nutrient.id]),
    limit:
      nutrient.id === 'caffeine'
        ? findCaffeineGuidance(group)
        : findLowestUpperLimit(values[nutrient.id]),
  }));
}

/** The target and limit of every nutrient on `date`, in the order of `NUTRIENTS`. */
export function listNutrientReferences(
  { birthDate, sex, lifeStage }: Demographics,
  date: LocalDate,
): NutrientReference[] {
  const ageMonths = getAgeInMonths(birthDate, date);
  const adultReferences = listGroupReferences(ADULT_GROUP);
  return listGroupReferences({
    sex,
    lifeStage: sex === 'female' ? lifeStage : 'none',
    ageMonths,
  }).map((reference, index) => ({
    ...reference,
    hasLimitForOthers:
      !reference.limit && Boolean(adultReferences[index]?.limit),
  }));
}

export function getAgeBand(birthDate: LocalDate, date: LocalDate): AgeBand {
  const ageMonths = getAgeInMonths(birthDate, date);
  const [value] = listGroupValues({ ...ADULT_GROUP, ageMonths });
  if (!value) {
    throw new Error(`No reference value covers ageMonths ${ageMonths}`);
  }
  return { ageMinMonths: value.ageMinMonths, ageMaxMonths: value.ageMaxMonths };
}
