import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_STATE } from '../../storage/emptyState';
import type { History, HistoryMonth } from '../../types/history.type';
import type { LocalMonth } from '../../types/primitive.type';
import { damagedMonthReplaced, ledgerChanged } from '../actions';

// A plain reducer: Immer would traverse and freeze every record of a loaded month.

export const historyMonthLoaded = createAction<{
  month: LocalMonth;
  historyMonth: HistoryMonth;
}>('history/monthLoaded');

export function reduceHistory(
  state = EMPTY_STATE.history,
  action: UnknownAction,
): History {
  if (historyMonthLoaded.match(action)) {
    const { month, historyMonth } = action.payload;
    return { ...state, [month]: historyMonth };
  }
  if (damagedMonthReplaced.match(action)) {
    return { ...state, [action.payload]: {} };
  }
  if (ledgerChanged.match(action)) {
    return action.payload.history;
  }
  return state;
}
