import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { BookingDraftSheet } from '../../../components/booking/BookingDraftSheet';
import { CaregiverLoadState } from '../../../components/booking/CaregiverLoadState';
import { QuoteTerms } from '../../../components/booking/QuoteTerms';
import { Page } from '../../../components/ui/Page';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useDraftQuote } from '../../../hooks/booking/useDraftQuote';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useServerTime } from '../../../hooks/useServerTime';
import { summaryText } from '../../../i18n/bookingDraft';
import { DraftRecap } from './DraftRecap';
import { IncompleteDraftFooter } from './IncompleteDraftFooter';
import { RequestFooter } from './RequestFooter';

export function BookingSummaryScreen({ route }: StaticScreenProps<{ caregiverId: string }>) {
  const { caregiverId } = route.params;
  const caregiver = useActionQuery('caregivers.getPublicProfile', { caregiverId });
  const { request, quote } = useDraftQuote(caregiverId);
  const now = useServerTime();
  const [isEditingDraft, setIsEditingDraft] = useState(false);

  function editDraft() {
    // After a refusal, the loaded calendar may still show the refused days as open.
    caregiver.retry();
    setIsEditingDraft(true);
  }

  if (!caregiver.data) {
    return (
      <Page title={summaryText.title}>
        <CaregiverLoadState error={caregiver.error} onRetry={caregiver.retry} />
      </Page>
    );
  }

  return (
    <Page
      title={summaryText.title}
      footer={
        request ? (
          <RequestFooter request={request} quote={quote} onEdit={editDraft} />
        ) : (
          <IncompleteDraftFooter />
        )
      }
    >
      <DraftRecap caregiver={caregiver.data} onEdit={editDraft} />
      {quote.data && <QuoteTerms quote={quote.data} now={now} />}
      {request && !quote.data && !quote.error && <Skeleton rowCount={1} />}
      {isEditingDraft && (
        <BookingDraftSheet
          caregiver={caregiver.data}
          confirmLabel={summaryText.applyChanges}
          onClose={() => setIsEditingDraft(false)}
        />
      )}
    </Page>
  );
}
