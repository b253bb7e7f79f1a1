import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsAfterFirstFrame } from '../../hooks/appearance/useIsAfterFirstFrame';
import {
  selectVisibleSupplements,
  type SupplementListOptions,
} from '../../store/selectors/supplementListSelectors';
import { Button } from '../Controls/Button';
import { CardSegment } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { EmptyState } from '../Feedback/EmptyState';
import { Column } from '../Layout/Flex';
import { useScrollContentStyle } from '../Layout/Screen';
import { SupplementListControls } from './SupplementListControls';
import { SupplementRow } from './SupplementRow';
import { SupplementTools } from './SupplementTools';

const DEFAULT_OPTIONS: SupplementListOptions = {
  filter: 'all',
  order: 'runOut',
  query: '',
};

function NoMatches({
  options,
  onChange,
}: {
  options: SupplementListOptions;
  onChange: (options: SupplementListOptions) => void;
}): ReactElement {
  const hasOnlyEnded = options.filter === 'all' && options.query.trim() === '';
  return hasOnlyEnded ? (
    <EmptyState
      illustration={<IconTile icon="flag-checkered" size="hero" />}
      title="Every course has ended"
      message="Add a supplement, or open an ended one to start it again."
    >
      <Button
        variant="tonal"
        label="Show ended"
        onPress={() => onChange({ ...options, filter: 'ended' })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={<IconTile icon="filter-check-outline" size="hero" />}
      title="No matches"
      message="None of your supplements match this search or filter."
    >
      <Button
        variant="tonal"
        label="Show all"
        onPress={() => onChange({ ...options, filter: 'all', query: '' })}
      />
    </EmptyState>
  );
}

export function SupplementList(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const showsRows = useIsAfterFirstFrame();
  const supplements = useAppSelector(
    state => selectVisibleSupplements(state, options),
    shallowEqual,
  );
  return (
    <FlatList
      data={showsRows ? supplements : []}
      initialNumToRender={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Column gap="card">
          <SupplementTools />
          <SupplementListControls
            options={options}
            rowCount={supplements.length}
            onChange={setOptions}
          />
        </Column>
      }
      ListEmptyComponent={
        showsRows ? (
          <NoMatches options={options} onChange={setOptions} />
        ) : undefined
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={supplements.length}>
          <SupplementRow supplement={item} />
        </CardSegment>
      )}
    />
  );
}
