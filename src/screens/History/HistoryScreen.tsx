import type { ReactElement } from 'react';
import { HistoryList } from '../../components/History/HistoryList';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { NoSupplements } from '../../components/Supplements/NoSupplements';
import { formatCount } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectCurrentStreak,
  selectLongestStreak,
} from '../../store/selectors/adherenceSelectors';
import { selectAllSupplements } from '../../store/selectors/baseSelectors';

export function HistoryScreen(): ReactElement {
  const currentStreak = useAppSelector(selectCurrentStreak);
  const longestStreak = useAppSelector(selectLongestStreak);
  const isEmpty = useAppSelector(selectAllSupplements).length === 0;

  const subtitle = isEmpty
    ? 'Your doses, day by day'
    : `Streak ${formatCount(currentStreak, 'day')} · longest ${longestStreak}`;
  return (
    <Screen header={<TabHeader title="History" subtitle={subtitle} />}>
      {isEmpty ? (
        <NoSupplements
          title="No history yet"
          message="Add what you take, and each day will show here on a calendar."
        />
      ) : (
        <HistoryList />
      )}
    </Screen>
  );
}
