import type { StaticScreenProps } from '@react-navigation/native';

import { CaregiverLoadState } from '../../../components/booking/CaregiverLoadState';
import { CaregiverDetails } from '../../../components/caregiver/CaregiverDetails';
import { FavoriteButton } from '../../../components/search/FavoriteButton';
import { Page } from '../../../components/ui/Page';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { caregiverScreenText } from '../../../i18n/bookingDraft';
import { CaregiverFooter } from './CaregiverFooter';

export function CaregiverScreen({ route }: StaticScreenProps<{ caregiverId: string }>) {
  const { caregiverId } = route.params;
  const user = useCurrentUser();
  const {
    data: caregiver,
    error,
    retry,
  } = useActionQuery('caregivers.getPublicProfile', { caregiverId });
  const canBook = user.roles.includes('owner') && user.id !== caregiverId;

  return (
    <Page
      title={caregiverScreenText.title}
      actions={caregiver && <FavoriteButton caregiverId={caregiverId} variant="header" />}
      footer={caregiver && canBook && <CaregiverFooter caregiver={caregiver} />}
    >
      {caregiver ? (
        <CaregiverDetails caregiver={caregiver} />
      ) : (
        <CaregiverLoadState error={error} onRetry={retry} />
      )}
    </Page>
  );
}
