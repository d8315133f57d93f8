import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import type { AppStore } from '../../store/createStore';
import { ConfirmHost } from '../ui/ConfirmHost';
import { KeyboardProvider } from '../ui/keyboard';
import { ToastHost } from '../ui/ToastHost';
import { ThemeRoot } from './ThemeRoot';

interface AppProvidersProps extends PropsWithChildren {
  store: AppStore;
  persistor: Persistor;
  queryClient: QueryClient;
}

export function AppProviders({ store, persistor, queryClient, children }: AppProvidersProps) {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeRoot>
                <ToastHost>
                  <ConfirmHost>{children}</ConfirmHost>
                </ToastHost>
              </ThemeRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </PersistGate>
    </Provider>
  );
}
