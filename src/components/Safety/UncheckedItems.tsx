import type { ReactElement } from 'react';
import { getMedicineCoverage } from '../../domain/safety/medicines/knownMedicines';
import { hasKnownIngredient } from '../../domain/safety/substances/substances';
import { formatMedicineName } from '../../helpers/safety/medicine.helper';
import { formatList } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectPlan } from '../../store/selectors/planSelectors';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';

/** Names the products and medicines about which the check can say nothing. */
export function UncheckedItems(): ReactElement | null {
  const { products } = useAppSelector(selectPlan);
  const medicines = useAppSelector(selectMedicines);
  const names = [
    ...products
      .filter(({ substanceIds }) => !hasKnownIngredient(substanceIds))
      .map(({ supplement }) => supplement.name),
    ...medicines
      .filter(medicine => getMedicineCoverage(medicine) !== 'checked')
      .map(formatMedicineName),
  ];
  if (names.length === 0) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="help" tone="underTarget" />}
        title="Not checked"
        subtitle={`Our sources don’t cover ${formatList(names)}.`}
      />
    </CardList>
  );
}
