import type { ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import type { DatedStockEvent } from '../../domain/stock/stockHistory';
import { formatRelativeDate } from '../../helpers/date.helper';
import { formatNumber } from '../../helpers/number.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LocalDate } from '../../types/primitive.type';
import type { IconName } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

const REASONS: Record<
  DatedStockEvent['reason'],
  { title: string; icon: IconName; tone: Tone }
> = {
  refill: { title: 'Refill', icon: 'package-variant-plus', tone: 'action' },
  dose: { title: 'Dose taken', icon: 'pill', tone: 'neutral' },
  undo: { title: 'Dose undone or changed', icon: 'undo', tone: 'neutral' },
  adjust: { title: 'Changed by a count', icon: 'counter', tone: 'info' },
};

export function StockEventRow({
  event,
  today,
}: {
  event: DatedStockEvent;
  today: LocalDate;
}): ReactElement {
  const locale = useLocale();
  const { title, icon, tone } = REASONS[event.reason];
  const sign = event.delta.startsWith('-') ? '−' : '+';
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={formatRelativeDate(event.date, today)}
      value={sign + formatNumber(event.delta.replace('-', ''), locale)}
    />
  );
}
