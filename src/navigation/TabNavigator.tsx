import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/app/useAppStore';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { NutrientsScreen } from '../screens/Nutrients/NutrientsScreen';
import { SupplementsScreen } from '../screens/Supplements/SupplementsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { selectListedSupplements } from '../store/selectors/baseSelectors';
import { openedSubjectShown } from '../store/slices/sessionSlice';
import type { ScreenProps, TabRoutes } from '../types/navigation.type';
import { TabBar } from './TabBar';
import { TabStoreProvider } from './TabStoreProvider';

const Tab = createBottomTabNavigator<TabRoutes>();

const FORM_ROUTES = [
  'PasteLabel',
  'LabelCheck',
  'SupplementEditor',
  'EditProfile',
  'Medicine',
];

/** A tapped low-stock alert opens its supplement. Any other notification opens Today. */
function useNotificationNavigation(
  navigation: ScreenProps<'Tabs'>['navigation'],
): void {
  const dispatch = useAppDispatch();
  const subject = useAppSelector(state => state.session.openedSubject);
  const supplementId = useAppSelector(state =>
    subject?.kind === 'lowStock'
      ? selectListedSupplements(state).find(
          ({ id }) => id === subject.supplementId,
        )?.id
      : undefined,
  );
  useEffect(() => {
    if (!subject) {
      return;
    }
    dispatch(openedSubjectShown());
    // Skips navigation while a form route is open, to preserve its input.
    if (
      navigation
        .getState()
        .routes.some(({ name }) => FORM_ROUTES.includes(name))
    ) {
      return;
    }
    if (supplementId) {
      navigation.popTo('Tabs');
      navigation.navigate('SupplementDetail', { supplementId });
    } else {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  }, [dispatch, navigation, subject, supplementId]);
}

export function TabNavigator({
  navigation,
}: ScreenProps<'Tabs'>): ReactElement {
  useNotificationNavigation(navigation);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabStoreProvider routeKey={route.key}>{children}</TabStoreProvider>
      )}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Nutrients" component={NutrientsScreen} />
      <Tab.Screen name="Supplements" component={SupplementsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}
