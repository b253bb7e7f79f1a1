import { hasSeparateLimitIntake } from '../domain/nutrients/nutrientTotals';
import type { LimitExcess } from '../types/nutrient.type';
import type { LocaleSettings } from '../types/services.type';
import { formatAmount } from './number.helper';
import {
  formatIntake,
  formatLimitIntake,
  formatNameInSentence,
} from './nutrient.helper';
import { formatList } from './text.helper';

/** "your upper limit", or "EFSA’s guidance", which is never called an upper limit. */
export function describeLimit({ limit }: LimitExcess): string {
  return limit.kind === 'UL' ? 'your upper limit' : 'EFSA’s guidance';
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

/** "The limit is 40 mg." */
export function formatLimitSentence(
  { nutrient, limit }: LimitExcess,
  locale: LocaleSettings,
): string {
  const name = limit.kind === 'UL' ? 'limit' : 'guidance';
  return `The ${name} is ${formatAmount(limit.amount, nutrient.unit, locale)}.`;
}

/** "zinc and vitamin D". */
export function formatExcessNames(excesses: readonly LimitExcess[]): string {
  return formatList(
    excesses.map(({ nutrient }) => formatNameInSentence(nutrient)),
  );
}
