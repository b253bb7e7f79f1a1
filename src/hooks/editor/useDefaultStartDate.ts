import { useCallback, useEffect, useRef } from 'react';
import type { EditorForm } from '../../forms/editorForm';
import { selectToday } from '../../store/selectors/baseSelectors';
import { refreshClock } from '../../store/thunks/clockThunks';
import type { LocalDate } from '../../types/primitive.type';
import { useAppSelector, useAppStore } from '../app/useAppStore';

const START_DATE_NAME = 'content.schedule.startDate';

/**
 * Keeps a new schedule's default start date on today when midnight passes. The
 * store's clock can be a minute old, so call the returned function before saving.
 */
export function useDefaultStartDate(
  { getValues, setValue }: EditorForm,
  isNewSchedule: boolean,
): () => void {
  const { dispatch } = useAppStore();
  const today = useAppSelector(selectToday);
  const defaultDate = useRef(today);

  const setDefaultDate = useCallback(
    (date: LocalDate): void => {
      if (isNewSchedule && getValues(START_DATE_NAME) === defaultDate.current) {
        setValue(START_DATE_NAME, date);
      }
      defaultDate.current = date;
    },
    [isNewSchedule, getValues, setValue],
  );
  useEffect(() => setDefaultDate(today), [setDefaultDate, today]);

  return useCallback(
    () => setDefaultDate(dispatch(refreshClock()).now.date),
    [setDefaultDate, dispatch],
  );
}
