import { hasSeparateLimitIntake } from '../domain/nutrients/nutrientTotals';
import type { LimitExcess, NutrientLimit } from '../types/nutrient.type';
import type { LocaleSettings } from '../types/services.type';
import { formatAmount } from './number.helper';
import {
  formatIntake,
  formatLimitIntake,
  formatNameInSentence,
  LIMIT_KIND_NAMES,
} from './nutrient.helper';
import { formatList } from './text.helper';

/** "your upper limit", "the US guidance", "EFSA’s safe level". */
export function describeLimit({ limit }: Pick<LimitExcess, 'limit'>): string {
  if (limit.authority === 'EFSA') {
    return `EFSA’s ${LIMIT_KIND_NAMES[limit.kind]}`;
  }
  return limit.kind === 'UL' ? 'your upper limit' : 'the US guidance';
}

/** "45 mg", or "540 mg (1,080 mg toward the limit)". */
export function formatExcessIntake(
  excess: LimitExcess,
  locale: LocaleSettings,
): string {
  const intake = formatIntake(excess, locale);
  return hasSeparateLimitIntake(excess)
    ? `${intake} (${formatLimitIntake(excess, locale)} toward the limit)`
    : intake;
}

/** "limit", "safe level" or "guidance". */
export function getShortLimitName({ kind }: NutrientLimit): string {
  return kind === 'UL' ? 'limit' : LIMIT_KIND_NAMES[kind];
}

/** "The limit is 40 mg." */
export function formatLimitSentence(
  { nutrient, limit }: LimitExcess,
  locale: LocaleSettings,
): string {
  return `The ${getShortLimitName(limit)} is ${formatAmount(limit.amount, nutrient.unit, locale)}.`;
}

/** "zinc and vitamin D". */
export function formatExcessNames(excesses: readonly LimitExcess[]): string {
  return formatList(
    excesses.map(({ nutrient }) => formatNameInSentence(nutrient)),
  );
}
