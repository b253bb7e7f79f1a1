import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { SlotConstraint } from '../../domain/safety/timingPlanner';
import { formatList } from '../../helpers/text.helper';
import { Caption } from '../Display/AppText';
import { Banner } from '../Feedback/Banner';

export function UnresolvedConflicts({
  conflicts,
}: {
  conflicts: readonly SlotConstraint[];
}): ReactElement {
  const pairs = uniq(
    conflicts.map(({ slots }) =>
      formatList(slots.map(({ supplement }) => supplement.name)),
    ),
  );
  return (
    <Banner
      tone="warning"
      title="Still too close together"
      message="The day has no free time that keeps these apart. A pharmacist can tell you which matters most."
    >
      {pairs.map(pair => (
        <Caption key={pair} variant="captionStrong" color="warning">
          {pair}
        </Caption>
      ))}
    </Banner>
  );
}
