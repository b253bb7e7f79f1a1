import type { ReactElement } from 'react';
import {
  listItemIds,
  listResumeDates,
  type TripPlan,
} from '../../domain/planning/tripPlan';
import { describeResumption } from '../../helpers/pause.helper';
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
  const subject =
    ids.length === 1 ? 'the 1 that stays' : `the ${ids.length} that stay`;
  return (
    <>
      <Caption align="center">{describeHomeItems(plan, today)}</Caption>
      <Button
        label={`Pause ${ids.length === 0 ? 'what stays' : subject} at home`}
        isDisabled={ids.length === 0}
        onPress={() =>
          pauseWithUndo(ids, plan.range, `${ids.length} paused for the trip`)
        }
      />
    </>
  );
}
