import { memo, type ReactElement } from 'react';
import { getCompletionPercent } from '../../domain/adherence/completion';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatPercent, joinDetails } from '../../helpers/text.helper';
import type { SupplementCompletion } from '../../store/selectors/adherenceSelectors';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { ListRow } from '../Display/ListRow';

export const CompletionRow = memo(function CompletionRow({
  supplement,
  takenCount,
  dueCount,
}: SupplementCompletion): ReactElement {
  return (
    <ListRow
      leading={
        <SupplementAvatar
          form={getLatestRevision(supplement).form}
          tint={supplement.tint}
        />
      }
      title={supplement.name}
      subtitle={joinDetails([
        `${takenCount} of ${dueCount} taken`,
        supplement.archivedAt !== null && 'Deleted',
      ])}
      value={formatPercent(getCompletionPercent({ takenCount, dueCount }))}
    />
  );
});
