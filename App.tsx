import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { useAppDispatch } from './src/hooks/app/useAppStore';
import { useClockRefresh } from './src/hooks/app/useClockRefresh';
import { LocaleContext, useDeviceLocale } from './src/hooks/app/useLocale';
import { ServicesContext } from './src/hooks/app/useServices';
import { ColorSchemeContext } from './src/hooks/appearance/useTheme';
import { useThemePreference } from './src/hooks/appearance/useThemePreference';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/Startup/CrashScreen';
import type { AppStore } from './src/store/createAppStore';
import { startSession } from './src/store/thunks/lifecycleThunks';
import { recordError } from './src/store/thunks/persistenceThunks';
import type { Services } from './src/types/services.type';

interface AppProps {
  services: Services;
  store: AppStore;
}

function AppContent(): ReactElement {
  const dispatch = useAppDispatch();
  const colorScheme = useThemePreference();
  useClockRefresh();
  useEffect(() => void dispatch(startSession()), [dispatch]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => dispatch(recordError(error))}
      >
        <RootNavigator />
      </ErrorBoundary>
    </ColorSchemeContext>
  );
}

/** The entry point supplies the services, the store and the safe-area insets. */
export function App({ services, store }: AppProps): ReactElement {
  const locale = useDeviceLocale(services);
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <LocaleContext value={locale}>
          <GestureHandlerRootView>
            <KeyboardProvider preload={false}>
              <AppContent />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </LocaleContext>
      </ServicesContext>
    </Provider>
  );
}
