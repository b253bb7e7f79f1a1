import type { ReactElement } from 'react';
import {
  listItemIds,
  listResumeDates,
  type TripPlan,
} from '../../domain/planning/tripPlan';
import { describeResumption } from '../../helpers/pause.helper';
import { formatCount } from '../../helpers/text.helper';
import { usePauseActions } from '../../hooks/planning/usePauseActions';
import type { LocalDate } from '../../types/primitive.type';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';

function describeHomeItems(plan: TripPlan, today: LocalDate): string {
  const [resumeDate, ...otherDates] = listResumeDates(plan);
  if (resumeDate === undefined) {
    return 'Uncheck what you leave at home.';
  }
  return otherDates.length === 0
    ? describeResumption(plan.homeItems.length, resumeDate, today)
    : 'Each resumes when its own pause ends.';
}

function getButtonLabel(
  { homeItems }: TripPlan,
  unpausedCount: number,
): string {
  if (unpausedCount > 0) {
    return `Pause the ${formatCount(unpausedCount, 'that stays', 'that stay')} at home`;
  }
  return homeItems.length > 0
    ? 'Paused for the trip'
    : 'Pause what stays at home';
}

/** Pauses what stays at home. It has the same controls in every state, so that the list above keeps its height. */
export function TripFooter({
  plan,
  today,
}: {
  plan: TripPlan;
  today: LocalDate;
}): ReactElement {
  const { pauseWithUndo } = usePauseActions();
  const ids = listItemIds(plan.homeItems.filter(({ isPaused }) => !isPaused));
  return (
    <>
      <Caption align="center">{describeHomeItems(plan, today)}</Caption>
      <Button
        label={getButtonLabel(plan, ids.length)}
        isDisabled={ids.length === 0}
        onPress={() =>
          pauseWithUndo(ids, plan.range, `${ids.length} paused for the trip`)
        }
      />
    </>
  );
}
