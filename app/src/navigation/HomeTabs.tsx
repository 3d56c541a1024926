import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { STAFF } from '@sunday-school/core';
import type { ComponentType, ReactElement } from 'react';
import { FloatingTabs, type TabLook } from './FloatingTabs';
import { useSchool } from '../hooks/useAccount';
import { useAgenda } from '../hooks/useAgenda';
import { useErasures } from '../hooks/useErasures';
import { usePendingCount } from '../hooks/usePendingCount';
import { useText } from '../hooks/useText';
import type { TextKey } from '../i18n';
import { AnnouncementsScreen } from '../screens/Announcements';
import { AttendanceScreen } from '../screens/Attendance';
import { ClassesScreen } from '../screens/Classes';
import { DashboardScreen } from '../screens/Dashboard';
import { MoreScreen } from '../screens/More';
import { MyClassesScreen } from '../screens/MyClasses';
import { MyTestsScreen } from '../screens/MyTests';
import { ProfileScreen } from '../screens/Profile';
import type { TabRoutes } from '../types/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

type TabSet = Record<string, TabLook & { component: ComponentType<never> }>;

export function HomeTabs(): ReactElement {
  const t = useText();
  const { is, membership } = useSchool();
  const { openTests, unseenAnnouncements } = useAgenda();
  const behindMore =
    usePendingCount() + useErasures().length + openTests.length + unseenAnnouncements;
  const badge = (key: TextKey, count: number): TabLook['badge'] => ({
    count,
    spoken: t(key, { count }),
  });
  const tabs: TabSet = is(STAFF)
    ? {
        Dashboard: {
          label: t('report.dashboard'),
          icon: 'stats-chart',
          component: DashboardScreen,
        },
        Classes: { label: t('class.title'), icon: 'school', component: ClassesScreen },
        Attendance: {
          label: t('sheet.title'),
          icon: 'checkmark-done-circle',
          component: AttendanceScreen,
        },
        More: {
          label: t('common.more'),
          icon: 'grid',
          badge: badge('student.waiting', behindMore),
          component: MoreScreen,
        },
      }
    : {
        MyClasses: { label: t('class.mine'), icon: 'school', component: MyClassesScreen },
        MyTests: {
          label: t('test.title'),
          icon: 'document-text',
          badge: badge('student.toAnswer', openTests.length),
          component: MyTestsScreen,
        },
        MyAnnouncements: {
          label: t('news.title'),
          icon: 'megaphone',
          badge: badge('student.unseen', unseenAnnouncements),
          component: AnnouncementsScreen,
        },
        MyProfile: { label: t('profile.title'), icon: 'person-circle', component: ProfileScreen },
      };
  return (
    <Tabs.Navigator
      // A teacher opens the app to take the roll.
      initialRouteName={membership.role === 'teacher' ? 'Attendance' : undefined}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <FloatingTabs {...bar} looks={tabs} />}
    >
      {Object.entries(tabs).map(([name, { component }]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabRoutes}
          component={component as ComponentType}
        />
      ))}
    </Tabs.Navigator>
  );
}
