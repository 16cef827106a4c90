// The bottom tab bar. Each role passes in its own tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { Children, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { createStyles } from '../theme/createStyles';
import { fonts } from '../theme/theme';
import type { TabParams } from './types';

const BAR_HEIGHT = 56;

const ICONS = {
  Home: House,
  Trips: CalendarDays,
  Approvals: ClipboardCheck,
  History,
  Today: BusFront,
  Profile: UserRound,
};

export const Tab = createBottomTabNavigator<TabParams>();

interface Props {
  /** The count on each tab's badge. */
  badges?: Partial<Record<keyof TabParams, number>>;
  children: ReactNode;
}

export function TabsNavigator({ badges = {}, children }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const names = Children.toArray(children)
    .filter(isValidElement<{ name: string }>)
    .map(tab => tab.props.name);

  /** VoiceOver has no tab role, and the library's label is English only. */
  const spokenName = (name: keyof TabParams) =>
    t(badges[name] ? 'common.tabWithBadge' : 'common.tabPosition', {
      name: t(`common.tabs.${name}`),
      position: names.indexOf(name) + 1,
      total: names.length,
      count: badges[name] ?? 0,
    });

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: Platform.select({
          ios: spokenName(route.name),
        }),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={ICONS[route.name]}
            size={24}
            colour={focused ? 'accent' : 'muted'}
          />
        ),
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadge: badges[route.name] || undefined,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      })}
    >
      {children}
    </Tab.Navigator>
  );
}

const useStyles = createStyles(colours => ({
  label: {
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 15,
    // Takes the tab's padding, which one of five tabs needs on a narrow phone.
    marginHorizontal: -5,
    maxWidth: '120%',
  },
  badge: {
    end: -9,
    fontFamily: fonts.semiBold,
    fontSize: 11,
    color: colours.onFill,
    backgroundColor: colours.accentFill,
  },
}));
