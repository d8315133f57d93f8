import type { Capabilities } from '../../../../domain/contract/accounts';
import { Notice } from '../../../components/ui/Notice';
import { signInText } from '../../../i18n/signIn';
import { getConfiguration } from '../../../services/configuration';

const { title, text, features } = signInText.unavailable;

/** A feature needs its adapter on both the server and the app. */
function listUnavailableFeatures(server: Capabilities): string[] {
  const app = getConfiguration();
  return [
    { name: features.signIn, isAvailable: server.email || server.sms },
    { name: features.payments, isAvailable: server.payments && app.walletSheet !== null },
    { name: features.media, isAvailable: server.media && app.mediaStore !== null },
    { name: features.notifications, isAvailable: server.notifications && app.notifier !== null },
  ]
    .filter((feature) => !feature.isAvailable)
    .map((feature) => feature.name);
}

export function UnavailableFeaturesNotice({ capabilities }: { capabilities: Capabilities }) {
  const unavailableFeatures = listUnavailableFeatures(capabilities);
  if (unavailableFeatures.length === 0) return null;
  return <Notice tone="warning" icon="construct" title={title} text={text(unavailableFeatures)} />;
}
