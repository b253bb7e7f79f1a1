import { useState, type ReactElement } from 'react';
import {
  COST_DAY_COUNT,
  type SupplementCost,
} from '../../domain/planning/monthlyCost';
import type { Currency } from '../../helpers/currency.helper';
import { formatStockUnits } from '../../helpers/supplement.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { Supplement } from '../../types/supplement.type';
import { Caption } from '../Display/AppText';
import { DividedList } from '../Display/Card';
import { TitledSheet } from '../Sheet/TitledSheet';
import { SupplementItemRow } from '../Supplements/SupplementItemRow';
import { PackForm } from './PackForm';

interface CostSheetProps {
  items: readonly SupplementCost[];
  currency: Currency;
  onClose: () => void;
}

/** The monthly cost of each supplement. A row opens the form of its pack. */
export function CostSheet({
  items,
  currency,
  onClose,
}: CostSheetProps): ReactElement {
  const locale = useLocale();
  const [editedSupplement, setEditedSupplement] = useState<Supplement | null>(
    null,
  );
  return (
    <TitledSheet
      title={editedSupplement?.name ?? 'Cost a month'}
      onClose={onClose}
    >
      {editedSupplement ? (
        <PackForm
          supplement={editedSupplement}
          onFinish={() => setEditedSupplement(null)}
        />
      ) : (
        <>
          <Caption>
            What the doses of the next {COST_DAY_COUNT} days cost. As-needed
            doses aren’t counted.
          </Caption>
          <DividedList>
            {items.map(({ supplement, units, cost }) => (
              <SupplementItemRow
                key={supplement.id}
                supplement={supplement}
                subtitle={formatStockUnits(units, supplement, locale)}
                value={cost === null ? 'Add price' : currency.formatPrice(cost)}
                onPress={() => setEditedSupplement(supplement)}
              />
            ))}
          </DividedList>
        </>
      )}
    </TitledSheet>
  );
}
