import { useMemo, useState, type ReactElement } from 'react';
import { searchNutrients } from '../../domain/nutrients/nutrientSearch';
import { DividedList } from '../Display/Card';
import { ListRow, type ListRowProps } from '../Display/ListRow';
import { Banner } from '../Feedback/Banner';
import { SearchField } from '../Form/SearchField';

interface NutrientSearchListProps {
  /** The nutrients that the label already has. */
  excludedIds: readonly string[];
  getRowProps: (nutrientId: string) => Partial<ListRowProps>;
}

export function NutrientSearchList({
  excludedIds,
  getRowProps,
}: NutrientSearchListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchNutrients(query), [query]);
  const nutrients = matches.filter(({ id }) => !excludedIds.includes(id));
  return (
    <>
      <SearchField label="Search nutrients" query={query} onChange={setQuery} />
      {nutrients.length === 0 && (
        <Banner
          tone="neutral"
          icon="magnify-close"
          title="Nothing to add by that name"
          message="It may be on your list already. Herbs, blends and probiotics go under Other ingredients."
        />
      )}
      <DividedList>
        {nutrients.map(({ id, name, aliases }) => (
          <ListRow
            key={id}
            aria-label={name}
            title={name}
            subtitle={aliases.join(', ')}
            {...getRowProps(id)}
          />
        ))}
      </DividedList>
    </>
  );
}
