import {
  createPathConfigForStaticNavigation,
  createStaticNavigation,
  getStateFromPath,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useIsCaregiver, useIsOperator } from '../hooks/useCurrentUser';
import { clearLaunchPath, getLaunchPath } from './launchPath';
import { MainTabs } from './MainTabs';
import { accountRoutes } from './routes/account';
import { adminRoutes } from './routes/admin';
import { bookingRoutes } from './routes/booking';
import { caregiverRoutes } from './routes/caregiver';
import { chatRoutes } from './routes/chat';
import { searchRoutes } from './routes/search';
import { trackingRoutes } from './routes/tracking';
import { SessionServices } from './SessionServices';
import { useContainerProps } from './useContainerProps';

const MainStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: ({ children }) => <SessionServices>{children}</SessionServices>,
  screens: {
    Tabs: MainTabs,
    ...accountRoutes,
    ...searchRoutes,
    ...bookingRoutes,
    ...chatRoutes,
    ...trackingRoutes,
  },
  groups: {
    Caregiver: { if: useIsCaregiver, screens: caregiverRoutes },
    Operator: { if: useIsOperator, screens: adminRoutes },
  },
});

type MainStackParams = StaticParamList<typeof MainStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MainStackParams {}
  }
}

const Navigation = createStaticNavigation(MainStack);

function buildInitialState() {
  const path = getLaunchPath();
  if (!path) return undefined;
  const screens = createPathConfigForStaticNavigation(MainStack) ?? {};
  return getStateFromPath<Record<string, undefined>>(path, { initialRouteName: 'Tabs', screens });
}

export function MainNavigation() {
  const [initialState] = useState(buildInitialState);
  return (
    <Navigation
      {...useContainerProps('Tabs')}
      initialState={initialState}
      onReady={clearLaunchPath}
    />
  );
}
