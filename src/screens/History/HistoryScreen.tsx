import type { ReactElement } from 'react';
import { HistoryList } from '../../components/History/HistoryList';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { formatCount } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectCurrentStreak,
  selectLongestStreak,
} from '../../store/selectors/adherenceSelectors';

export function HistoryScreen(): ReactElement {
  const currentStreak = useAppSelector(selectCurrentStreak);
  const longestStreak = useAppSelector(selectLongestStreak);

  const subtitle = `Streak ${formatCount(currentStreak, 'day')} · longest ${longestStreak}`;
  return (
    <Screen header={<TabHeader title="History" subtitle={subtitle} />}>
      <HistoryList />
    </Screen>
  );
}
