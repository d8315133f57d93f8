import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { signInText } from '../i18n/signIn';
import { SignInCodeScreen } from '../screens/sign-in-code/containers/SignInCodeScreen';
import { WelcomeScreen } from '../screens/welcome/containers/WelcomeScreen';
import { subscribeToLaunchLinks } from './launchPath';
import { useContainerProps } from './useContainerProps';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: {
      Welcome: {
        screen: WelcomeScreen,
        linking: 'bienvenida',
        options: { title: signInText.welcomeTitle },
      },
      SignInCode: {
        screen: SignInCodeScreen,
        linking: 'codigo',
        options: { title: signInText.code.title },
      },
    },
  }),
);

export function SignedOutNavigation() {
  useEffect(() => subscribeToLaunchLinks(), []);
  return <Navigation {...useContainerProps('Welcome')} />;
}
