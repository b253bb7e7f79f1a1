import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACING } from '../../constants/dimensions';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectListedSupplements } from '../../store/selectors/baseSelectors';
import {
  selectAvailableFilters,
  type SupplementFilter,
  type SupplementListOptions,
} from '../../store/selectors/supplementListSelectors';
import { ChipGroup } from '../Controls/ChipGroup';
import { LinkButton } from '../Controls/LinkButton';
import { Caption } from '../Display/AppText';
import { SearchField } from '../Form/SearchField';
import { Column, SpacedRow } from '../Layout/Flex';

/** A longer list gets search and sorting. */
const MAX_SHORT_LIST_LENGTH = 7;

const FILTER_LABELS: Record<SupplementFilter, string> = {
  all: 'All',
  lowStock: 'Low stock',
  asNeeded: 'As needed',
  paused: 'Paused',
  ended: 'Ended',
};

const ORDERS = {
  runOut: {
    description: 'Soonest to run out first',
    switchLabel: 'Sort by name',
    otherOrder: 'name',
  },
  name: {
    description: 'A to Z',
    switchLabel: 'Sort by run-out',
    otherOrder: 'runOut',
  },
} as const;

interface SupplementListControlsProps {
  options: SupplementListOptions;
  /** The rows that match `options`. */
  rowCount: number;
  onChange: (options: SupplementListOptions) => void;
}

/** Search, filters and sorting, each only when it can change the list. */
export function SupplementListControls({
  options,
  rowCount,
  onChange,
}: SupplementListControlsProps): ReactElement {
  const isLongList =
    useAppSelector(selectListedSupplements).length > MAX_SHORT_LIST_LENGTH;
  const isSortable = isLongList && rowCount > 1;
  const filters = uniq([
    ...useAppSelector(selectAvailableFilters, shallowEqual),
    options.filter,
  ]);
  const { description, switchLabel, otherOrder } = ORDERS[options.order];
  return (
    <Column
      gap="xs"
      style={!isSortable && (isLongList || filters.length > 1) && styles.spaced}
    >
      {isLongList && (
        <SearchField
          label="Search your supplements"
          query={options.query}
          onChange={query => onChange({ ...options, query })}
        />
      )}
      {filters.length > 1 && (
        <ChipGroup
          isScrollable
          label="Show"
          options={filters.map(value => ({
            value,
            label: FILTER_LABELS[value],
          }))}
          value={options.filter}
          onChange={filter => onChange({ ...options, filter })}
        />
      )}
      {isSortable && (
        <SpacedRow style={styles.order}>
          <Caption>{description}</Caption>
          <LinkButton
            label={switchLabel}
            onPress={() => onChange({ ...options, order: otherOrder })}
          />
        </SpacedRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACING.sm },
  order: { marginTop: -SPACING.xs },
});
