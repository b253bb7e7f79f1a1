import type { ReactElement } from 'react';
import { getDayCompletion } from '../../domain/adherence/adherence';
import { formatDoseDateTime } from '../../helpers/dose.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import {
  selectNextDose,
  selectTodayDoses,
} from '../../store/selectors/doseSelectors';
import { selectTimingPlan } from '../../store/selectors/timingSelectors';
import { saveState } from '../../store/thunks/persistenceThunks';
import { Banner } from '../Feedback/Banner';
import { describePlanEffect } from '../Planner/planText';

export function UnsavedChangesNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    state => state.session.writeFailureCount > 0,
  );
  return hasFailed ? (
    <Banner
      tone="danger"
      icon="content-save-alert-outline"
      title="Your latest changes aren’t saved"
      message="Free up some space on this phone, then tap to try again."
      onPress={() => dispatch(saveState())}
    />
  ) : null;
}

/** Shown when no slot of today is left to log. */
export function DayCompleteNotice(): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const nextDose = useAppSelector(selectNextDose);
  const isAnyDue = useAppSelector(
    state => getDayCompletion(selectTodayDoses(state)).dueCount > 0,
  );
  if (nextDose?.plannedDate === today) {
    return null;
  }
  return (
    <Banner
      tone="action"
      icon={isAnyDue ? 'check-decagram-outline' : 'calendar-blank-outline'}
      title={isAnyDue ? 'All done for today' : 'Nothing due today'}
      message={
        nextDose
          ? `Your next dose is ${formatDoseDateTime(nextDose, today, locale)}.`
          : undefined
      }
    />
  );
}

export function TimingPlanNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const plan = useAppSelector(selectTimingPlan);
  if (plan.moves.length === 0 && plan.unresolvedConflicts.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="auto-fix"
      title={describePlanEffect(plan)}
      message={
        plan.moves.length > 0
          ? 'See a better timing plan'
          : 'See which doses are too close'
      }
      onPress={() => navigation.navigate('TimingPlanner')}
    />
  );
}
