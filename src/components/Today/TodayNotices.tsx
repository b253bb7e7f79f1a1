import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { getCompletion } from '../../domain/adherence/completion';
import { formatDoseDateTime } from '../../helpers/dose.helper';
import { formatCount } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import {
  selectTodayDoses,
  selectYesterday,
} from '../../store/selectors/doseSelectors';
import { selectHasTimingConflict } from '../../store/selectors/timingSelectors';
import {
  selectNextDose,
  selectYesterdayOfferCount,
} from '../../store/selectors/todaySelectors';
import { saveState } from '../../store/thunks/persistenceThunks';
import type { Completion } from '../../types/adherence.type';
import { Banner, type BannerProps } from '../Feedback/Banner';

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

export function YesterdayNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const date = useAppSelector(selectYesterday);
  const doseCount = useAppSelector(selectYesterdayOfferCount);
  return doseCount > 0 ? (
    <Banner
      tone="neutral"
      icon="history"
      message={`${formatCount(doseCount, 'dose')} not logged yesterday`}
      onPress={() => navigation.navigate('HistoryDay', { date })}
    />
  ) : null;
}

function describeFinishedDay({
  takenCount,
  dueCount,
}: Completion): BannerProps {
  if (dueCount === 0) {
    return {
      tone: 'action',
      icon: 'calendar-blank-outline',
      title: 'Nothing due today',
    };
  }
  return takenCount === dueCount
    ? {
        tone: 'action',
        icon: 'check-decagram-outline',
        title: 'All done for today',
      }
    : {
        tone: 'neutral',
        icon: 'playlist-check',
        title: 'Nothing left to log today',
      };
}

/** Shown when no slot of today is left to log. */
export function DayCompleteNotice(): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const nextDose = useAppSelector(selectNextDose);
  const completion = useAppSelector(
    state => getCompletion(selectTodayDoses(state)),
    shallowEqual,
  );
  if (nextDose?.plannedDate === today) {
    return null;
  }
  return (
    <Banner
      {...describeFinishedDay(completion)}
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
  return useAppSelector(selectHasTimingConflict) ? (
    <Banner
      tone="info"
      icon="auto-fix"
      title="Some doses are close together"
      message="See a better timing plan"
      onPress={() => navigation.navigate('TimingPlanner')}
    />
  ) : null;
}
