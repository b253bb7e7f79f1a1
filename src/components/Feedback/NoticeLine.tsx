import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, TONES, type Tone } from '../../constants/colors';
import { RADII, SIZES, SPACING } from '../../constants/dimensions';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { useTheme } from '../../hooks/appearance/useTheme';
import { IconButton } from '../Controls/IconButton';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { Icon, type IconName } from '../Display/Icon';
import { Row, SpacedRow } from '../Layout/Flex';

interface NoticeLineProps {
  tone: Tone;
  icon: IconName;
  title: string;
  accessibilityHint?: string;
  action: { label: string; onPress: () => unknown };
  dismissal: { accessibilityLabel: string; onPress: () => void };
}

/** A dismissible notice of one line, with one action. */
export function NoticeLine({
  tone,
  icon,
  title,
  accessibilityHint,
  action,
  dismissal,
}: NoticeLineProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { foreground, background } = TONES[tone];
  const toneStyle = {
    backgroundColor: colors[background],
    borderColor: applyOpacity(colors[foreground], 0.25),
  };
  return (
    <Row gap="none" style={[styles.notice, toneStyle]}>
      <PressableArea
        accessibilityHint={accessibilityHint}
        onPress={action.onPress}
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
            {action.label}
          </AppText>
        </SpacedRow>
      </PressableArea>
      <IconButton icon="close" color={foreground} {...dismissal} />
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
