import type { UnknownAction } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit/object/mapValues';
import isDeepEqual from 'fast-deep-equal';
import {
  buildMonthIndex,
  updateMonthIndex,
} from '../../domain/adherence/adherenceIndex';
import { getMonth } from '../../domain/common/localDate';
import type { AdherenceIndex, History } from '../../types/history.type';
import type { PersistedState } from '../../types/persistedState.type';
import type { LocalDate } from '../../types/primitive.type';
import {
  damagedMonthReplaced,
  ledgerChanged,
  supplementsChanged,
} from '../actions';

type IndexInputs = Pick<
  PersistedState,
  'supplements' | 'history' | 'adherenceIndex'
>;

function updateChangedDays(
  { supplements, history, adherenceIndex }: IndexInputs,
  previousHistory: History,
): AdherenceIndex {
  const updatedIndex = { ...adherenceIndex };
  const changedMonths = Object.entries(history).filter(
    ([month, historyMonth]) => historyMonth !== previousHistory[month],
  );
  for (const [month, historyMonth] of changedMonths) {
    const monthIndex = adherenceIndex[month];
    const changedDates = Object.keys(historyMonth).filter(
      date => historyMonth[date] !== previousHistory[month]?.[date],
    );
    updatedIndex[month] = monthIndex
      ? updateMonthIndex(
          monthIndex,
          changedDates,
          historyMonth,
          Object.values(supplements),
        )
      : buildMonthIndex(month, historyMonth, Object.values(supplements));
  }
  return updatedIndex;
}

/** A month whose counts are unchanged keeps its identity, so that its row is not written. */
function rebuildMonthsFrom(
  { supplements, history, adherenceIndex }: IndexInputs,
  startDate: LocalDate,
): AdherenceIndex {
  return mapValues(adherenceIndex, (monthIndex, month) => {
    const historyMonth = history[month];
    if (!historyMonth || month < getMonth(startDate)) {
      return monthIndex;
    }
    const rebuiltIndex = buildMonthIndex(
      month,
      historyMonth,
      Object.values(supplements),
    );
    return isDeepEqual(rebuiltIndex, monthIndex) ? monthIndex : rebuiltIndex;
  });
}

/** Derives the index from `state`, in which the other slices have already handled `action`. */
export function reduceAdherenceIndex(
  state: IndexInputs,
  previousHistory: History,
  action: UnknownAction,
): AdherenceIndex {
  if (damagedMonthReplaced.match(action)) {
    return rebuildMonthsFrom(state, `${action.payload}-01`);
  }
  if (ledgerChanged.match(action)) {
    return updateChangedDays(state, previousHistory);
  }
  return supplementsChanged.match(action)
    ? rebuildMonthsFrom(state, action.payload.startDate)
    : state.adherenceIndex;
}
