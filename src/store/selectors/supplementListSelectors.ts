import { sortBy } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string/deburr';
import { toDayNumber } from '../../domain/common/localDate';
import { hasEnded } from '../../domain/schedule/dueDays';
import { isPausedOnDate } from '../../domain/schedule/pauses';
import { getLatestRevision } from '../../domain/supplements/revisions';
import type { Supplement } from '../../types/supplement.type';
import type { RootState } from '../rootReducer';
import {
  selectActiveSupplements,
  selectListedSupplements,
  selectSupplementsByName,
  selectToday,
} from './baseSelectors';
import { selectIsStockLow, selectStockForecast } from './stockSelectors';

const SUPPLEMENT_FILTERS = [
  'all',
  'lowStock',
  'asNeeded',
  'paused',
  'ended',
] as const;

export type SupplementFilter = (typeof SUPPLEMENT_FILTERS)[number];
export type SupplementOrder = 'runOut' | 'name';

export interface SupplementListOptions {
  filter: SupplementFilter;
  order: SupplementOrder;
  query: string;
}

function matchesFilter(
  state: RootState,
  supplement: Supplement,
  filter: SupplementFilter,
): boolean {
  const today = selectToday(state);
  switch (filter) {
    case 'all':
      return !hasEnded(supplement, today);
    case 'lowStock':
      return selectIsStockLow(state, supplement.id);
    case 'asNeeded':
      return getLatestRevision(supplement).schedule === null;
    case 'paused':
      return isPausedOnDate(supplement, today) && !hasEnded(supplement, today);
    case 'ended':
      return hasEnded(supplement, today);
  }
}

function matchesQuery({ name }: Supplement, query: string): boolean {
  const normalizeText = (text: string): string =>
    deburr(text)
      .toLowerCase()
      .replace(/[-'’.]/g, '');
  return normalizeText(query)
    .split(/\s+/)
    .every(word => normalizeText(name).includes(word));
}

/** `all`, and the other filters that match a supplement. */
export const selectAvailableFilters = (state: RootState): SupplementFilter[] =>
  SUPPLEMENT_FILTERS.filter(
    filter =>
      filter === 'all' ||
      selectListedSupplements(state).some(supplement =>
        matchesFilter(state, supplement, filter),
      ),
  );

/** A search of `all` also finds ended supplements. By run-out, low stock is first and paused supplements last. */
export function selectVisibleSupplements(
  state: RootState,
  { filter, order, query }: SupplementListOptions,
): Supplement[] {
  const ignoresFilter = filter === 'all' && query.trim() !== '';
  const matches = selectSupplementsByName(state).filter(
    supplement =>
      supplement.archivedAt === null &&
      matchesQuery(supplement, query) &&
      (ignoresFilter || matchesFilter(state, supplement, filter)),
  );
  const getDepletionDayNumber = ({ id }: Supplement): number => {
    const date = selectStockForecast(state, id)?.depletionDate;
    return date ? toDayNumber(date) : Infinity;
  };
  return order === 'name'
    ? matches
    : sortBy(matches, [
        supplement => !matchesFilter(state, supplement, 'lowStock'),
        supplement => matchesFilter(state, supplement, 'paused'),
        getDepletionDayNumber,
      ]);
}

export const selectUnpausedCount = (state: RootState): number =>
  selectActiveSupplements(state).filter(
    supplement => !isPausedOnDate(supplement, selectToday(state)),
  ).length;

export const selectLowStockCount = (state: RootState): number =>
  selectActiveSupplements(state).filter(({ id }) => selectIsStockLow(state, id))
    .length;
