import type { ReactElement } from 'react';
import { getLatestRevision } from '../../domain/supplements/revisions';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { ListRow, type ListRowProps } from '../Display/ListRow';

interface SupplementItemRowProps extends Omit<
  ListRowProps,
  'leading' | 'title'
> {
  supplement: Supplement;
  hasAvatar?: boolean;
}

/** A `ListRow` led by the supplement's current form and its name. */
export function SupplementItemRow({
  supplement,
  hasAvatar = true,
  ...rowProps
}: SupplementItemRowProps): ReactElement {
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
