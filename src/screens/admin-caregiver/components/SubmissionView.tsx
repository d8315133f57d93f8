import type { User } from '../../../../domain/user';
import {
  getDraftHome,
  isIdentityApproved,
  type VerificationState,
} from '../../../../domain/verification';
import { TwoColumns } from '../../../components/admin/TwoColumns';
import { HomeFactsCard } from '../../../components/caregiver/HomeFactsCard';
import { PledgeCard } from '../../../components/caregiver/PledgeCard';
import { CityMap } from '../../../components/map/CityMap';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';
import { homeText } from '../../../i18n/caregiverProfile';
import { AddressRow } from './AddressRow';
import { ReviewPhotoGrid } from './ReviewPhotoGrid';
import { describeChanges, getPhotoCaption } from './submissionChanges';

const MAP_RADIUS_M = 600;

interface SubmissionProps extends VerificationState {
  user: User;
}

function IdentitySection({ profile, verification }: VerificationState) {
  const { fullName, idPhotoUrl, selfieUrl } = verification;
  const isApproved = isIdentityApproved(profile);
  return (
    <Section
      title={text.identity}
      action={isApproved && <Chip tone="brand" icon="checkmark" label={text.alreadyApproved} />}
    >
      {!isApproved && <AppText color="secondary">{text.identityGuide(fullName)}</AppText>}
      {idPhotoUrl !== null && selfieUrl !== null && (
        <ReviewPhotoGrid
          photos={[
            { url: idPhotoUrl, label: text.idPhoto, caption: text.idPhoto },
            { url: selfieUrl, label: text.selfie, caption: text.selfie },
          ]}
        />
      )}
    </Section>
  );
}

function HomeReview({ user, ...state }: SubmissionProps) {
  const home = getDraftHome(state.verification);
  if (!home) return <Notice tone="neutral" icon="walk" text={text.noHome} />;

  const center = { lat: user.homeLat, lng: user.homeLng };
  return (
    <>
      <ReviewPhotoGrid
        photos={home.photoUrls.map((url, index) => ({
          url,
          label: homeText.photo(index + 1, home.photoUrls.length),
          caption: getPhotoCaption(state, url),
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

/** Everything that one decision covers. */
export function SubmissionView(submission: SubmissionProps) {
  const changes = describeChanges(submission);

  return (
    <>
      {changes.length > 0 && (
        <Notice tone="warning" title={text.changes.title} text={changes.join('\n')} />
      )}
      <TwoColumns
        first={<IdentitySection {...submission} />}
        second={
          <Section title={text.home}>
            <HomeReview {...submission} />
          </Section>
        }
      />
    </>
  );
}
