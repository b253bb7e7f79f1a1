import type { ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import { isGreaterThan } from '../../domain/common/decimal';
import type { StockHistoryEntry } from '../../domain/stock/stockHistory';
import {
  formatDateInSentence,
  formatRelativeDate,
} from '../../helpers/date.helper';
import { formatNumber, formatUnits } from '../../helpers/number.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LocalDate } from '../../types/primitive.type';
import type { LocaleSettings } from '../../types/services.type';
import type { IconName } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

const REASON_STYLES: Record<
  StockHistoryEntry['reason'],
  { icon: IconName; tone: Tone }
> = {
  refill: { icon: 'package-variant-plus', tone: 'action' },
  dose: { icon: 'pill', tone: 'neutral' },
  adjust: { icon: 'counter', tone: 'info' },
  stop: { icon: 'package-variant-remove', tone: 'neutral' },
};

function describeEntry(
  { reason, delta, resultingUnits, unitLabel }: StockHistoryEntry,
  locale: LocaleSettings,
): string {
  const deltaText = formatUnits(delta.replace('-', ''), unitLabel, locale);
  switch (reason) {
    case 'refill':
      return isGreaterThan(delta, '0')
        ? `Refilled ${deltaText}`
        : `Undid a refill of ${deltaText}`;
    case 'dose':
      return isGreaterThan(delta, '0')
        ? `Put back ${deltaText}`
        : `Took ${deltaText}`;
    case 'adjust':
      return `Counted ${formatUnits(resultingUnits, unitLabel, locale)}`;
    case 'stop':
      return 'Stopped counting';
  }
}

export function StockEventRow({
  entry,
  today,
}: {
  entry: StockHistoryEntry;
  today: LocalDate;
}): ReactElement {
  const locale = useLocale();
  const { reason, startDate, date, resultingUnits } = entry;
  const startText = formatRelativeDate(startDate, today);
  return (
    <ListRow
      leading={<IconTile {...REASON_STYLES[reason]} />}
      title={insertNonBreakingSpaces(describeEntry(entry, locale))}
      subtitle={insertNonBreakingSpaces(
        startDate === date
          ? startText
          : `${startText} to ${formatDateInSentence(date, today)}`,
      )}
      value={
        reason === 'refill' || reason === 'dose'
          ? `${formatNumber(resultingUnits, locale)} left`
          : undefined
      }
    />
  );
}
