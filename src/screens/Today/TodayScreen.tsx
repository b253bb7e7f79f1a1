import type { ReactElement } from 'react';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { PregnancyQuestion } from '../../components/Profile/PregnancyQuestion';
import { NoSupplements } from '../../components/Supplements/NoSupplements';
import { ClockQuestion } from '../../components/Today/ClockQuestion';
import { DeferredStoreProvider } from '../../components/Today/DeferredStoreProvider';
import { TodayList } from '../../components/Today/TodayList';
import { UnsavedChangesNotice } from '../../components/Today/TodayNotices';
import { formatDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectListedSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectTodayDoses } from '../../store/selectors/doseSelectors';

export function TodayScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const isEmpty = useAppSelector(
    state =>
      selectListedSupplements(state).length === 0 &&
      selectTodayDoses(state).length === 0,
  );
  return (
    <Screen
      header={
        <TabHeader
          title="Today"
          subtitle={formatDate(today, 'weekday', today)}
        />
      }
    >
      {isEmpty ? (
        <NoSupplements
          message="Add what you take, and your doses for the day will appear here."
          notices={
            <>
              <UnsavedChangesNotice />
              <ClockQuestion />
              <PregnancyQuestion />
            </>
          }
        />
      ) : (
        <DeferredStoreProvider>
          <TodayList />
        </DeferredStoreProvider>
      )}
    </Screen>
  );
}
