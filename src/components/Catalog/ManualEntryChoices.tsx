import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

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
