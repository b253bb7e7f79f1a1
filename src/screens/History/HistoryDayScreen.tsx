import { useState, type ReactElement } from 'react';
import { DividedList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { findLogBadge } from '../../components/Dose/doseBadges';
import { DoseRow } from '../../components/Dose/DoseRow';
import { DoseSheet } from '../../components/Dose/DoseSheet';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { HistoryLoadState } from '../../components/Feedback/HistoryLoadState';
import { DayActions } from '../../components/History/DayActions';
import { DayHeader } from '../../components/History/DayHeader';
import { Column } from '../../components/Layout/Flex';
import { SheetPanel } from '../../components/Sheet/SheetPanel';
import { ToastHost } from '../../components/Toast/ToastHost';
import { formatDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useSheetTransition } from '../../hooks/appearance/useSheetTransition';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectDoses } from '../../store/selectors/doseSelectors';
import type { Dose } from '../../types/history.type';
import type { ScreenProps } from '../../types/navigation.type';

export function HistoryDayScreen({
  route,
  navigation,
}: ScreenProps<'HistoryDay'>): ReactElement {
  const { date } = route.params;
  const transition = useSheetTransition(() => navigation.goBack());
  const load = useHistoryMonths({ startDate: date, endDate: date });
  const isFuture = date > useAppSelector(selectToday);
  const doses = useAppSelector(state =>
    load.status === 'loaded' ? selectDoses(state, date) : undefined,
  );
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  return (
    <Column
      fills
      role="dialog"
      aria-modal
      aria-label={formatDate(date, 'weekday')}
    >
      <SheetPanel
        transition={transition}
        height="76%"
        header={
          <DayHeader
            date={date}
            doses={doses}
            onChange={nextDate => navigation.setParams({ date: nextDate })}
          />
        }
        footer={doses && !isFuture && <DayActions date={date} doses={doses} />}
      >
        {!doses && <HistoryLoadState load={load} />}
        {doses?.length === 0 && (
          <EmptyState
            illustration={
              <IconTile icon="calendar-blank-outline" size="large" />
            }
            title="A free day"
            message={
              isFuture
                ? 'Nothing is due on this day.'
                : 'Nothing was due or logged on this day.'
            }
          />
        )}
        <DividedList key={date}>
          {doses?.map(dose => (
            <DoseRow
              key={dose.id}
              dose={dose}
              badge={findLogBadge(dose)}
              onOpen={isFuture ? undefined : setOpenedDose}
            />
          ))}
        </DividedList>
      </SheetPanel>
      {openedDose && (
        <DoseSheet
          openedDose={openedDose}
          onClose={() => setOpenedDose(null)}
        />
      )}
      {/* A native modal route covers the navigator's toast. */}
      <ToastHost />
    </Column>
  );
}
