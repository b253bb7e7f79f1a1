import { useCallback, type ReactElement } from 'react';
import { HistoryList } from '../../components/History/HistoryList';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { formatCount } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectCurrentStreak,
  selectLongestStreak,
} from '../../store/selectors/adherenceSelectors';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { TabScreenProps } from '../../types/navigation.type';
import type { LocalDate } from '../../types/primitive.type';

export function HistoryScreen({
  route,
  navigation,
}: TabScreenProps<'History'>): ReactElement {
  const today = useAppSelector(selectToday);
  const currentStreak = useAppSelector(selectCurrentStreak);
  const longestStreak = useAppSelector(selectLongestStreak);
  const selectedDate = route.params?.date ?? today;
  const selectDate = useCallback(
    (date: LocalDate) => navigation.setParams({ date }),
    [navigation],
  );
  const subtitle = `Streak ${formatCount(currentStreak, 'day')} · longest ${longestStreak}`;
  return (
    <Screen header={<TabHeader title="History" subtitle={subtitle} />}>
      <HistoryList selectedDate={selectedDate} onSelect={selectDate} />
    </Screen>
  );
}
