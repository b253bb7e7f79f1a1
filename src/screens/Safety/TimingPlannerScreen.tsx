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
import type { TimingPlan } from '../../domain/safety/timingPlanner';
import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectTimingPlan } from '../../store/selectors/timingSelectors';
import { acceptTimingPlan } from '../../store/thunks/supplementThunks';
import type { ScreenProps } from '../../types/navigation.type';

export function TimingPlannerScreen({
  navigation,
}: ScreenProps<'TimingPlanner'>): ReactElement {
  const dispatch = useAppDispatch();
  const currentPlan = useAppSelector(selectTimingPlan);

  // The accepted plan stays on screen during the closing transition.
  const [acceptedPlan, setAcceptedPlan] = useState<TimingPlan | null>(null);
  const plan = acceptedPlan ?? currentPlan;
  const hasMoves = plan.moves.length > 0;
  const header = <StackHeader title="Better timing" />;

  const acceptPlan = (): void => {
    setAcceptedPlan(plan);
    navigation.popToTop();
    dispatch(acceptTimingPlan()).then(
      () => showToast({ message: 'Your new times are saved' }),
      showChangeFailedToast,
    );
  };

  if (!hasMoves && plan.unresolvedConflicts.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<IconTile icon="clock-check-outline" size="hero" />}
          title="No clashes"
          message="None of your doses in the next four weeks are too close together."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        hasMoves && (
          <>
            <Button
              label="Use this plan"
              isDisabled={acceptedPlan !== null}
              onPress={acceptPlan}
            />
            <Button
              variant="text"
              label="Keep my times"
              onPress={navigation.goBack}
            />
          </>
        )
      }
    >
      <PlanSummary plan={plan} />
      {plan.unresolvedConflicts.length > 0 && (
        <UnresolvedConflicts conflicts={plan.unresolvedConflicts} />
      )}
      <Section title={hasMoves ? 'Your day after the change' : 'Your day'}>
        <PlannedDay plan={plan} />
      </Section>
      <Caption align="center">
        {hasMoves && 'Doses you have logged stay as they are. '}Medicines aren’t
        checked.
      </Caption>
    </ScrollScreen>
  );
}
