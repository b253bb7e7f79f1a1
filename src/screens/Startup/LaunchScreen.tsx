import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Artwork/Logo';
import { createStylesHook } from '../../hooks/appearance/useTheme';

/** Continues the native launch screen while storage is read. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="Vitasprig is opening"
      style={styles.screen}
    >
      <Logo size={120} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
