import { useQuery } from '@tanstack/react-query';

import { AppError } from '../../domain/errors';
import { FullScreenMessage } from '../components/app/FullScreenMessage';
import { LaunchView } from '../components/app/LaunchView';
import { ErrorState } from '../components/ui/EmptyState';
import { useCapabilities } from '../hooks/useCapabilities';
import { UserIdContext } from '../hooks/useCurrentUser';
import { useSessionSync } from '../hooks/useSessionSync';
import { useAppSelector } from '../store/hooks';
import './launchPath';
import { SignedOutNavigation } from './SignedOutNavigation';

/** Loads the signed-in app on demand. Unlike `React.lazy`, a failed download can be retried. */
function SignedInAppLoader() {
  const { data, isError, refetch } = useQuery({
    queryKey: ['signedInAppModule'],
    queryFn: async () => await import('./SignedInApp'),
    staleTime: Infinity,
    structuralSharing: false,
  });

  if (data) return <data.SignedInApp />;
  if (!isError) return <LaunchView />;
  return (
    <FullScreenMessage>
      <ErrorState error={new AppError('unreachable')} onRetry={refetch} />
    </FullScreenMessage>
  );
}

export function SessionGate() {
  useSessionSync();
  useCapabilities();
  const userId = useAppSelector((state) => state.session.userId);

  if (!userId) return <SignedOutNavigation />;
  return (
    <UserIdContext key={userId} value={userId}>
      <SignedInAppLoader />
    </UserIdContext>
  );
}
