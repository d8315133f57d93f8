// Reads the launch link before this navigator replaces the browser's URL.
import './launchPath';

import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { signInText } from '../i18n/signIn';
import { SignInCodeScreen } from '../screens/sign-in-code/containers/SignInCodeScreen';
import { WelcomeScreen } from '../screens/welcome/containers/WelcomeScreen';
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
  const { linking, ...containerProps } = useContainerProps();
  return (
    <Navigation
      {...containerProps}
      // Keeps Welcome under the code screen after a reload, so that Back works.
      linking={{ ...linking, config: { initialRouteName: 'Welcome' } }}
    />
  );
}
