import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The global route types describe the signed-in app, so these screens name their own. */
export type SignedOutNavigationProp = NativeStackNavigationProp<{
  Welcome: undefined;
  SignInCode: undefined;
}>;
