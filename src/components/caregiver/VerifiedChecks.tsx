import { View } from 'react-native';

import type { CaregiverProfile } from '../../../domain/caregiver';
import type { Instant } from '../../../domain/time';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const text = caregiverProfileText.checks;

interface CheckRowProps {
  title: string;
  detail: string;
  reviewedAt: Instant;
}

function CheckRow({ title, detail, reviewedAt }: CheckRowProps) {
  return (
    <View accessible className="flex-row gap-3">
      <Icon name="checkmark-circle" size={24} color="brand" />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small">{detail}</AppText>
        <AppText variant="detail" color="secondary">
          {text.reviewedOn(reviewedAt)}
        </AppText>
      </View>
    </View>
  );
}

/** What an operator reviewed and when. It claims nothing beyond that. */
export function VerifiedChecks({ profile: { verifiedAt, home } }: { profile: CaregiverProfile }) {
  if (verifiedAt === null) return <AppText color="secondary">{text.none}</AppText>;
  return (
    <Card className="gap-4">
      <CheckRow title={text.identity} detail={text.identityDetail} reviewedAt={verifiedAt} />
      {home && <CheckRow title={text.home} detail={text.homeDetail} reviewedAt={home.reviewedAt} />}
    </Card>
  );
}
