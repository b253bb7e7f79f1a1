import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type { ShoppingItem } from '../../domain/planning/shoppingList';
import { formatRelativeDate } from '../../helpers/date.helper';
import {
  describeOrder,
  type ShoppingFormat,
} from '../../helpers/shopping.helper';
import { formatStockUnits } from '../../helpers/supplement.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import {
  useIsCompactLayout,
  useIsNarrowLayout,
} from '../../hooks/appearance/useFontScale';
import type { RefillChange } from '../../store/thunks/stockThunks';
import { Button } from '../Controls/Button';
import { Row } from '../Layout/Flex';
import { SupplementItemRow } from '../Supplements/SupplementItemRow';

interface ShoppingRowProps {
  item: ShoppingItem;
  /** Set once the item is bought. */
  refill: RefillChange | undefined;
  format: ShoppingFormat;
  onBuy: () => void;
  onUndo: (refill: RefillChange) => void;
}

export function ShoppingRow({
  item,
  refill,
  format,
  onBuy,
  onUndo,
}: ShoppingRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const hasAvatar = !useIsNarrowLayout();
  const { supplement, shortage } = item;
  const refillText =
    refill &&
    `${formatStockUnits(refill.units, supplement, format.locale)} added`;
  useAnnouncement(refillText);
  const needText = joinDetails([
    shortage
      ? formatRelativeDate(shortage.depletionDate, format.today)
      : 'Running low',
    describeOrder(item, format),
  ]);
  const label = refill ? 'Undo' : 'Bought';
  const button = (
    <Button
      variant={refill ? 'text' : 'tonal'}
      size="small"
      label={label}
      accessibilityLabel={`${label}, ${supplement.name}`}
      onPress={refill ? () => onUndo(refill) : onBuy}
    />
  );
  return (
    <SupplementItemRow
      supplement={supplement}
      hasAvatar={hasAvatar}
      titleColor={refill && 'textSecondary'}
      subtitle={insertNonBreakingSpaces(refillText ?? needText)}
      trailing={!isCompact && button}
    >
      {isCompact && <Row style={styles.button}>{button}</Row>}
    </SupplementItemRow>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.xs } });
