import type { ReactElement } from 'react';
import { formatAmount } from '../../helpers/number.helper';
import { LIMIT_KIND_NAMES } from '../../helpers/nutrient.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type {
  NutrientLimit,
  NutrientReference,
} from '../../types/nutrient.type';
import { CardList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';
import { EuropeanLimitsToggle } from '../Safety/EuropeanLimitsToggle';

/** Compares the two authorities. Renders nothing unless EFSA's limit is the lower one. */
export function EuropeanLimitCard({
  reference,
}: {
  reference: NutrientReference;
}): ReactElement | null {
  const locale = useLocale();
  const { nutrient, limit, alternativeLimit } = reference;
  if (!alternativeLimit) {
    return null;
  }
  const [europeanLimit, usLimit] =
    limit?.authority === 'EFSA'
      ? [limit, alternativeLimit]
      : [alternativeLimit, limit];
  const formatLimitAmountText = ({ amount }: NutrientLimit): string =>
    formatAmount(amount, nutrient.unit, locale);
  const usText = usLimit
    ? `The US limit is ${formatLimitAmountText(usLimit)}.`
    : 'The US has none for your group.';
  return (
    <CardList>
      <ListRow
        title="Europe’s figure is lower"
        subtitle={insertNonBreakingSpaces(
          `The European Food Safety Authority (EFSA) puts its ${LIMIT_KIND_NAMES[europeanLimit.kind]} at ${formatLimitAmountText(europeanLimit)} a day. ${usText}`,
        )}
      />
      <EuropeanLimitsToggle />
    </CardList>
  );
}
