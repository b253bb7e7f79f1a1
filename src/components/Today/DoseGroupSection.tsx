import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { SPACING } from '../../constants/dimensions';
import { getDayPeriod } from '../../domain/common/localTime';
import {
  getGroupUrgency,
  type DoseGroup,
  type GroupUrgency,
} from '../../domain/doses/doseGroups';
import { formatTime } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useEasedValue } from '../../hooks/appearance/useEasedValue';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import type { RootState } from '../../store/rootReducer';
import { selectNow, selectToday } from '../../store/selectors/baseSelectors';
import { selectPendingGroupDoses } from '../../store/selectors/todaySelectors';
import type { Dose } from '../../types/history.type';
import type { BadgeProps } from '../Display/Badge';
import { CardList } from '../Display/Card';
import { SectionHeader } from '../Display/Section';
import { PERIOD_ICONS } from '../Dose/periodIcons';
import { TodayDoseRow } from './TodayDoseRow';

function getUrgencyBadge(urgency: GroupUrgency): BadgeProps | undefined {
  switch (urgency.kind) {
    case 'none':
      return undefined;
    case 'optional':
      return { label: 'Optional', tone: 'neutral' };
    case 'due':
      return { label: 'Due now', tone: 'action' };
    case 'overdue':
      return {
        label: `${urgency.hourCount} h ago`,
        tone: 'warning',
        icon: 'clock-alert-outline',
      };
  }
}

const selectUrgency = (state: RootState, group: DoseGroup): GroupUrgency =>
  getGroupUrgency(
    group,
    selectPendingGroupDoses(state, group),
    selectNow(state),
  );

function GroupHeader({ group }: { group: DoseGroup }): ReactElement {
  const locale = useLocale();
  const { takeDosesNow } = useDoseActions();
  const isToday = useAppSelector(selectToday) === group.plannedDate;
  const urgency = useAppSelector(
    state => selectUrgency(state, group),
    shallowEqual,
  );
  const hasSeveralPending = useAppSelector(
    state => selectPendingGroupDoses(state, group).length > 1,
  );
  const title = formatTime(group.time, locale);
  const takeAll = {
    label: 'Take all',
    accessibilityLabel: `Take all, ${title}`,
    onPress: () => takeDosesNow(group.plannedDate, group.doseIds),
  };
  return (
    <SectionHeader
      title={title}
      icon={PERIOD_ICONS[getDayPeriod(group.time)]}
      badge={
        isToday
          ? getUrgencyBadge(urgency)
          : { label: 'Last night', tone: 'neutral' }
      }
      action={hasSeveralPending ? takeAll : undefined}
    />
  );
}

interface DoseGroupSectionProps {
  group: DoseGroup;
  /** Fades the group in when it mounts. */
  fadesIn: boolean;
  onOpenDose: (dose: Dose) => void;
}

export function DoseGroupSection({
  group,
  fadesIn,
  onOpenDose,
}: DoseGroupSectionProps): ReactElement {
  const isDue = useAppSelector(
    state => selectUrgency(state, group).kind === 'due',
  );
  const opacity = useEasedValue(1, { initialValue: fadesIn ? 0 : 1 });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.section, fadeStyle]}>
      <GroupHeader group={group} />
      <CardList isHighlighted={isDue}>
        {group.doseIds.map(doseId => (
          <TodayDoseRow
            key={doseId}
            plannedDate={group.plannedDate}
            doseId={doseId}
            onOpen={onOpenDose}
          />
        ))}
      </CardList>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.xs } });
