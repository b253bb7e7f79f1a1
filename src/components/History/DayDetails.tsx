import { useState, type ReactElement } from 'react';
import { getDayCompletion } from '../../domain/adherence/adherence';
import { formatDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import {
  selectListedSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectDoses } from '../../store/selectors/doseSelectors';
import type { Dose } from '../../types/history.type';
import type { LocalDate } from '../../types/primitive.type';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { SectionHeader } from '../Display/Section';
import { HistoryLoadState } from '../Feedback/HistoryLoadState';
import { Column } from '../Layout/Flex';
import { AddDoseSheet } from './AddDoseSheet';

export function DayHeader({
  date,
  doses,
}: {
  date: LocalDate;
  doses: readonly Dose[];
}): ReactElement {
  const today = useAppSelector(selectToday);
  const { takenCount, dueCount } = getDayCompletion(doses);
  const count =
    date > today ? `${dueCount} planned` : `${takenCount} of ${dueCount}`;
  const { takeDoses } = useDoseActions();
  const pendingDoses = doses.filter(({ status }) => status === 'pending');
  const takeAll =
    date < today && pendingDoses.length > 1
      ? {
          label: 'Mark all taken',
          onPress: () => takeDoses(date, pendingDoses),
        }
      : undefined;
  return (
    <SectionHeader
      title={formatDate(date, 'weekday', today)}
      action={takeAll}
      value={dueCount > 0 && !takeAll ? count : undefined}
    />
  );
}

/** Loads the month of `date`, and offers an extra dose unless the date is in the future. */
export function DayFooter({ date }: { date: LocalDate }): ReactElement {
  const load = useHistoryMonths({ startDate: date, endDate: date });
  const isFuture = date > useAppSelector(selectToday);
  const hasDoses = useAppSelector(state => selectDoses(state, date).length > 0);
  const supplements = useAppSelector(selectListedSupplements);
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  if (load.status !== 'loaded') {
    return <HistoryLoadState load={load} />;
  }
  return (
    <Column>
      {!hasDoses && (
        <Card>
          <Caption>
            {isFuture
              ? 'Nothing is due on this day.'
              : 'Nothing was due or logged on this day.'}
          </Caption>
        </Card>
      )}
      {!isFuture && supplements.length > 0 && (
        <Button
          variant="text"
          icon="plus"
          label="Add an extra dose"
          onPress={() => setSheetDate(date)}
        />
      )}
      {sheetDate && (
        <AddDoseSheet
          date={sheetDate}
          supplements={supplements}
          onClose={() => setSheetDate(null)}
        />
      )}
    </Column>
  );
}
