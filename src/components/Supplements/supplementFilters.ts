import { getLatestRevision } from '../../domain/supplements/revisions';
import type { RootState } from '../../store/rootReducer';
import { selectIsStockLow } from '../../store/selectors/stockSelectors';
import type { Option } from '../../types/option.type';
import type { Supplement } from '../../types/supplement.type';

export type SupplementFilter = 'all' | 'lowStock' | 'asNeeded' | 'paused';

export const FILTER_OPTIONS: Option<SupplementFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'lowStock', label: 'Low stock' },
  { value: 'asNeeded', label: 'As needed' },
  { value: 'paused', label: 'Paused' },
];

export const NO_MATCH_TITLES: Record<SupplementFilter, string> = {
  all: 'No supplements yet',
  lowStock: 'Nothing is running low',
  asNeeded: 'Nothing is taken as needed',
  paused: 'Nothing is paused',
};

export function matchesFilter(
  state: RootState,
  supplement: Supplement,
  filter: SupplementFilter,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'lowStock':
      return selectIsStockLow(state, supplement.id);
    case 'asNeeded':
      return getLatestRevision(supplement).schedule === null;
    case 'paused':
      return getLatestRevision(supplement).status === 'paused';
  }
}
