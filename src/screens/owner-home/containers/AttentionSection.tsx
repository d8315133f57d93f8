import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { OwnerAgenda } from '../../../../domain/search/ownerHome';
import type { Instant } from '../../../../domain/time';
import { getPaymentDeadline } from '../../../../domain/transitions';
import { ReviewPrompt } from '../../../components/booking/ReviewPrompt';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { LinkRow } from '../../../components/ui/LinkRow';
import { getFirstName } from '../../../i18n/bookingStatus';
import { formatMoneyShort } from '../../../i18n/format';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { formatDeadline } from '../../../i18n/schedule';

const { paymentDue, addDog } = ownerHomeText;

interface AttentionSectionProps {
  agenda: OwnerAgenda;
  needsFirstDog: boolean;
  now: Instant;
}

/** Whatever needs the owner now, most urgent first. */
export function AttentionSection({ agenda, needsFirstDog, now }: AttentionSectionProps) {
  const navigation = useNavigation();
  const { active, unpaid, unreviewed } = agenda;
  if (active.length + unpaid.length === 0 && !unreviewed && !needsFirstDog) return null;

  return (
    <View className="gap-3">
      {active.map((booking) => (
        <LiveServiceLink key={booking.id} booking={booking} />
      ))}
      {unpaid.map((booking) => (
        <LinkRow
          key={booking.id}
          tone="warning"
          icon="wallet"
          title={paymentDue.title(getFirstName(booking.caregiver))}
          subtitle={paymentDue.subtitle(
            formatMoneyShort(booking.totalCents),
            formatDeadline(getPaymentDeadline(booking), now),
          )}
          onPress={() => navigation.navigate('Payment', { bookingId: booking.id })}
        />
      ))}
      {unreviewed && <ReviewPrompt key={unreviewed.id} booking={unreviewed} />}
      {needsFirstDog && (
        <LinkRow icon="paw" {...addDog} onPress={() => navigation.navigate('NewDog')} />
      )}
    </View>
  );
}
