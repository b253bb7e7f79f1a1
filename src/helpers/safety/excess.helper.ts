import { compact, uniq } from 'es-toolkit/array';
import { LIMIT_SOURCES } from '../../constants/interactionText';
import {
  divideDecimals,
  isZero,
  multiplyDecimals,
  roundDecimal,
} from '../../domain/common/decimal';
import { getLimitExplanation } from '../../domain/nutrients/limitExplanations';
import {
  getNutrientTotal,
  hasSeparateLimitIntake,
} from '../../domain/nutrients/nutrientTotals';
import { isOverLimitToday } from '../../domain/safety/findings/findingQueries';
import type { ExcessFinding, FindingText } from '../../types/finding.type';
import type {
  NutrientReference,
  NutrientTotal,
} from '../../types/nutrient.type';
import type { LocalDate } from '../../types/primitive.type';
import type { LocaleSettings } from '../../types/services.type';
import type { Portion } from '../../types/timing.type';
import { formatDateInSentence } from '../date.helper';
import {
  describeLimit,
  formatExcessIntake,
  formatLimitSentence,
  getShortLimitName,
} from '../limit.helper';
import { formatNumber } from '../number.helper';
import {
  formatIntakeAsEntered,
  formatLimitIntake,
  formatNameInSentence,
} from '../nutrient.helper';
import { joinDetails } from '../text.helper';
import { formatProductNames } from './medicine.helper';

/** "1,250 mcg (50,000 IU)", or "540 mg (1,080 mg toward the limit)". */
function formatHighestDay(
  { excess, portions }: ExcessFinding,
  locale: LocaleSettings,
): string {
  return hasSeparateLimitIntake(excess)
    ? formatExcessIntake(excess, locale)
    : formatIntakeAsEntered(excess, portions, locale);
}

function describeExcessDate(
  { cause, date }: ExcessFinding,
  today: LocalDate,
): string {
  if (cause === 'asNeeded') {
    return 'on a day with one serving';
  }
  if (date === null) {
    return 'a day';
  }
  const dateText = formatDateInSentence(date, today);
  const dayText = /\d/.test(dateText) ? `on ${dateText}` : dateText;
  return cause === 'extraDose' ? `${dayText}, more than planned` : dayText;
}

export function describeExcessFinding(
  finding: ExcessFinding,
  today: LocalDate,
  locale: LocaleSettings,
): FindingText {
  const { excess, cause, portions } = finding;
  const { nutrient, limit } = excess;
  const summary = `${formatHighestDay(finding, locale)} ${describeExcessDate(finding, today)}. ${formatLimitSentence(excess, locale)}`;
  const explanation = getLimitExplanation(nutrient.id);
  const subject =
    cause === 'asNeeded'
      ? `${formatProductNames(portions.slice(0, 1))} would take ${formatNameInSentence(nutrient)}`
      : `${nutrient.name} ${isOverLimitToday(finding) ? 'is' : 'will be'}`;
  return {
    title: `${subject} over ${describeLimit(excess)}`,
    summary,
    details: compact([
      summary,
      limit.kind === 'safeLevel' &&
        'A safe level is the most that EFSA is confident about. It isn’t the point at which harm begins.',
      explanation?.text,
    ]),
    sources: uniq(
      compact([
        LIMIT_SOURCES[limit.authority],
        explanation && LIMIT_SOURCES.US,
      ]),
    ),
  };
}

/** "60% of the limit", "counts as 1,080 mg, 108% of the limit". Null without a limit. */
function describeLimitShare(
  total: NutrientTotal,
  locale: LocaleSettings,
): string | null {
  const { limit, intakeTowardUpperLimit } = total;
  if (!limit) {
    return null;
  }
  const limitName = getShortLimitName(limit);
  if (isZero(intakeTowardUpperLimit)) {
    return `doesn’t count toward the ${limitName}`;
  }
  const percent = roundDecimal(
    divideDecimals(
      multiplyDecimals(intakeTowardUpperLimit, '100'),
      limit.amount,
    ),
    0,
  );
  const share = `${isZero(percent) ? '<1' : formatNumber(percent, locale)}% of the ${limitName}`;
  return hasSeparateLimitIntake(total)
    ? `counts as ${formatLimitIntake(total, locale)}, ${share}`
    : share;
}

/** "50 mcg (2,000 IU) · 50% of the limit". */
export function describeContribution(
  portion: Portion,
  reference: NutrientReference,
  locale: LocaleSettings,
): string {
  const total = getNutrientTotal([portion], reference);
  return joinDetails([
    formatIntakeAsEntered(total, [portion], locale),
    describeLimitShare(total, locale),
  ]);
}
