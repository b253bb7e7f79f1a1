import isDeepEqual from 'fast-deep-equal';
import { addDays, listMonths } from '../../domain/common/localDate';
import { toLocalDateTime } from '../../domain/common/localTime';
import { isClockBehind } from '../../domain/schedule/clockCorrection';
import type {
  ClockReading,
  LocalDate,
  LocalMonth,
} from '../../types/primitive.type';
import type { Clock } from '../../types/services.type';
import type { AppThunk } from '../rootReducer';
import { clockRefreshed } from '../slices/clockSlice';

export function readClock(clock: Clock): ClockReading {
  const timestamp = clock.getTimestamp();
  return {
    timestamp,
    now: toLocalDateTime(timestamp, clock.getUtcOffsetMinutes(timestamp)),
  };
}

/** The months of yesterday, today and tomorrow: all the history that Today reads. */
export function listCurrentMonths(today: LocalDate): LocalMonth[] {
  return listMonths({
    startDate: addDays(today, -1),
    endDate: addDays(today, 1),
  });
}

export const refreshClock =
  (): AppThunk<ClockReading> =>
  (dispatch, getState, { clock }) => {
    const reading = readClock(clock);
    if (!isDeepEqual(reading.now, getState().clock)) {
      dispatch(clockRefreshed(reading.now));
    }
    return reading;
  };

/** The reading that dates a change. While the clock is behind, it is that of the last change, so that no history is overwritten. */
export const readChangeClock =
  (): AppThunk<ClockReading> => (dispatch, getState) => {
    const reading = dispatch(refreshClock());
    const { lastChange } = getState();
    return lastChange && isClockBehind(reading.now.date, lastChange)
      ? lastChange
      : reading;
  };
