import type { User } from '../../../../domain/user';
import type { DraftHome } from '../../../../domain/verification';
import { HomeFactsCard } from '../../../components/caregiver/HomeFactsCard';
import { PledgeCard } from '../../../components/caregiver/PledgeCard';
import { CityMap } from '../../../components/map/CityMap';
import { Card } from '../../../components/ui/Card';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';
import { homeText } from '../../../i18n/caregiverProfile';
import { AddressRow } from './AddressRow';
import { ReviewPhotoGrid } from './ReviewPhotoGrid';

const MAP_RADIUS_M = 600;

interface HomeDetailsProps {
  user: User;
  home: DraftHome;
  getPhotoCaption?: (url: string) => string | undefined;
}

/** A home's photos, exact address, facts and pledge. */
export function HomeDetails({ user, home, getPhotoCaption }: HomeDetailsProps) {
  const center = { lat: user.homeLat, lng: user.homeLng };
  return (
    <>
      <ReviewPhotoGrid
        photos={home.photoUrls.map((url, index) => ({
          url,
          label: homeText.photo(index + 1, home.photoUrls.length),
          caption: getPhotoCaption?.(url),
        }))}
      />
      <Card className="gap-3">
        <AddressRow user={user} />
        <CityMap
          label={text.addressMap}
          className="h-40 rounded-xl"
          isInteractive={false}
          camera={{ center, radiusM: MAP_RADIUS_M }}
          markers={[{ id: 'home', kind: 'home', label: user.homeAddress, ...center }]}
        />
      </Card>
      <HomeFactsCard facts={home.facts} />
      <PledgeCard pledgedAt={home.pledgedAt} />
    </>
  );
}
