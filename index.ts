import './src/services/tracking/locationTask';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { setConfiguration } from './src/services/configuration';
import { ENVIRONMENT_SETTINGS } from './src/services/environmentSettings';

// A launch supplies vendor adapters here. See docs/deploying.md.
setConfiguration({
  ...ENVIRONMENT_SETTINGS,
  mediaStore: null,
  notifier: null,
  crashReporter: null,
  walletSheet: null,
});

registerRootComponent(App);
