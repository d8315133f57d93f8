import './theme/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';

import { AppProviders } from './components/app/AppProviders';
import { CrashBoundary } from './components/app/CrashBoundary';
import { FullScreenMessage } from './components/app/FullScreenMessage';
import { TabOwnershipGate } from './components/app/TabOwnershipGate';
import { EmptyState } from './components/ui/EmptyState';
import { commonText } from './i18n/common';
import { SessionGate } from './navigation/SessionGate';
import { getConfiguration } from './services/configuration';
import { reportUnexpectedError } from './services/crashReports';
import { queryClient } from './services/queryClient';
import { restoreServerClock } from './services/serverClock';
import { createAppStore } from './store/createStore';
import { FONT_ASSETS } from './theme/fonts';

const { store, persistor } = createAppStore();

SplashScreen.preventAutoHideAsync().catch(reportUnexpectedError);
restoreServerClock().catch(reportUnexpectedError);

function UnconfiguredMessage() {
  const { title, message } = commonText.unconfigured;
  return (
    <FullScreenMessage>
      <EmptyState tone="warning" icon="construct" title={title} text={message} />
    </FullScreenMessage>
  );
}

/** The root component. An entry point passes its adapters' own views as `children`. */
export function App({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders store={store} persistor={persistor} queryClient={queryClient}>
      <StatusBar style="light" />
      <TabOwnershipGate persistor={persistor}>
        <CrashBoundary>
          {getConfiguration().firebase ? <SessionGate /> : <UnconfiguredMessage />}
        </CrashBoundary>
        {children}
      </TabOwnershipGate>
    </AppProviders>
  );
}
