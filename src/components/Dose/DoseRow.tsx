import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { formatDoseTime } from '../../helpers/dose.helper';
import { formatPhaseDay } from '../../helpers/schedule.helper';
import { formatPortion } from '../../helpers/supplement.helper';
import {
  insertNonBreakingSpaces,
  joinAccessibilityLabel,
  joinDetails,
} from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import type { Dose } from '../../types/history.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Badge, type BadgeProps } from '../Display/Badge';
import { CheckMark } from '../Display/CheckMark';
import { ListRow, type ListRowProps } from '../Display/ListRow';
import { Row } from '../Layout/Flex';

const LONG_PRESS_DURATION_MS = 500;
/** An upper bound on how much later than the gesture Pressable starts its timer. */
const PRESS_DELAY_MS = 60;
const ACCESSIBILITY_ACTIONS = [
  { name: 'skip', label: 'Skip this dose' },
  { name: 'edit', label: 'Taken at a different time or in a different amount' },
];

interface DoseRowProps {
  dose: Dose;
  badge?: BadgeProps;
  /** Laid out invisibly without `badge`, so that the rows below do not move when a badge is removed. */
  placeholderBadge?: BadgeProps;
  /** For a row under a heading of its planned time, which logs the dose as taken now. */
  isInTimeGroup?: boolean;
  /** Opens the dose sheet. Without it, the row is read-only. */
  onOpen?: (dose: Dose) => void;
}

export function DoseRow({
  dose,
  badge,
  placeholderBadge,
  isInTimeGroup = false,
  onOpen,
}: DoseRowProps): ReactElement {
  const locale = useLocale();
  const { saveDose, takeDosesNow } = useDoseActions();
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_DURATION_MS,
    disableReanimated: true,
    testID: `longPress:${dose.id}`,
    onActivate: () => onOpen?.(dose),
  });

  const { supplement, revision, status, units } = dose;
  const isPending = status === 'pending';
  const layoutBadge = badge ?? placeholderBadge;
  const timeText = formatDoseTime(dose, locale);
  const details = [
    formatPortion(revision, units, locale),
    isPending && dose.doseSlot?.withFood && 'with food',
    dose.doseSlot && formatPhaseDay(revision.schedule, dose.plannedDate),
  ];
  const takeDose = (): void =>
    isInTimeGroup
      ? takeDosesNow(dose.plannedDate, [dose.id])
      : saveDose(dose, { status: 'taken' });
  const controlProps: Partial<ListRowProps> | undefined = onOpen && {
    role: 'checkbox',
    'aria-checked': status === 'taken',
    'aria-label': joinAccessibilityLabel([
      supplement.name,
      timeText,
      ...details,
      badge?.label,
    ]),
    accessibilityActions: isPending ? ACCESSIBILITY_ACTIONS : undefined,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      nativeEvent.actionName === 'skip'
        ? saveDose(dose, { status: 'skipped' })
        : onOpen(dose),
    // Without a long-press handler, Pressable would report the gesture's release as a press.
    onLongPress: () => undefined,
    delayLongPress: LONG_PRESS_DURATION_MS - PRESS_DELAY_MS,
    onPress: () => (isPending ? takeDose() : onOpen(dose)),
  };
  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false}>
        <ListRow
          leading={
            <SupplementAvatar form={revision.form} tint={supplement.tint} />
          }
          title={supplement.name}
          subtitle={insertNonBreakingSpaces(
            joinDetails([
              (status === 'taken' || !isInTimeGroup) && timeText,
              ...details,
            ]),
          )}
          trailing={onOpen && <CheckMark isChecked={status === 'taken'} />}
          {...controlProps}
        >
          {layoutBadge && (
            <Row
              aria-hidden={!badge}
              style={[styles.badge, !badge && styles.invisible]}
            >
              <Badge {...layoutBadge} />
            </Row>
          )}
        </ListRow>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: 4 },
  invisible: { opacity: 0 },
});
