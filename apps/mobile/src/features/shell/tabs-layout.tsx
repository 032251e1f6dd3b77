import type { UserRole } from '@field-visit/domain';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Inbox from 'lucide-react-native/icons/inbox';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/contexts';
import { useNotifications } from '@/data/notifications';
import { TabBar } from '@/ui/tab-bar';

const TAB_ICONS = {
  index: Route,
  summary: ChartPie,
  inbox: Inbox,
  profile: UserRound,
  team: UsersRound,
  plan: CalendarDays,
  library: LibraryBig,
};

/** Supervisors reach Day summary and Profile from other screens. */
const TAB_NAMES: Record<UserRole, (keyof typeof TAB_ICONS)[]> = {
  promoter: ['index', 'summary', 'inbox', 'profile'],
  supervisor: ['team', 'plan', 'library', 'index', 'inbox'],
};

function RoleTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const { unreadNotifications } = useNotifications();
  const routeName = state.routes[state.index]?.name;
  const isUnderToday = role === 'supervisor' && routeName === 'summary';
  return (
    <TabBar
      tabs={TAB_NAMES[role].map((name) => ({
        name,
        label: t(`tabs.${name}`),
        icon: TAB_ICONS[name],
        badgeCount: name === 'inbox' ? unreadNotifications.length : 0,
      }))}
      activeName={isUnderToday ? 'index' : routeName}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabsLayout() {
  const { role } = useSession().user;
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <RoleTabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={role === 'supervisor'}>
        <Tabs.Screen name="team" />
        <Tabs.Screen name="plan" />
        <Tabs.Screen name="library" />
      </Tabs.Protected>
    </Tabs>
  );
}
