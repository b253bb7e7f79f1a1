import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { PressableArea } from '../components/Controls/PressableArea';
import { AppText } from '../components/Display/AppText';
import { Icon, type IconName } from '../components/Display/Icon';
import { RADII, SHADOWS, SIZES } from '../constants/dimensions';
import { createStylesHook } from '../hooks/appearance/useTheme';
import type { TabRoutes } from '../types/navigation.type';

const ADD_BUTTON_SIZE = 58;

/** The icon of each tab when it is selected, and when it is not. */
const TAB_ICONS: Record<keyof TabRoutes, [IconName, IconName]> = {
  Today: ['calendar-check', 'calendar-check-outline'],
  Nutrients: ['chart-box', 'chart-box-outline'],
  Supplements: ['pill', 'pill'],
  History: ['calendar-month', 'calendar-month-outline'],
};

interface TabButtonProps {
  routeKey: string;
  name: keyof TabRoutes;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'action' : 'textSecondary';
  const selectTab = (): void => {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  };
  return (
    <PressableArea
      // iOS has no trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon
        name={TAB_ICONS[name][isSelected ? 0 : 1]}
        color={color}
        size={25}
      />
      <AppText variant="tab" color={color} maxFontSizeMultiplier={1}>
        {name}
      </AppText>
    </PressableArea>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const tabs = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      routeKey={key}
      name={name as keyof TabRoutes}
      isSelected={index === state.index}
      navigation={navigation}
    />
  ));
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <View style={styles.side}>{tabs.slice(0, 2)}</View>
        <View style={styles.side}>{tabs.slice(2)}</View>
      </View>
      <PressableArea
        aria-label="Add a supplement"
        onPress={() => navigation.navigate('Catalog')}
        style={styles.addButton}
      >
        <Icon name="plus" color="onAction" size={28} />
      </PressableArea>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', gap: ADD_BUTTON_SIZE, height: SIZES.tabBar },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  addButton: {
    position: 'absolute',
    top: -16,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.action,
    boxShadow: SHADOWS.raised,
  },
}));
