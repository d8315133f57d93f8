import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { IsTabScreenContext } from '../components/ui/pageContext';
import { useIsOperator, useMode } from '../hooks/useCurrentUser';
import { commonText } from '../i18n/common';
import { AdminScreen } from '../screens/admin/containers/AdminScreen';
import { AvailabilityScreen } from '../screens/availability/containers/AvailabilityScreen';
import { BookingsScreen } from '../screens/bookings/containers/BookingsScreen';
import { InboxScreen } from '../screens/inbox/containers/InboxScreen';
import { MyProfileScreen } from '../screens/my-profile/containers/MyProfileScreen';
import { OwnerHomeScreen } from '../screens/owner-home/containers/OwnerHomeScreen';
import { CaregiverSearchScreen } from '../screens/search/containers/CaregiverSearchScreen';
import { TodayScreen } from '../screens/today/containers/TodayScreen';
import { BottomTabs } from './BottomTabs';

const { tabs } = commonText;

const useIsOwnerMode = () => useMode() === 'owner';
const useIsCaregiverMode = () => useMode() === 'caregiver';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  backBehavior: 'history',
  tabBar: (props) => <BottomTabs {...props} />,
  layout: ({ children }) => <IsTabScreenContext value>{children}</IsTabScreenContext>,
  screens: {
    Home: {
      screen: OwnerHomeScreen,
      if: useIsOwnerMode,
      linking: 'inicio',
      options: { title: tabs.Home },
    },
    Search: {
      screen: CaregiverSearchScreen,
      if: useIsOwnerMode,
      linking: 'buscar',
      options: { title: tabs.Search },
    },
    Today: {
      screen: TodayScreen,
      if: useIsCaregiverMode,
      linking: 'hoy',
      options: { title: tabs.Today },
    },
    Calendar: {
      screen: AvailabilityScreen,
      if: useIsCaregiverMode,
      linking: 'calendario',
      options: { title: tabs.Calendar },
    },
    Bookings: { screen: BookingsScreen, linking: 'reservas', options: { title: tabs.Bookings } },
    Inbox: { screen: InboxScreen, linking: 'mensajes', options: { title: tabs.Inbox } },
    Profile: { screen: MyProfileScreen, linking: 'perfil', options: { title: tabs.Profile } },
    Admin: {
      screen: AdminScreen,
      if: useIsOperator,
      linking: 'admin',
      options: { title: tabs.Admin },
    },
  },
});
