import type { ReactElement } from 'react';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { NoSupplements } from '../../components/Supplements/NoSupplements';
import { SupplementList } from '../../components/Supplements/SupplementList';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectActiveSupplements,
  selectListedSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { selectIsStockLow } from '../../store/selectors/stockSelectors';

export function SupplementsScreen(): ReactElement {
  const supplementCount = useAppSelector(selectListedSupplements).length;
  const today = useAppSelector(selectToday);
  const activeSupplements = useAppSelector(selectActiveSupplements).filter(
    supplement =>
      (getLatestRevision(supplement).schedule?.endDate ?? today) >= today,
  );
  const lowStockCount = useAppSelector(
    state =>
      activeSupplements.filter(({ id }) => selectIsStockLow(state, id)).length,
  );
  const subtitle = joinDetails([
    `${activeSupplements.length} active`,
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
