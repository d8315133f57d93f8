import { useKeepAwake } from 'expo-keep-awake';

import { Notice } from '../../../components/ui/Notice';
import { activeServiceText } from '../../../i18n/activeService';

/** Keeps the screen on while it shows, because auto-lock would end foreground tracking. */
export function LimitedWalkNotice() {
  // A browser may refuse the wake lock, and releasing one that it refused rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Notice tone="neutral" text={activeServiceText.sharing.limitedHint} />;
}
