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
import { formatDateInSentence } from '../../helpers/date.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import {
  selectTimingPlan,
  selectTimingPlanStartDate,
} from '../../store/selectors/timingSelectors';
import { acceptTimingPlan } from '../../store/thunks/supplementThunks';
import type { ScreenProps } from '../../types/navigation.type';

export function TimingPlannerScreen({
  navigation,
}: ScreenProps<'TimingPlanner'>): ReactElement {
  const dispatch = useAppDispatch();
  const currentPlan = useAppSelector(selectTimingPlan);
  const startText = useAppSelector(state =>
    formatDateInSentence(selectTimingPlanStartDate(state), selectToday(state)),
  );
  // The accepted plan stays on screen during the closing transition.
  const [acceptedPlan, setAcceptedPlan] = useState<TimingPlan | null>(null);
  const plan = acceptedPlan ?? currentPlan;
  const hasMoves = plan.moves.length > 0;
  const header = <StackHeader title="Better timing" />;

  const acceptPlan = (): void => {
    setAcceptedPlan(plan);
    dispatch(acceptTimingPlan());
    navigation.popToTop();
    showToast({ message: `Your new times start ${startText}` });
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
        {hasMoves && `The new times start ${startText}. `}Medicines aren’t
        checked.
      </Caption>
    </ScrollScreen>
  );
}
