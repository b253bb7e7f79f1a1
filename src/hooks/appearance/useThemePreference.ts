import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorScheme } from '../../constants/colors';
import { useAppSelector } from '../app/useAppStore';
import { useServices } from '../app/useServices';

/** Applies the profile's theme to native dialogs, and returns the scheme to draw with. */
export function useThemePreference(): ColorScheme {
  const { appearance } = useServices();
  const theme = useAppSelector(state => state.profile?.theme ?? 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);
  return theme === 'system' ? systemScheme : theme;
}
