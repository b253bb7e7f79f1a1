import { groupBy } from 'es-toolkit/array';
import referenceRows from '../../data/referenceValues.json';
import type {
  NutrientLimit,
  NutrientReference,
  ReferenceValue,
} from '../../types/nutrient.type';
import type { LocalDate } from '../../types/primitive.type';
import type { LifeStage, ReferenceGroup, Sex } from '../../types/profile.type';
import { isGreaterThan } from '../common/decimal';
import { getAgeInMonths } from '../common/localDate';
import { NUTRIENTS } from './nutrients';
import { findEuropeanLimit, findGuidanceLimit } from './otherLimits';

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
    ? { authority: 'US', kind: 'UL', amount: String(Math.min(...amounts)) }
    : null;
}

function groupValuesByNutrient(
  group: Group,
): Partial<Record<string, ReferenceValue[]>> {
  return groupBy(listApplicableValues(group), value => value.nutrientId);
}

function findDefaultLimit(
  nutrientId: string,
  group: Group,
  values: Partial<Record<string, ReferenceValue[]>>,
): NutrientLimit | null {
  return (
    findLowestUpperLimit(values[nutrientId]) ??
    findGuidanceLimit(nutrientId, group)
  );
}

function chooseLimit(
  defaultLimit: NutrientLimit | null,
  europeanLimit: NutrientLimit | null,
  europeanLimitsOn: boolean,
): Pick<NutrientReference, 'limit' | 'alternativeLimit'> {
  const isEuropeanLimitLower =
    europeanLimit !== null &&
    (!defaultLimit || isGreaterThan(defaultLimit.amount, europeanLimit.amount));
  if (!isEuropeanLimitLower) {
    return { limit: defaultLimit, alternativeLimit: null };
  }
  return europeanLimitsOn
    ? { limit: europeanLimit, alternativeLimit: defaultLimit }
    : { limit: defaultLimit, alternativeLimit: europeanLimit };
}

/**
 * The target and limit of every nutrient, in the order of `NUTRIENTS`.
 * `lifeStage` must be the one of `date`.
 */
export function listNutrientReferences(
  { birthDate, sex, lifeStage }: ReferenceGroup,
  date: LocalDate,
  { europeanLimitsOn = false } = {},
): NutrientReference[] {
  const group: Group = {
    sex,
    lifeStage: sex === 'female' ? lifeStage : 'none',
    ageMonths: getAgeInMonths(birthDate, date),
  };
  const values = groupValuesByNutrient(group);
  const adultValues = groupValuesByNutrient(ADULT_GROUP);
  return NUTRIENTS.map(nutrient => {
    const { limit, alternativeLimit } = chooseLimit(
      findDefaultLimit(nutrient.id, group, values),
      findEuropeanLimit(nutrient.id, group),
      europeanLimitsOn,
    );
    return {
      nutrient,
      target: findTarget(values[nutrient.id]),
      limit,
      alternativeLimit,
      hasLimitForOthers:
        !limit &&
        findDefaultLimit(nutrient.id, ADULT_GROUP, adultValues) !== null,
      needsSteadyIntake: false,
    };
  });
}

export function getAgeBand(birthDate: LocalDate, date: LocalDate): AgeBand {
  const ageMonths = getAgeInMonths(birthDate, date);
  const [value] = listGroupValues({ ...ADULT_GROUP, ageMonths });
  if (!value) {
    throw new Error(`No reference value covers ageMonths ${ageMonths}`);
  }
  return { ageMinMonths: value.ageMinMonths, ageMaxMonths: value.ageMaxMonths };
}
