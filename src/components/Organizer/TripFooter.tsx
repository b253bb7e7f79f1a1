import type { ReactElement } from 'react';
import { addDays } from '../../domain/common/localDate';
import { listItemIds, type TripPlan } from '../../domain/planning/tripPlan';
import { describeResumption } from '../../helpers/pause.helper';
import { usePauseActions } from '../../hooks/planning/usePauseActions';
import type { LocalDate } from '../../types/primitive.type';
import { Button } from '../Controls/Button';
import { Caption } from '../Display/AppText';

/** Pauses what stays at home. It has the same controls in every state, so that the list above keeps its height. */
export function TripFooter({
  plan: { range, homeItems },
  today,
}: {
  plan: TripPlan;
  today: LocalDate;
}): ReactElement {
  const { pauseWithUndo } = usePauseActions();
  const ids = listItemIds(homeItems.filter(({ isPaused }) => !isPaused));
  const subject =
    ids.length === 1 ? 'the 1 that stays' : `the ${ids.length} that stay`;
  return (
    <>
      <Caption align="center">
        {homeItems.length === 0
          ? 'Uncheck what you leave at home.'
          : describeResumption(
              homeItems.length,
              addDays(range.endDate, 1),
              today,
            )}
      </Caption>
      <Button
        label={`Pause ${ids.length === 0 ? 'what stays' : subject} at home`}
        isDisabled={ids.length === 0}
        onPress={() =>
          pauseWithUndo(ids, range, `${ids.length} paused for the trip`)
        }
      />
    </>
  );
}
