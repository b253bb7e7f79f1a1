import { useState, type ReactElement } from 'react';
import { isPlausibleDate } from '../../domain/schedule/clockCorrection';
import { formatDate } from '../../helpers/date.helper';
import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectIsClockBehind,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { confirmClockDate } from '../../store/thunks/supplementThunks';
import type { LocalDate } from '../../types/primitive.type';
import { Button } from '../Controls/Button';
import { Banner } from '../Feedback/Banner';
import { PromptSheet } from '../Sheet/PromptSheet';

function ClockPrompt({
  lastChangeDate,
}: {
  lastChangeDate: LocalDate;
}): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [isPromptOpen, setIsPromptOpen] = useState(true);
  const isDatePlausible = isPlausibleDate(today);
  const todayText = formatDate(today, 'long');
  const confirmDate = (): unknown =>
    dispatch(confirmClockDate()).then(
      () => showToast({ message: 'Your latest changes apply from today' }),
      showChangeFailedToast,
    );
  const advice = isDatePlausible
    ? 'If your phone’s date is right, those changes will apply from today. If not, correct it in your phone’s settings.'
    : 'Your phone’s date can’t be right. Correct it in your phone’s settings. Your records are safe.';
  return (
    <>
      <Banner
        tone="warning"
        icon="calendar-alert"
        title="Check your phone’s date"
        message={`It says ${todayText}.`}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <PromptSheet
          icon="calendar-alert"
          tone="warning"
          title={`Is today ${todayText}?`}
          message={`Your latest changes are dated ${formatDate(lastChangeDate, 'long')}. ${advice}`}
          closeLabel="No, I’ll correct the date"
          onClose={() => setIsPromptOpen(false)}
        >
          {isDatePlausible && (
            <Button label="Yes, the date is right" onPress={confirmDate} />
          )}
        </PromptSheet>
      )}
    </>
  );
}

/** Asks whether the date is right while stored changes lie after the clock. */
export function ClockQuestion(): ReactElement | null {
  const lastChangeDate = useAppSelector(state =>
    selectIsClockBehind(state) ? state.lastChange?.now.date : undefined,
  );
  const today = useAppSelector(selectToday);
  // The key asks again when the clock moves to another date that is still behind.
  return lastChangeDate ? (
    <ClockPrompt key={today} lastChangeDate={lastChangeDate} />
  ) : null;
}
