import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/Controls/SegmentedControl';
import { ShareButton } from '../../components/Controls/ShareButton';
import { AppText } from '../../components/Display/AppText';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { Section } from '../../components/Display/Section';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { CostSummary } from '../../components/Shopping/CostSummary';
import { ShoppingRow } from '../../components/Shopping/ShoppingRow';
import { UncountedSection } from '../../components/Shopping/UncountedSection';
import { StockSheet } from '../../components/Stock/StockSheet';
import {
  DEFAULT_SHOPPING_DAY_COUNT,
  type ShoppingItem,
} from '../../domain/planning/shoppingList';
import { canRefill } from '../../domain/stock/stockCounts';
import { formatDuration } from '../../helpers/schedule.helper';
import {
  describeOrderTotal,
  formatShoppingList,
} from '../../helpers/shopping.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useCurrency } from '../../hooks/app/useCurrency';
import { useLocale } from '../../hooks/app/useLocale';
import { useServices } from '../../hooks/app/useServices';
import { useShoppingList } from '../../hooks/planning/useShoppingList';
import { selectPlanSource } from '../../store/selectors/planningSelectors';

const DAY_COUNT_OPTIONS = [14, DEFAULT_SHOPPING_DAY_COUNT, 90].map(value => ({
  value,
  label: formatDuration(value),
}));

export function ShoppingListScreen(): ReactElement {
  const { shareSheet } = useServices();
  const locale = useLocale();
  const currency = useCurrency();
  const source = useAppSelector(selectPlanSource);
  const list = useShoppingList();
  const [refilledItem, setRefilledItem] = useState<ShoppingItem | null>(null);
  const { dayCount, neededItems, rows } = list;
  const format = { today: source.today, locale, currency };
  const refilledStock =
    refilledItem && source.stocks[refilledItem.supplement.id];
  const totalText = describeOrderTotal(neededItems, currency);

  /** Asks for the amount when the pack size is unknown, or the order would exceed the largest stock. */
  const buyItem = (item: ShoppingItem): void => {
    const stockUnits = source.stocks[item.supplement.id]?.stockUnits ?? '0';
    if (item.order && canRefill(stockUnits, item.order.units)) {
      list.buyOrder(item, item.order);
    } else {
      setRefilledItem(item);
    }
  };

  const shareButton = (
    <ShareButton
      accessibilityLabel="Share the list"
      isDisabled={neededItems.length === 0}
      onShare={() =>
        shareSheet.shareText(formatShoppingList(neededItems, dayCount, format))
      }
    />
  );
  return (
    <ScrollScreen
      header={<StackHeader title="Shopping list" action={shareButton} />}
    >
      <CostSummary currency={currency} />
      <SegmentedControl
        label="Period"
        options={DAY_COUNT_OPTIONS}
        value={dayCount}
        onChange={list.changeDayCount}
      />
      {rows.length > 0 ? (
        <Section title={`Runs out within ${formatDuration(dayCount)}`}>
          <CardList>
            {rows.map(row => (
              <ShoppingRow
                key={row.item.supplement.id}
                {...row}
                format={format}
                onBuy={() => buyItem(row.item)}
                onUndo={list.undoPurchase}
              />
            ))}
          </CardList>
          {totalText !== null && (
            <AppText variant="bodyStrong" align="right">
              {totalText}
            </AppText>
          )}
        </Section>
      ) : (
        <EmptyState
          illustration={<IconTile icon="cart-check" size="hero" />}
          title="Nothing to reorder"
          message={`No counted stock runs out within ${formatDuration(dayCount)}.`}
        />
      )}
      <UncountedSection source={source} />
      {refilledItem && refilledStock && (
        <StockSheet
          mode="refill"
          supplement={refilledItem.supplement}
          stock={refilledStock}
          onRefilled={refill => list.recordPurchase(refilledItem, refill)}
          onClose={() => setRefilledItem(null)}
        />
      )}
    </ScrollScreen>
  );
}
