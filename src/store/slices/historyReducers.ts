import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { updateMonthIndex } from '../../domain/adherence/adherenceIndex';
import { getMonth } from '../../domain/common/localDate';
import { EMPTY_STATE } from '../../storage/emptyState';
import type {
  AdherenceIndex,
  History,
  HistoryMonth,
} from '../../types/history.type';
import type { LocalMonth } from '../../types/primitive.type';
import { dayChanged, stateHydrated } from '../actions';

// Plain reducers: Immer would traverse and freeze every record of a loaded month.

export const historyMonthLoaded = createAction<{
  month: LocalMonth;
  historyMonth: HistoryMonth;
}>('history/monthLoaded');

export function reduceHistory(
  state = EMPTY_STATE.history,
  action: UnknownAction,
): History {
  if (stateHydrated.match(action)) {
    return action.payload.history;
  }
  if (historyMonthLoaded.match(action)) {
    const { month, historyMonth } = action.payload;
    return { ...state, [month]: historyMonth };
  }
  if (dayChanged.match(action)) {
    const { date, doseLogs, stockEvents } = action.payload;
    const month = getMonth(date);
    return {
      ...state,
      [month]: { ...state[month], [date]: { doseLogs, stockEvents } },
    };
  }
  return state;
}

export function reduceAdherenceIndex(
  state = EMPTY_STATE.adherenceIndex,
  action: UnknownAction,
): AdherenceIndex {
  if (stateHydrated.match(action)) {
    return action.payload.adherenceIndex;
  }
  if (dayChanged.match(action)) {
    const day = action.payload;
    const month = getMonth(day.date);
    return {
      ...state,
      [month]: updateMonthIndex(state[month] ?? {}, day.date, day),
    };
  }
  return state;
}
