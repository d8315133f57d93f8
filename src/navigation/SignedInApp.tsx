import { getErrorCode } from '../../domain/errors';
import { SignOutButton } from '../components/account/SignOutButton';
import { FullScreenMessage } from '../components/app/FullScreenMessage';
import { LaunchView } from '../components/app/LaunchView';
import { EmptyState, ErrorState } from '../components/ui/EmptyState';
import { useIsDeletingAccount } from '../hooks/account/useDeleteAccount';
import { useSessionCleanup } from '../hooks/account/useSessionCleanup';
import { CurrentUserContext, useUserId } from '../hooks/useCurrentUser';
import { useListener } from '../hooks/useListener';
import { accountText } from '../i18n/account';
import { createDocumentSource } from '../services/listeners';
import { MainNavigation } from './MainNavigation';
import { ProfileSetupNavigation } from './ProfileSetupNavigation';

export function SignedInApp() {
  useSessionCleanup();
  const { data: user, error, retry } = useListener(createDocumentSource('users', useUserId()));
  const isDeletingAccount = useIsDeletingAccount();

  if (user) {
    return (
      <CurrentUserContext value={user}>
        <MainNavigation />
      </CurrentUserContext>
    );
  }
  if (isDeletingAccount) return <LaunchView />;
  if (user === null) return <ProfileSetupNavigation />;
  if (!error) return <LaunchView />;

  // Rules deny users their own profile only when the account has been deleted.
  if (getErrorCode(error) === 'forbidden') {
    return (
      <FullScreenMessage>
        <EmptyState icon="person-remove" {...accountText.missingAccount}>
          <SignOutButton variant="primary" />
        </EmptyState>
      </FullScreenMessage>
    );
  }
  return (
    <FullScreenMessage>
      <ErrorState error={error} onRetry={retry} />
      <SignOutButton />
    </FullScreenMessage>
  );
}
