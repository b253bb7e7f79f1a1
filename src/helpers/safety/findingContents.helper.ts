import { intersection, uniq } from 'es-toolkit/array';
import { divideDecimals, multiplyDecimals } from '../../domain/common/decimal';
import { getNutrient, isNutrientId } from '../../domain/nutrients/nutrients';
import { listSubjectIds } from '../../domain/safety/findings/findingQueries';
import {
  findIngredient,
  getSubstanceName,
  listSubstanceIds,
} from '../../domain/safety/substances/substances';
import type { SafetyFinding } from '../../types/finding.type';
import type { LocaleSettings } from '../../types/services.type';
import type { Portion } from '../../types/timing.type';
import { formatAmount } from '../number.helper';
import { formatNameInSentence } from '../nutrient.helper';
import { formatList } from '../text.helper';
import { describeContribution } from './excess.helper';

/** "27 mg of iron", or only the name when the label gives no amount of its own for it. */
function formatSubstanceAmount(
  portion: Portion,
  substanceId: string,
  locale: LocaleSettings,
): string {
  const { nutrients, otherIngredients, servingSize } = portion.revision;
  const name = isNutrientId(substanceId)
    ? formatNameInSentence(getNutrient(substanceId))
    : getSubstanceName(substanceId);
  const ingredient = findIngredient(
    otherIngredients.filter(row => !isBlendName(row.name)),
    substanceId,
  );
  const row =
    nutrients.find(({ nutrientId }) => nutrientId === substanceId) ??
    ingredient;
  if (!row?.amount) {
    return name;
  }
  const amount = divideDecimals(
    multiplyDecimals(row.amount, portion.units),
    servingSize,
  );
  return `${formatAmount(amount, row.unit, locale)} of ${name}`;
}

/** The amount of a blend is not that of any one member. */
function isBlendName(name: string): boolean {
  return /,|\b(blend|complex|matrix|formula|and)\b/i.test(name);
}

/** What a day of one product adds to `finding`. */
export function describeFindingPortion(
  finding: SafetyFinding,
  portion: Portion,
  locale: LocaleSettings,
): string {
  if (finding.kind === 'excess') {
    return describeContribution(portion, finding.excess, locale);
  }
  const substanceIds = intersection(
    listSubjectIds(finding),
    listSubstanceIds(portion.supplement.name, portion.revision),
  );
  const amounts = uniq(
    substanceIds.map(substanceId =>
      formatSubstanceAmount(portion, substanceId, locale),
    ),
  );
  return `${portion.revision.schedule ? 'A day’s dose' : 'A serving'} has ${formatList(amounts)}`;
}
