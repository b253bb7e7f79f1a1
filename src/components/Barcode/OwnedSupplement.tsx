import type { ReactElement } from 'react';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatUnits } from '../../helpers/number.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import { selectStock } from '../../store/selectors/baseSelectors';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Button } from '../Controls/Button';
import { ListRow } from '../Display/ListRow';

interface OwnedSupplementProps {
  supplement: Supplement;
  onRefill: () => void;
  onAddAsNew: () => void;
}

export function OwnedSupplement({
  supplement,
  onRefill,
  onAddAsNew,
}: OwnedSupplementProps): ReactElement {
  const locale = useLocale();
  const stock = useAppSelector(state => selectStock(state, supplement.id));
  const { form, servingUnitLabel } = getLatestRevision(supplement);
  useAnnouncement(`${supplement.name} is already in your list`);
  return (
    <>
      <ListRow
        leading={<SupplementAvatar form={form} tint={supplement.tint} />}
        overline="Already in your list"
        title={supplement.name}
        subtitle={
          stock?.stockUnits &&
          `${formatUnits(stock.stockUnits, servingUnitLabel, locale)} in stock`
        }
      />
      <Button label="Refill" onPress={onRefill} />
      <Button
        variant="text"
        label="Add as a new supplement"
        onPress={onAddAsNew}
      />
    </>
  );
}
