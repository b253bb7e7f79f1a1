import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { getRangeEndingOn } from '../../domain/common/localDate';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsAfterFirstFrame } from '../../hooks/appearance/useIsAfterFirstFrame';
import { useHistoryMonths } from '../../hooks/doses/useHistoryMonths';
import { selectSupplementCompletions } from '../../store/selectors/adherenceSelectors';
import { selectToday } from '../../store/selectors/baseSelectors';
import { CardList, CardSegment } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { SectionHeader } from '../Display/Section';
import { HistoryLoadState } from '../Feedback/HistoryLoadState';
import { Deferred } from '../Layout/Deferred';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { AdherenceCalendar } from './AdherenceCalendar';
import { CompletionRings } from './CompletionRings';
import { CompletionRow } from './CompletionRow';

const COMPLETION_DAY_COUNT = 30;

function ReportLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="file-document-outline" />}
        title="Share with your doctor"
        subtitle="A PDF report of what you took"
        onPress={() => navigation.navigate('Report')}
      />
    </CardList>
  );
}

export function HistoryList(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const load = useHistoryMonths(
    getRangeEndingOn(useAppSelector(selectToday), COMPLETION_DAY_COUNT),
  );
  const isLoaded = load.status === 'loaded';
  // The list starts below the calendar, out of view.
  const showsRows = useIsAfterFirstFrame() && isLoaded;
  const completions = useAppSelector(
    state =>
      showsRows ? selectSupplementCompletions(state, COMPLETION_DAY_COUNT) : [],
    isDeepEqual,
  );
  return (
    <FlatList
      data={completions}
      keyExtractor={({ supplement }) => supplement.id}
      initialNumToRender={2}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column gap="xs">
          <Column gap="card">
            <CompletionRings />
            <AdherenceCalendar />
            <Deferred>
              <ReportLink />
              {!isLoaded && <HistoryLoadState load={load} />}
            </Deferred>
          </Column>
          {completions.length > 0 && (
            <SectionHeader
              title={`Last ${COMPLETION_DAY_COUNT} days, by supplement`}
            />
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={completions.length}>
          <CompletionRow {...item} />
        </CardSegment>
      )}
    />
  );
}
