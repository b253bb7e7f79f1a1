import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTheme } from '../hooks/appearance/useTheme';

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colorScheme } = useTheme();
  return {
    headerShown: false,
    statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark',
  };
}
