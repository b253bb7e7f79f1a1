import { useState, type ReactElement } from 'react';
import { searchNutrients } from '../../domain/nutrients/nutrientSearch';
import { DividedList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { Banner } from '../Feedback/Banner';
import { SearchField } from '../Form/SearchField';
import { TitledSheet } from '../Sheet/TitledSheet';

interface NutrientPickerProps {
  /** The nutrients that the label already has. */
  usedIds: readonly string[];
  onSelect: (nutrientId: string) => void;
  onClose: () => void;
}

export function NutrientPicker({
  usedIds,
  onSelect,
  onClose,
}: NutrientPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const nutrients = searchNutrients(query).filter(
    ({ id }) => !usedIds.includes(id),
  );
  return (
    <TitledSheet title="Add a nutrient" isFullHeight onClose={onClose}>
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
            trailing={<Icon name="plus-circle-outline" size={26} />}
            onPress={() => onSelect(id)}
          />
        ))}
      </DividedList>
    </TitledSheet>
  );
}
