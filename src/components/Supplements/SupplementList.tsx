import { sortBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACING } from '../../constants/dimensions';
import { useAppSelector } from '../../hooks/app/useAppStore';
import type { RootState } from '../../store/rootReducer';
import { selectSupplementsByName } from '../../store/selectors/baseSelectors';
import type { Supplement } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { ChipGroup } from '../Controls/ChipGroup';
import { IconTile } from '../Display/IconTile';
import { EmptyState } from '../Feedback/EmptyState';
import { useScrollContentStyle } from '../Layout/Screen';
import { SupplementCard } from './SupplementCard';
import {
  FILTER_OPTIONS,
  matchesFilter,
  NO_MATCH_TITLES,
  type SupplementFilter,
} from './supplementFilters';

/** Low stock first and paused last, otherwise by name. */
function selectVisibleSupplements(
  state: RootState,
  filter: SupplementFilter,
): Supplement[] {
  const matches = selectSupplementsByName(state).filter(
    supplement =>
      supplement.archivedAt === null &&
      matchesFilter(state, supplement, filter),
  );
  return sortBy(matches, [
    supplement => matchesFilter(state, supplement, 'paused'),
    supplement => !matchesFilter(state, supplement, 'lowStock'),
  ]);
}

export function SupplementList(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const [filter, setFilter] = useState<SupplementFilter>('all');
  const supplements = useAppSelector(
    state => selectVisibleSupplements(state, filter),
    shallowEqual,
  );
  return (
    <FlatList
      data={supplements}
      initialNumToRender={7}
      contentContainerStyle={[contentStyle, { gap: SPACING.card }]}
      ListHeaderComponent={
        <ChipGroup
          isScrollable
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<IconTile icon="filter-check-outline" size="hero" />}
          title={NO_MATCH_TITLES[filter]}
          message="None of your supplements match this filter."
        >
          <Button
            variant="tonal"
            label="Show all"
            onPress={() => setFilter('all')}
          />
        </EmptyState>
      }
      renderItem={({ item }) => <SupplementCard supplement={item} />}
    />
  );
}
