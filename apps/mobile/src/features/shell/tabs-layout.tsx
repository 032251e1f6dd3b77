import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { TabBar, type Tab } from '@/ui/tab-bar';

function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: 'index', label: t('tabs.today'), icon: Route },
    { name: 'profile', label: t('tabs.profile'), icon: UserRound },
  ];
  return (
    <TabBar
      tabs={tabs}
      activeName={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
  );
}
