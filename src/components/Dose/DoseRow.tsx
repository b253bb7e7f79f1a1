import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { formatDoseTime } from '../../helpers/dose.helper';
import { formatPortion } from '../../helpers/supplement.helper';
import {
  insertNonBreakingSpaces,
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
  badges: readonly BadgeProps[];
  /** Opens the dose sheet. Without it, the row is read-only. */
  onOpen?: (dose: Dose) => void;
}

export function DoseRow({ dose, badges, onOpen }: DoseRowProps): ReactElement {
  const locale = useLocale();
  const { saveDose } = useDoseActions();
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_DURATION_MS,
    runOnJS: true,
    testID: `longPress:${dose.id}`,
    onActivate: () => onOpen?.(dose),
  });

  const { supplement, revision, status, units } = dose;
  const details = [
    formatDoseTime(dose, locale),
    formatPortion(revision, units, locale),
  ];
  const controlProps: Partial<ListRowProps> | undefined = onOpen && {
    role: 'checkbox',
    'aria-checked': status === 'taken',
    'aria-label': [
      supplement.name,
      ...details,
      ...badges.map(({ label }) => label),
    ].join(', '),
    accessibilityActions:
      status === 'pending' ? ACCESSIBILITY_ACTIONS : undefined,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      nativeEvent.actionName === 'skip'
        ? saveDose(dose, { status: 'skipped' })
        : onOpen(dose),
    // Without a long-press handler, Pressable would report the gesture's release as a press.
    onLongPress: () => undefined,
    delayLongPress: LONG_PRESS_DURATION_MS - PRESS_DELAY_MS,
    onPress: () =>
      status === 'pending' ? saveDose(dose, { status: 'taken' }) : onOpen(dose),
  };
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <ListRow
          leading={
            <SupplementAvatar form={revision.form} tint={supplement.tint} />
          }
          title={supplement.name}
          subtitle={insertNonBreakingSpaces(joinDetails(details))}
          trailing={onOpen && <CheckMark isChecked={status === 'taken'} />}
          {...controlProps}
        >
          {badges.length > 0 && (
            <Row wraps gap="xs" style={styles.badges}>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </ListRow>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: 4 },
});
