import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountText } from '../i18n/account';
import { ProfileSetupScreen } from '../screens/profile-setup/containers/ProfileSetupScreen';
import { useContainerProps } from './useContainerProps';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: {
      ProfileSetup: {
        screen: ProfileSetupScreen,
        linking: 'crear-perfil',
        options: { title: accountText.setup.title },
      },
    },
  }),
);

export function ProfileSetupNavigation() {
  return <Navigation {...useContainerProps()} />;
}
