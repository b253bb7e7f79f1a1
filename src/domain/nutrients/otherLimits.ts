import efsaRows from '../../data/efsaLimits.json';
import type { NutrientLimit } from '../../types/nutrient.type';
import type { LifeStage } from '../../types/profile.type';

interface Person {
  ageMonths: number;
  lifeStage: LifeStage;
}

/** Applies from `ageMinMonths` until the nutrient's next row. */
interface EuropeanLimitRow extends Omit<NutrientLimit, 'authority'> {
  nutrientId: string;
  ageMinMonths: number;
}

const EUROPEAN_LIMITS = efsaRows as EuropeanLimitRow[];

/** The Chronic Disease Risk Reduction intake, in mg. */
const SODIUM_GUIDANCE = [
  { ageMinMonths: 12, amount: '1200' },
  { ageMinMonths: 48, amount: '1500' },
  { ageMinMonths: 108, amount: '1800' },
  { ageMinMonths: 168, amount: '2300' },
];
/** Below 18 years, EFSA's caffeine figure depends on body weight. */
const CAFFEINE_GUIDANCE_MIN_AGE_MONTHS = 216;

/** The ceiling of a nutrient that has no UL. */
export function findGuidanceLimit(
  nutrientId: string,
  { ageMonths, lifeStage }: Person,
): NutrientLimit | null {
  if (nutrientId === 'sodium') {
    const row = SODIUM_GUIDANCE.findLast(
      band => band.ageMinMonths <= ageMonths,
    );
    return row
      ? { authority: 'US', kind: 'guidance', amount: row.amount }
      : null;
  }
  if (
    nutrientId === 'caffeine' &&
    ageMonths >= CAFFEINE_GUIDANCE_MIN_AGE_MONTHS
  ) {
    const amount = lifeStage === 'none' ? '400' : '200';
    return { authority: 'EFSA', kind: 'guidance', amount };
  }
  return null;
}

/** EFSA's UL or safe level. Only copper's does not extend to pregnancy and lactation. */
export function findEuropeanLimit(
  nutrientId: string,
  { ageMonths, lifeStage }: Person,
): NutrientLimit | null {
  if (nutrientId === 'copper' && lifeStage !== 'none') {
    return null;
  }
  const row = EUROPEAN_LIMITS.findLast(
    band => band.nutrientId === nutrientId && band.ageMinMonths <= ageMonths,
  );
  return row ? { authority: 'EFSA', kind: row.kind, amount: row.amount } : null;
}
