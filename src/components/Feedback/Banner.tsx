import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, TONES, type Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/dimensions';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { useTheme } from '../../hooks/appearance/useTheme';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { Icon, type IconName } from '../Display/Icon';
import { Column } from '../Layout/Flex';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-octagon-outline',
  warning: 'alert-outline',
};

export interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  onPress?: () => unknown;
}

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone] ?? 'information-outline',
  title,
  message,
  onPress,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger' && !onPress;
  useAnnouncement(isAlert ? title : undefined);
  const style = [
    styles.banner,
    children !== undefined && styles.tall,
    {
      backgroundColor: colors[background],
      borderColor: applyOpacity(colors[foreground], 0.25),
    },
  ];
  const content = (
    <>
      {!isCompact && <Icon name={icon} color={foreground} />}
      <Column fills>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {insertNonBreakingSpaces(title)}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={foreground}>
            {insertNonBreakingSpaces(message)}
          </AppText>
        )}
        {children}
      </Column>
    </>
  );
  return onPress ? (
    <PressableArea onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </PressableArea>
  ) : (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  tall: { alignItems: 'flex-start' },
});
