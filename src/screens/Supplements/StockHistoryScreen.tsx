import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Controls/Button';
import { CardSegment } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { SectionHeader } from '../../components/Display/Section';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { HistoryLoadState } from '../../components/Feedback/HistoryLoadState';
import { Column } from '../../components/Layout/Flex';
import { Screen, useScrollContentStyle } from '../../components/Layout/Screen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { StockEventRow } from '../../components/Stock/StockEventRow';
import { SPACING } from '../../constants/dimensions';
import { addDays } from '../../domain/common/localDate';
import {
  listStockEvents,
  mergeDoseEvents,
} from '../../domain/stock/stockHistory';
import { getFirstDate } from '../../domain/supplements/revisions';
import { formatDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import {
  selectStock,
  selectSupplement,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { ScreenProps } from '../../types/navigation.type';

const PAGE_DAY_COUNT = 60;

export function StockHistoryScreen({
  route,
}: ScreenProps<'StockHistory'>): ReactElement {
  const { supplementId } = route.params;
  const contentStyle = useScrollContentStyle();
  const today = useAppSelector(selectToday);
  const supplement = useAppSelector(state =>
    selectSupplement(state, supplementId),
  );
  const history = useAppSelector(state => state.history);
  const [startDate, setStartDate] = useState(
    addDays(today, 1 - PAGE_DAY_COUNT),
  );
  const load = useHistoryMonths({ startDate, endDate: today });
  const stockUnits = useAppSelector(
    state => selectStock(state, supplementId)?.stockUnits ?? '0',
  );
  const entries = mergeDoseEvents(
    listStockEvents(
      history,
      { supplementId, stockUnits },
      { startDate, endDate: today },
    ),
  );
  const isLoaded = load.status === 'loaded';
  const hasEarlierDays = supplement && getFirstDate(supplement) < startDate;
  return (
    <Screen header={<StackHeader title="Stock history" />}>
      <FlatList
        data={entries}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={entries.length}>
            <StockEventRow entry={item} today={today} />
          </CardSegment>
        )}
        ListHeaderComponent={
          supplement && <SectionHeader title={supplement.name} />
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              illustration={<IconTile icon="package-variant" size="hero" />}
              title="No changes"
              message={`There have been no doses, refills or counts since ${formatDate(startDate, 'long', today)}.`}
            />
          ) : undefined
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            {!isLoaded && <HistoryLoadState load={load} />}
            {isLoaded && hasEarlierDays && (
              <Button
                variant="text"
                label="Show earlier"
                onPress={() =>
                  setStartDate(addDays(startDate, -PAGE_DAY_COUNT))
                }
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.card },
});
