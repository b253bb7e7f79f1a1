import type { ReactElement } from 'react';
import { RADII } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { Logo } from '../Artwork/Logo';
import { IconButton } from '../Controls/IconButton';
import { AppText, Caption } from '../Display/AppText';
import { Column, Row } from './Flex';

export function TabHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <Row>
      {!isCompact && (
        <Column align="center" justify="center" style={styles.logo}>
          <Logo size={30} />
        </Column>
      )}
      <Column fills>
        <Caption>{subtitle}</Caption>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </Column>
      <IconButton
        isOutlined
        icon="cog-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  logo: {
    width: 48,
    height: 48,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
}));
