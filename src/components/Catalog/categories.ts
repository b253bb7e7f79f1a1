import type { CatalogCategory } from '../../types/catalog.type';
import type { Option } from '../../types/option.type';

export const CATEGORY_OPTIONS: Option<CatalogCategory | null>[] = [
  { value: null, label: 'All' },
  { value: 'vitamin', label: 'Vitamins' },
  { value: 'mineral', label: 'Minerals' },
  { value: 'herb', label: 'Herbs' },
  { value: 'ergogenic', label: 'Performance' },
  { value: 'other', label: 'Other' },
];
