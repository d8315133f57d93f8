import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { EMPTY_RATING } from '../../domain/review';
import { AppProviders } from '../../src/components/app/AppProviders';
import { CurrentUserContext, UserIdContext } from '../../src/hooks/useCurrentUser';
import { createAppStore } from '../../src/store/createStore';

const Stack = createNativeStackNavigator();

export const TEST_USER = {
  id: '11111111-1111-4111-8111-111111111111',
  authSubject: '11111111-1111-4111-8111-111111111111',
  name: 'Ana López',
  photoUrl: null,
  phone: '+525512345678',
  roles: ['owner'],
  homeAddress: 'Uxmal 350, Narvarte Poniente',
  homeLat: 19.3935,
  homeLng: -99.1541,
  borough: '09014',
  neighborhood: 'Narvarte Poniente',
  locale: 'es-MX',
  ownerRating: EMPTY_RATING,
  createdAt: 0,
};

/** Renders `element` as a screen of the signed-in app, with a new store. */
export async function renderInApp(element, { user = TEST_USER } = {}) {
  const { store, persistor } = createAppStore();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });

  render(
    <AppProviders store={store} persistor={persistor} queryClient={queryClient}>
      <UserIdContext value={user.id}>
        <CurrentUserContext value={user}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </CurrentUserContext>
      </UserIdContext>
    </AppProviders>,
  );
  // Flushes the store's rehydration, and then the promises that the screen starts as it mounts.
  await act(async () => {});
  return { store };
}
