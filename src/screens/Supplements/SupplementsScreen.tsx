import type { ReactElement } from 'react';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { NoSupplements } from '../../components/Supplements/NoSupplements';
import { SupplementList } from '../../components/Supplements/SupplementList';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectListedSupplements } from '../../store/selectors/baseSelectors';
import {
  selectLowStockCount,
  selectUnpausedCount,
} from '../../store/selectors/supplementListSelectors';

export function SupplementsScreen(): ReactElement {
  const supplementCount = useAppSelector(selectListedSupplements).length;
  const activeCount = useAppSelector(selectUnpausedCount);
  const lowStockCount = useAppSelector(selectLowStockCount);
  const subtitle = joinDetails([
    `${activeCount} active`,
    lowStockCount > 0 && `${lowStockCount} running low`,
  ]);
  return (
    <Screen header={<TabHeader title="Supplements" subtitle={subtitle} />}>
      {supplementCount === 0 ? (
        <NoSupplements
          title="Your list is empty"
          message="Add what you take to keep its schedule and stock in one place."
        />
      ) : (
        // The key resets the filter, which could otherwise hide a supplement just added.
        <SupplementList key={supplementCount} />
      )}
    </Screen>
  );
}
