import type { StaticScreenProps } from '@react-navigation/native';

import { CaregiverLoadState } from '../../../components/booking/CaregiverLoadState';
import { CaregiverDetails } from '../../../components/caregiver/CaregiverDetails';
import { FavoriteButton } from '../../../components/search/FavoriteButton';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useFavorites } from '../../../hooks/search/useFavorites';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { caregiverScreenText } from '../../../i18n/bookingDraft';
import { getFirstName } from '../../../i18n/bookingStatus';
import { caregiverProfileText } from '../../../i18n/caregiverProfile';
import { CaregiverFooter } from './CaregiverFooter';

export function CaregiverScreen({ route }: StaticScreenProps<{ caregiverId: string }>) {
  const { caregiverId } = route.params;
  const user = useCurrentUser();
  const { favoriteIds, toggleFavorite } = useFavorites();
  const resource = useActionQuery('caregivers.getPublicProfile', { caregiverId });
  const caregiver = resource.data;

  if (!caregiver) {
    return (
      <Page title={caregiverScreenText.title}>
        <CaregiverLoadState error={resource.error} onRetry={resource.retry} />
      </Page>
    );
  }

  const canBook = user.roles.includes('owner') && user.id !== caregiverId;
  return (
    <Page
      title={caregiverProfileText.title(getFirstName(caregiver.profile))}
      actions={
        canBook && (
          <FavoriteButton
            variant="header"
            isFavorite={favoriteIds.includes(caregiverId)}
            onPress={() => toggleFavorite(caregiverId)}
          />
        )
      }
      footer={canBook && <CaregiverFooter caregiver={caregiver} />}
    >
      <ResourceView resource={resource}>
        {(data) => <CaregiverDetails caregiver={data} />}
      </ResourceView>
    </Page>
  );
}
