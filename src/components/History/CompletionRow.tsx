import { memo, type ReactElement } from 'react';
import { getCompletionPercent } from '../../domain/adherence/completion';
import { formatPercent, joinDetails } from '../../helpers/text.helper';
import type { SupplementCompletion } from '../../store/selectors/adherenceSelectors';
import { SupplementItemRow } from '../Supplements/SupplementItemRow';

export const CompletionRow = memo(function CompletionRow({
  supplement,
  takenCount,
  dueCount,
}: SupplementCompletion): ReactElement {
  return (
    <SupplementItemRow
      supplement={supplement}
      subtitle={joinDetails([
        `${takenCount} of ${dueCount} taken`,
        supplement.archivedAt !== null && 'Deleted',
      ])}
      value={formatPercent(getCompletionPercent({ takenCount, dueCount }))}
    />
  );
});
