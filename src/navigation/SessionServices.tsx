import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { TrackingStatusStrip } from '../components/tracking/TrackingStatusStrip';
import { PageStatusContext } from '../components/ui/pageContext';
import { useChatSession } from '../hooks/chat/useChatSession';
import { useOfflineBookings } from '../hooks/booking/useOfflineBookings';
import { useTrackingSession } from '../hooks/tracking/useTrackingSession';
import { getConfiguration } from '../services/configuration';
import { reportUnexpectedError } from '../services/crashReports';

const PAGE_STATUS = <TrackingStatusStrip />;

/** Work that goes on for the whole session, whichever screen is open. */
export function SessionServices({ children }: PropsWithChildren): ReactElement {
  useOfflineBookings();
  useChatSession();
  useTrackingSession();

  useEffect(() => {
    getConfiguration().notifier?.register().catch(reportUnexpectedError);
  }, []);

  return <PageStatusContext value={PAGE_STATUS}>{children}</PageStatusContext>;
}
