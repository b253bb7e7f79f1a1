import { Appearance } from 'react-native';
import type { AppearanceService } from '../types/services.type';

export const appearance: AppearanceService = {
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
};
