import { isTransientError } from '../../../domain/errors';
import { useBookingNavigation } from '../../hooks/booking/useBookingNavigation';
import { caregiverScreenText, summaryText } from '../../i18n/bookingDraft';
import { Button } from '../ui/Button';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

/** Shown in place of a caregiver's profile that is loading, failed to load, or is unavailable. */
export function CaregiverLoadState({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}) {
  const { exitToOwnerTab } = useBookingNavigation();
  if (!error) return <Skeleton />;
  if (isTransientError(error)) return <ErrorState error={error} onRetry={onRetry} />;

  return (
    <EmptyState
      icon="person"
      title={caregiverScreenText.unavailableTitle}
      text={caregiverScreenText.unavailableText}
    >
      <Button label={summaryText.recoveries.search} onPress={() => exitToOwnerTab('Search')} />
    </EmptyState>
  );
}
