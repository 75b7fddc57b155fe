import { canManageCommunity, canViewOwnerRecords } from '@hoa/contract';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BoardDashboardScreen } from '../features/governance/dashboards/BoardDashboardScreen';
import { ResidentDashboardScreen } from '../features/governance/dashboards/ResidentDashboardScreen';
import { EventsTabScreen } from '../features/governance/events/EventsTabScreen';
import { MyDuesScreen } from '../features/money/ledger/MyDuesScreen';
import { MoreScreen } from '../features/platform/more/MoreScreen';
import { useRecordLinks } from '../features/platform/notifications/use-record-links';
import { ViolationsScreen } from '../features/property/violations/ViolationsScreen';
import { useMembership } from '../session/contexts';
import { Icon, sizes, spacing, Text, useColors, type IconGlyph } from '../ui';
import { MoneyTab } from './MoneyTab';
import { RequestsTab } from './RequestsTab';
import type { TabRoutes } from './stack';

const TAB_BAR_HEIGHT = 58;
/** Five labels must fit side by side. iOS shows a larger one on a long press. */
const MAX_LABEL_FONT_SCALE = 1;

const Tabs = createBottomTabNavigator<TabRoutes>();

function getTabOptions(title: string, icon: IconGlyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={icon} size={sizes.largeIcon} color={focused ? 'primary' : 'textMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="tab"
        color={focused ? 'primary' : 'textMuted'}
        weight={focused ? 'bold' : 'medium'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const membership = useMembership();
  const canManage = canManageCommunity(membership);
  useRecordLinks();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {canManage ? (
        <>
          <Tabs.Screen
            name="TodayTab"
            component={BoardDashboardScreen}
            options={getTabOptions('Today', Sunrise)}
          />
          <Tabs.Screen name="MoneyTab" component={MoneyTab} options={getTabOptions('Money', Wallet)} />
        </>
      ) : (
        <>
          <Tabs.Screen
            name="HomeTab"
            component={ResidentDashboardScreen}
            options={getTabOptions('Home', House)}
          />
          {canViewOwnerRecords(membership) && (
            <Tabs.Screen name="MyDuesTab" component={MyDuesScreen} options={getTabOptions('Dues', Wallet)} />
          )}
        </>
      )}
      <Tabs.Screen name="RequestsTab" component={RequestsTab} options={getTabOptions('Requests', Wrench)} />
      {canManage ? (
        <Tabs.Screen
          name="ViolationsTab"
          component={ViolationsScreen}
          options={getTabOptions('Violations', Flag)}
        />
      ) : (
        <Tabs.Screen
          name="EventsTab"
          component={EventsTabScreen}
          options={getTabOptions('Events', Calendar)}
        />
      )}
      <Tabs.Screen name="MoreTab" component={MoreScreen} options={getTabOptions('More', Menu)} />
    </Tabs.Navigator>
  );
}

// The negative margin lets "Violations" use the item's padding on a 320-point screen.
const styles = StyleSheet.create({ label: { marginHorizontal: -spacing.sm } });
