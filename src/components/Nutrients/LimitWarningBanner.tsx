import type { ReactElement } from 'react';
import type { LimitWarning } from '../../domain/safety/limitChecks';
import {
  describeLimit,
  formatExcessIntake,
  formatExcessNames,
  formatLimitSentence,
} from '../../helpers/limit.helper';
import { formatList, insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LocaleSettings } from '../../types/services.type';
import { Caption } from '../Display/AppText';
import { Banner } from '../Feedback/Banner';

function describeWarning(
  { excess, otherNames }: LimitWarning,
  locale: LocaleSettings,
): string {
  const subject =
    otherNames.length > 0 ? `With ${formatList(otherNames)} you` : 'You';
  return `${subject} would take ${formatExcessIntake(excess, locale)} in a day. ${formatLimitSentence(excess, locale)}`;
}

/** The limits that a dose or schedule would pass. Renders nothing when there are none. */
export function LimitWarningBanner({
  warnings,
}: {
  warnings: readonly LimitWarning[];
}): ReactElement | null {
  const locale = useLocale();
  const [firstWarning] = warnings;
  if (!firstWarning) {
    return null;
  }
  const isSingle = warnings.length === 1;
  const names = formatExcessNames(warnings.map(({ excess }) => excess));
  return (
    <Banner
      tone="danger"
      title={`This takes ${names} over ${isSingle ? describeLimit(firstWarning.excess) : 'their limits'}`}
    >
      {warnings.map(warning => (
        <Caption key={warning.excess.nutrient.id} color="danger">
          {!isSingle && (
            <Caption variant="captionStrong" color="danger">
              {warning.excess.nutrient.name}:{' '}
            </Caption>
          )}
          {insertNonBreakingSpaces(describeWarning(warning, locale))}
        </Caption>
      ))}
    </Banner>
  );
}
