import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CardList } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

/** Both choices start the editor with `name` filled in. */
export function ManualEntryChoices({ name }: { name: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CardList>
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
        subtitle="Text you copied from a photo or page"
        onPress={() => navigation.navigate('PasteLabel', { name })}
      />
    </CardList>
  );
}
