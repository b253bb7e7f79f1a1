import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createAppStore } from './src/store/createAppStore';
import type { Services } from './src/types/services.type';

/** Creates the store at module load, because a headless notification action mounts nothing. */
export function registerApp(services: Services): void {
  const store = createAppStore(services);
  function Root(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} store={store} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
