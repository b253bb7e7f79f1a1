import { omit } from 'es-toolkit/object/omit';
import { useMemo, useState } from 'react';
import {
  DEFAULT_SHOPPING_DAY_COUNT,
  listShoppingItems,
  sortShoppingItems,
  type Order,
  type ShoppingItem,
} from '../../domain/planning/shoppingList';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { selectPlanSource } from '../../store/selectors/planningSelectors';
import {
  refillStock,
  undoRefill,
  type RefillChange,
} from '../../store/thunks/stockThunks';
import { useAppDispatch, useAppSelector } from '../app/useAppStore';
import { useServices } from '../app/useServices';

interface Purchase {
  item: ShoppingItem;
  refill: RefillChange;
}

export interface ShoppingList {
  dayCount: number;
  /** What is still needed. */
  neededItems: ShoppingItem[];
  /** Also holds the bought items at their former positions, so that no row moves after a tap. */
  rows: { item: ShoppingItem; refill: RefillChange | undefined }[];
  changeDayCount: (dayCount: number) => void;
  recordPurchase: (item: ShoppingItem, refill: RefillChange) => void;
  buyOrder: (item: ShoppingItem, order: Order) => void;
  undoPurchase: (refill: RefillChange) => void;
}

export function useShoppingList(): ShoppingList {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const source = useAppSelector(selectPlanSource);
  const [dayCount, setDayCount] = useState(DEFAULT_SHOPPING_DAY_COUNT);
  const [purchases, setPurchases] = useState<Record<string, Purchase>>({});
  const neededItems = useMemo(
    () => listShoppingItems(source, dayCount),
    [source, dayCount],
  );
  const items = sortShoppingItems([
    ...neededItems.filter(({ supplement }) => !purchases[supplement.id]),
    ...Object.values(purchases).map(({ item }) => item),
  ]);
  const recordPurchase = (item: ShoppingItem, refill: RefillChange): void =>
    setPurchases(current => ({
      ...current,
      [refill.supplementId]: { item, refill },
    }));

  return {
    dayCount,
    neededItems,
    rows: items.map(item => ({
      item,
      refill: purchases[item.supplement.id]?.refill,
    })),
    recordPurchase,
    changeDayCount(newDayCount) {
      setDayCount(newDayCount);
      setPurchases({});
    },
    buyOrder(item, { units }) {
      dispatch(refillStock(item.supplement.id, units)).then(refill => {
        recordPurchase(item, refill);
        haptics.triggerFeedback('success');
      }, showChangeFailedToast);
    },
    undoPurchase(refill) {
      dispatch(undoRefill(refill)).then(
        () => setPurchases(current => omit(current, [refill.supplementId])),
        showChangeFailedToast,
      );
    },
  };
}
