import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, TONES } from '../../constants/colors';
import { RADII, SIZES, SPACING } from '../../constants/dimensions';
import { showChangeFailedToast } from '../../helpers/toast.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { useTheme } from '../../hooks/appearance/useTheme';
import { selectUndismissedReminderProblem } from '../../store/selectors/notificationSelectors';
import { reminderProblemDismissed } from '../../store/slices/remindersSlice';
import { resolveNotificationProblem } from '../../store/thunks/notificationPermissionThunks';
import { IconButton } from '../Controls/IconButton';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { Row, SpacedRow } from '../Layout/Flex';
import { PROBLEM_TEXTS } from './problemTexts';

/** One dismissible line, shown while reminders are on but cannot arrive on time. */
export function ReminderProblemNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const problem = useAppSelector(selectUndismissedReminderProblem);
  if (!problem) {
    return null;
  }
  const { tone, icon, title, message } = PROBLEM_TEXTS[problem];
  const { foreground, background } = TONES[tone];
  const toneStyle = {
    backgroundColor: colors[background],
    borderColor: applyOpacity(colors[foreground], 0.25),
  };
  return (
    <Row gap="none" style={[styles.notice, toneStyle]}>
      <PressableArea
        accessibilityHint={message}
        onPress={() =>
          dispatch(resolveNotificationProblem(problem)).catch(
            showChangeFailedToast,
          )
        }
        style={styles.action}
      >
        {!isCompact && <Icon name={icon} color={foreground} size={20} />}
        <SpacedRow fills>
          <AppText variant="caption" color={foreground}>
            {title}
          </AppText>
          <AppText
            variant="captionStrong"
            color={foreground}
            style={styles.actionLabel}
          >
            {problem === 'syncFailed' ? 'Retry' : 'Fix'}
          </AppText>
        </SpacedRow>
      </PressableArea>
      <IconButton
        icon="close"
        color={foreground}
        accessibilityLabel="Dismiss the reminder notice"
        onPress={() => dispatch(reminderProblemDismissed(problem))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.card, borderWidth: 1 },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
