import type { ReactElement } from 'react';
import {
  getResumeDate,
  listUpcomingPauses,
} from '../../domain/schedule/pauses';
import { formatShortRange } from '../../helpers/date.helper';
import { describeResumption } from '../../helpers/pause.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { usePauseActions } from '../../hooks/planning/usePauseActions';
import { cancelPause } from '../../store/thunks/pauseThunks';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { LinkButton } from '../Controls/LinkButton';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Banner } from '../Feedback/Banner';

/** The current pause of `supplement`, and each planned one with a way to cancel it. */
export function PauseNotices({
  supplement,
  today,
}: {
  supplement: Supplement;
  today: LocalDate;
}): ReactElement {
  const { changeWithUndo } = usePauseActions();
  const resumeDate = getResumeDate(supplement, today);
  const upcomingPauses = listUpcomingPauses(supplement, today);
  return (
    <>
      {resumeDate !== today && (
        <Banner
          tone="neutral"
          icon="pause"
          title="Paused"
          message={describeResumption(1, resumeDate, today)}
        />
      )}
      {upcomingPauses.length > 0 && (
        <CardList>
          {upcomingPauses.map(pause => {
            const datesText = formatShortRange(pause, today);
            return (
              <ListRow
                key={datesText}
                leading={<IconTile icon="pause" tone="neutral" />}
                title="Planned pause"
                subtitle={capitalizeText(datesText)}
                trailing={
                  <LinkButton
                    label="Cancel"
                    accessibilityLabel={`Cancel the pause, ${datesText}`}
                    onPress={() =>
                      changeWithUndo(
                        cancelPause(supplement.id, pause),
                        'Pause removed',
                      )
                    }
                  />
                }
              />
            );
          })}
        </CardList>
      )}
    </>
  );
}
