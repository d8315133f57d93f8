import { View } from 'react-native';

import type { PublicCaregiver } from '../../../domain/contract/caregivers';
import type { DraftHome } from '../../../domain/verification';
import { getFirstName } from '../../i18n/bookingStatus';
import { caregiverProfileText as text } from '../../i18n/caregiverProfile';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { ApproximateArea } from './ApproximateArea';
import { CaregiverReviews } from './CaregiverReviews';
import { CaregiverSummary } from './CaregiverSummary';
import { ExpandableText } from './ExpandableText';
import { HomeFactsCard } from './HomeFactsCard';
import { HomePhotoPager } from './HomePhotoPager';
import { PledgeCard } from './PledgeCard';
import { PublicCalendar } from './PublicCalendar';
import { RatesCard } from './RatesCard';
import { VerifiedChecks } from './VerifiedChecks';

interface CaregiverDetailsProps {
  caregiver: PublicCaregiver;
  /** For the caregiver's own preview: shown in place of the approved home. */
  draftHome?: DraftHome | null;
}

/** The body of a caregiver's public profile. */
export function CaregiverDetails({ caregiver, draftHome }: CaregiverDetailsProps) {
  const { profile } = caregiver;
  const home = draftHome ?? profile.home;

  return (
    <View className="gap-6">
      <View className="gap-4">
        {home && <HomePhotoPager photoUrls={home.photoUrls} />}
        <CaregiverSummary profile={profile} />
      </View>
      {Boolean(profile.bio) && (
        <Section title={text.about(getFirstName(profile))}>
          <ExpandableText variant="body" text={profile.bio} />
        </Section>
      )}
      <Section title={text.checks.title}>
        <VerifiedChecks profile={profile} />
      </Section>
      {home && (
        <Section title={text.homeTitle}>
          <HomeFactsCard facts={home.facts} />
          <PledgeCard pledgedAt={home.pledgedAt} />
        </Section>
      )}
      <Section title={text.reviews.title}>
        {profile.ratingCount > 0 ? (
          <CaregiverReviews profile={profile} />
        ) : (
          <AppText color="secondary">{text.reviews.none}</AppText>
        )}
      </Section>
      <Section title={text.rates.title}>
        <RatesCard caregiver={caregiver} />
      </Section>
      <Section title={text.calendar.title}>
        <PublicCalendar caregiver={caregiver} />
      </Section>
      <Section title={text.area.title}>
        <ApproximateArea profile={profile} />
      </Section>
    </View>
  );
}
