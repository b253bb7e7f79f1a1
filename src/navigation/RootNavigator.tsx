import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ToastProvider } from '../components/Toast/ToastProvider';
import { useAppSelector } from '../hooks/app/useAppStore';
import { useTheme } from '../hooks/appearance/useTheme';
import { BarcodeScanScreen } from '../screens/Editor/BarcodeScanScreen';
import { CatalogScreen } from '../screens/Editor/CatalogScreen';
import { LabelCheckScreen } from '../screens/Editor/LabelCheckScreen';
import { LabelPhotoScreen } from '../screens/Editor/LabelPhotoScreen';
import { PasteLabelScreen } from '../screens/Editor/PasteLabelScreen';
import { HistoryDayScreen } from '../screens/History/HistoryDayScreen';
import { MedicineScreen } from '../screens/Medicines/MedicineScreen';
import { MedicineSearchScreen } from '../screens/Medicines/MedicineSearchScreen';
import { MedicinesScreen } from '../screens/Medicines/MedicinesScreen';
import { NutrientDetailScreen } from '../screens/Nutrients/NutrientDetailScreen';
import { OnboardingDisclaimerScreen } from '../screens/Onboarding/OnboardingDisclaimerScreen';
import { OnboardingNotificationsScreen } from '../screens/Onboarding/OnboardingNotificationsScreen';
import { OnboardingProfileScreen } from '../screens/Onboarding/OnboardingProfileScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { OrganizerScreen } from '../screens/Planning/OrganizerScreen';
import { ShoppingListScreen } from '../screens/Planning/ShoppingListScreen';
import { ReportPreviewScreen } from '../screens/Report/ReportPreviewScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { SafetyCheckScreen } from '../screens/Safety/SafetyCheckScreen';
import { TimingPlannerScreen } from '../screens/Safety/TimingPlannerScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { BackupScreen } from '../screens/Settings/BackupScreen';
import { EditProfileScreen } from '../screens/Settings/EditProfileScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { LaunchScreen } from '../screens/Startup/LaunchScreen';
import { PaywallScreen } from '../screens/Startup/PaywallScreen';
import { RecoveryScreen } from '../screens/Startup/RecoveryScreen';
import { StockHistoryScreen } from '../screens/Supplements/StockHistoryScreen';
import { SupplementDetailScreen } from '../screens/Supplements/SupplementDetailScreen';
import {
  selectAppPhase,
  type AppPhase,
} from '../store/selectors/phaseSelectors';
import type { StackRoutes } from '../types/navigation.type';
import { EditorNavigator } from './EditorNavigator';
import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<StackRoutes>();

const PHASE_START_OPTIONS = { animation: 'fade' } as const;
const CAMERA_OPTIONS = { statusBarStyle: 'light' } as const;

/** The routes that exist in each phase. The first is where the phase starts. */
const ROUTES_BY_PHASE: Record<AppPhase, ReactElement> = {
  loading: <Stack.Screen name="Launch" component={LaunchScreen} />,
  recovery: (
    <Stack.Screen
      name="Recovery"
      component={RecoveryScreen}
      options={PHASE_START_OPTIONS}
    />
  ),
  locked: (
    <>
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={PHASE_START_OPTIONS}
      />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </>
  ),
  onboarding: (
    <>
      <Stack.Screen
        name="Welcome"
        component={WelcomeScreen}
        options={PHASE_START_OPTIONS}
      />
      <Stack.Screen
        name="OnboardingDisclaimer"
        component={OnboardingDisclaimerScreen}
      />
      <Stack.Screen
        name="OnboardingProfile"
        component={OnboardingProfileScreen}
      />
      <Stack.Screen
        name="OnboardingNotifications"
        component={OnboardingNotificationsScreen}
      />
    </>
  ),
  permissionStep: (
    <Stack.Screen
      name="OnboardingNotifications"
      component={OnboardingNotificationsScreen}
    />
  ),
  main: (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={PHASE_START_OPTIONS}
      />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen
        name="BarcodeScan"
        component={BarcodeScanScreen}
        options={CAMERA_OPTIONS}
      />
      <Stack.Screen name="PasteLabel" component={PasteLabelScreen} />
      <Stack.Screen
        name="LabelPhoto"
        component={LabelPhotoScreen}
        options={CAMERA_OPTIONS}
      />
      <Stack.Screen name="LabelCheck" component={LabelCheckScreen} />
      <Stack.Screen name="SupplementEditor" component={EditorNavigator} />
      <Stack.Screen
        name="SupplementDetail"
        component={SupplementDetailScreen}
      />
      <Stack.Screen
        name="HistoryDay"
        component={HistoryDayScreen}
        options={{ presentation: 'transparentModal', animation: 'none' }}
      />
      <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
      <Stack.Screen name="Organizer" component={OrganizerScreen} />
      <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
      <Stack.Screen name="NutrientDetail" component={NutrientDetailScreen} />
      <Stack.Screen name="TimingPlanner" component={TimingPlannerScreen} />
      <Stack.Screen name="SafetyCheck" component={SafetyCheckScreen} />
      <Stack.Screen name="Medicines" component={MedicinesScreen} />
      <Stack.Screen name="MedicineSearch" component={MedicineSearchScreen} />
      <Stack.Screen
        name="Medicine"
        component={MedicineScreen}
        // Another medicine must not reuse the mounted form.
        getId={({ params }) => params.id}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </>
  ),
};

export function RootNavigator(): ReactElement {
  const phase = useAppSelector(selectAppPhase);
  const { colors, colorScheme } = useTheme();
  const screenOptions = useStackScreenOptions();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme}>
      <ToastProvider>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Group navigationKey={phase}>
            {ROUTES_BY_PHASE[phase]}
          </Stack.Group>
        </Stack.Navigator>
      </ToastProvider>
    </NavigationContainer>
  );
}
