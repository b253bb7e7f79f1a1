import { useFocusEffect } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { listCollapsibleDoseIds } from '../../domain/doses/doseGroups';
import type { RootState } from '../../store/rootReducer';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectTodaySlots } from '../../store/selectors/todaySelectors';
import type { LocalDate } from '../../types/primitive.type';
import { useAppSelector, useAppStore } from '../app/useAppStore';
import { useServices } from '../app/useServices';

interface Snapshot {
  date: LocalDate;
  doseIds: string[];
}

function selectSnapshot(state: RootState): Snapshot {
  return {
    date: selectToday(state),
    doseIds: listCollapsibleDoseIds(selectTodaySlots(state)),
  };
}

/**
 * The doses under "Earlier today". They are chosen when the screen gains focus or
 * the app returns to the foreground, so that logging a dose never moves a row.
 */
export function useCollapsedDoseIds(): string[] {
  const { getState } = useAppStore();
  const { appLifecycle } = useServices();
  const [snapshot, setSnapshot] = useState(() => selectSnapshot(getState()));

  useFocusEffect(
    useCallback(() => {
      const refreshSnapshot = (): void => {
        const latest = selectSnapshot(getState());
        setSnapshot(current =>
          isDeepEqual(current, latest) ? current : latest,
        );
      };
      refreshSnapshot();
      return appLifecycle.addForegroundListener(
        isForeground => isForeground && refreshSnapshot(),
      );
    }, [getState, appLifecycle]),
  );

  return useAppSelector(
    state =>
      selectTodaySlots(state)
        .filter(
          ({ id, plannedDate, doseLog }) =>
            plannedDate === snapshot.date &&
            doseLog &&
            snapshot.doseIds.includes(id),
        )
        .map(({ id }) => id),
    shallowEqual,
  );
}
