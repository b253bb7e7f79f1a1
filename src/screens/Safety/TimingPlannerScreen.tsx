import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { Caption } from '../../components/Display/AppText';
import { IconTile } from '../../components/Display/IconTile';
import { Section } from '../../components/Display/Section';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { PlannedDay } from '../../components/Planner/PlannedDay';
import { PlanSummary } from '../../components/Planner/PlanSummary';
import { UnresolvedConflicts } from '../../components/Planner/UnresolvedConflicts';
import { isTimingConflict } from '../../domain/safety/findings/findingQueries';
import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { useAppStore } from '../../hooks/app/useAppStore';
import { useRunOnce } from '../../hooks/common/useRunOnce';
import { useAcknowledgeFindings } from '../../hooks/safety/useAcknowledgeFindings';
import { selectTimingPlan } from '../../store/selectors/timingSelectors';
import { acceptTimingPlan } from '../../store/thunks/supplementThunks';
import type { ScreenProps } from '../../types/navigation.type';

export function TimingPlannerScreen({
  navigation,
}: ScreenProps<'TimingPlanner'>): ReactElement {
  const { dispatch, getState } = useAppStore();
  const acknowledge = useAcknowledgeFindings();
  // Computed once, so that the plan which is accepted is the one on screen.
  const [plan] = useState(() => selectTimingPlan(getState()));
  const findings = [...plan.resolvedFindings, ...plan.unresolvedFindings];
  const hasMoves = plan.moves.length > 0;
  const header = <StackHeader title="Better timing" />;

  const acceptPlan = useRunOnce(() => {
    navigation.goBack();
    dispatch(acceptTimingPlan(plan)).then(
      () => showToast({ message: 'Your new times are saved' }),
      showChangeFailedToast,
    );
  });
  const keepTimes = useRunOnce(() => {
    navigation.goBack();
    const conflicts = findings.filter(isTimingConflict);
    if (conflicts.length > 0) {
      acknowledge(conflicts, 'keepTimes');
    }
  });

  if (findings.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<IconTile icon="clock-check-outline" size="hero" />}
          title="No clashes"
          message="None of your planned doses are closer than a published gap."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {hasMoves && <Button label="Use this plan" onPress={acceptPlan} />}
          <Button
            variant={hasMoves ? 'text' : 'tonal'}
            label="Keep my times"
            onPress={keepTimes}
          />
        </>
      }
    >
      <PlanSummary plan={plan} />
      {plan.unresolvedFindings.length > 0 && (
        <UnresolvedConflicts findings={plan.unresolvedFindings} />
      )}
      <Section title={hasMoves ? 'Your day after the change' : 'Your day'}>
        <PlannedDay plan={plan} />
      </Section>
      {hasMoves && (
        <Caption align="center">
          Doses you have logged stay as they are.
        </Caption>
      )}
    </ScrollScreen>
  );
}
