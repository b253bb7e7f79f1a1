import isDeepEqual from 'fast-deep-equal';
import { createContext, useContext, useEffect, useState } from 'react';
import type { LocaleSettings, Services } from '../../types/services.type';

export const LocaleContext = createContext<LocaleSettings | null>(null);

export function useLocale(): LocaleSettings {
  const settings = useContext(LocaleContext);
  if (!settings) {
    throw new Error('useLocale requires a LocaleContext provider');
  }
  return settings;
}

/** Reads the device's settings, and again whenever the app changes foreground state. */
export function useDeviceLocale({
  locale,
  appLifecycle,
}: Services): LocaleSettings {
  const [settings, setSettings] = useState(() => locale.getSettings());
  useEffect(
    () =>
      appLifecycle.addForegroundListener(() => {
        const latest = locale.getSettings();
        setSettings(current =>
          isDeepEqual(current, latest) ? current : latest,
        );
      }),
    [locale, appLifecycle],
  );
  return settings;
}
