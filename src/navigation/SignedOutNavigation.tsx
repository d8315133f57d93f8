import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { WelcomeScreen } from '../screens/welcome/containers/WelcomeScreen';
import { useContainerProps } from './useContainerProps';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: { Welcome: { screen: WelcomeScreen, linking: 'bienvenida' } },
  }),
);

export function SignedOutNavigation() {
  return <Navigation {...useContainerProps()} />;
}
