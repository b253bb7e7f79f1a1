import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

interface ManualEntryChoicesProps {
  /** Prefills the editor's name field. */
  name: string;
  includesPhoto?: boolean;
}

export function ManualEntryChoices({
  name,
  includesPhoto = false,
}: ManualEntryChoicesProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CardList>
      {includesPhoto && (
        <ListRow
          leading={<IconTile icon="camera-outline" />}
          title="Photo of label"
          subtitle="Read on this phone"
          onPress={() =>
            navigation.navigate('LabelPhoto', { name, earlierPhotos: [] })
          }
        />
      )}
      <ListRow
        leading={<IconTile icon="pencil-outline" />}
        title="Custom supplement"
        subtitle="Enter it from the label"
        onPress={() =>
          navigation.navigate('SupplementEditor', { kind: 'custom', name })
        }
      />
      <ListRow
        leading={<IconTile icon="text-box-plus-outline" />}
        title="Paste a label"
        subtitle="Text from a shop page"
        onPress={() => navigation.navigate('PasteLabel', { name })}
      />
    </CardList>
  );
}
