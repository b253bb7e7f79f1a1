import { useState, type ReactElement } from 'react';
import { isPausedOnDate } from '../../domain/schedule/pauses';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import {
  setSupplementReminders,
  setSupplementStatus,
} from '../../store/thunks/supplementThunks';
import type { Supplement } from '../../types/supplement.type';
import { ToggleRow } from '../Controls/ToggleRow';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { PauseNotices } from '../Pause/PauseNotices';
import { PauseSheet } from '../Pause/PauseSheet';
import { ScheduleRows } from './ScheduleRows';

export function ScheduleSection({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const areRemindersEnabled = useAppSelector(
    state => state.profile?.remindersOn,
  );
  const { schedule, servingUnitLabel } = getLatestRevision(supplement);
  const isPaused = isPausedOnDate(supplement, today);
  const [isPausing, setIsPausing] = useState(false);
  const statusAction = isPaused
    ? {
        label: 'Resume',
        onPress: () =>
          dispatch(setSupplementStatus(supplement.id, 'active')).catch(
            showChangeFailedToast,
          ),
      }
    : { label: 'Pause', onPress: () => setIsPausing(true) };
  return (
    <Section title="Schedule" action={statusAction}>
      <PauseNotices supplement={supplement} today={today} />
      {isPausing && (
        <PauseSheet
          supplement={supplement}
          onClose={() => setIsPausing(false)}
        />
      )}
      <CardList>
        {schedule ? (
          <ScheduleRows
            schedule={schedule}
            unitLabel={servingUnitLabel}
            today={today}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="calendar-sync-outline" />}
            title={formatSchedulePattern(schedule, locale)}
            subtitle="Log it from Today whenever you take it"
          />
        )}
        {schedule && (
          <ToggleRow
            leading={<IconTile icon="bell-outline" />}
            title="Remind me"
            subtitle={
              areRemindersEnabled
                ? undefined
                : 'All reminders are off in Settings'
            }
            isOn={supplement.remindersOn}
            onChange={isOn =>
              dispatch(setSupplementReminders(supplement.id, isOn))
            }
          />
        )}
      </CardList>
    </Section>
  );
}
