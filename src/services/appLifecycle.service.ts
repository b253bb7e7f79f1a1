import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/services.type';

export const appLifecycle: AppLifecycle = {
  addForegroundListener: listener => {
    // `inactive` is not foreground: iOS can terminate the app from that state.
    const subscription = AppState.addEventListener('change', appState =>
      listener(appState === 'active'),
    );
    return () => subscription.remove();
  },
};
