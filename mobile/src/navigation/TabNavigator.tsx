import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/base/Icon';
import { useUnreadCount } from '../hooks/walks/useWalkList';
import type { TabParamList } from '../lib/routes';
import { MapScreen } from '../screens/MapScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SeasonScreen } from '../screens/species/SeasonScreen';
import { WalksScreen } from '../screens/walks/WalksScreen';
import { useTheme } from '../styles/theme';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Map: 'map-outline',
  Season: 'calendar-month-outline',
  Walks: 'walk',
  Profile: 'account-outline',
};

export function TabNavigator() {
  const { t } = useTranslation();
  const { colours, font } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const unreadOptions = {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: `${t('tabs.Walks')}, ${t('messages.newCount', { count: unreadCount })}`,
  };
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={26} colour={focused ? 'accent' : 'muted'} />
        ),
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelStyle: { fontFamily: font.strong, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: { fontFamily: font.strong, color: colours.onLive },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Season" component={SeasonScreen} />
      <Tabs.Screen
        name="Walks"
        component={WalksScreen}
        options={unreadCount > 0 ? unreadOptions : undefined}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
