import type { ReactElement } from 'react';
import { getLatestRevision } from '../../domain/supplements/revisions';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { ListRow, type ListRowProps } from '../Display/ListRow';

interface StockItemRowProps extends Omit<ListRowProps, 'leading' | 'title'> {
  supplement: Supplement;
  hasAvatar?: boolean;
}

/** A row of a packing, shopping or cost list, led by the supplement's current form and its name. */
export function StockItemRow({
  supplement,
  hasAvatar = true,
  ...rowProps
}: StockItemRowProps): ReactElement {
  const { form } = getLatestRevision(supplement);
  return (
    <ListRow
      leading={
        hasAvatar && <SupplementAvatar form={form} tint={supplement.tint} />
      }
      title={supplement.name}
      {...rowProps}
    />
  );
}
