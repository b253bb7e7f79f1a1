import type { ReactElement } from 'react';
import { isTimingConflict } from '../../domain/safety/findings/findingQueries';
import { describeAcknowledgment } from '../../helpers/safety/finding.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useAcknowledgeFindings } from '../../hooks/safety/useAcknowledgeFindings';
import { selectToday } from '../../store/selectors/baseSelectors';
import { withdrawAcknowledgment } from '../../store/thunks/safetyThunks';
import type { SafetyFinding } from '../../types/finding.type';
import { Button } from '../Controls/Button';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';

interface FindingActionsProps {
  finding: SafetyFinding;
  onDone: () => void;
}

export function FindingActions({
  finding,
  onDone,
}: FindingActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const acknowledge = useAcknowledgeFindings();
  const closeAndRun = (action: () => void) => (): void => {
    onDone();
    action();
  };

  const { acknowledgment } = finding;
  if (acknowledgment) {
    return (
      <>
        <Banner
          tone="action"
          icon="check-circle-outline"
          title={describeAcknowledgment(acknowledgment, today)}
          message={
            finding.kind === 'excess'
              ? 'A higher amount, another product or an extra dose brings the warning back.'
              : 'It comes back if what you take changes.'
          }
        />
        <Button
          variant="tonal"
          label="Mark as not reviewed"
          onPress={closeAndRun(() =>
            dispatch(withdrawAcknowledgment(acknowledgment)),
          )}
        />
      </>
    );
  }

  const isConflict = isTimingConflict(finding);
  const untimedMedicine =
    finding.kind === 'medicine' &&
    finding.gap &&
    finding.medicine.times.length === 0
      ? finding.medicine
      : null;
  return (
    <Column gap="xs">
      {isConflict && (
        <Button
          label="Find better times"
          onPress={closeAndRun(() => navigation.navigate('TimingPlanner'))}
        />
      )}
      {untimedMedicine && (
        <Button
          label="Add the medicine’s times"
          onPress={closeAndRun(() =>
            navigation.navigate('Medicine', untimedMedicine, { pop: true }),
          )}
        />
      )}
      <Button
        variant="tonal"
        label={
          finding.kind === 'excess'
            ? 'My clinician advised this'
            : 'My clinician knows about this'
        }
        onPress={closeAndRun(() => acknowledge([finding], 'clinician'))}
      />
      <Button
        variant="tonal"
        label={isConflict ? 'Keep my times' : 'I know about this'}
        onPress={closeAndRun(() =>
          acknowledge([finding], isConflict ? 'keepTimes' : 'aware'),
        )}
      />
    </Column>
  );
}
