import { UNPAID_STATUSES } from '../../../../domain/booking';
import { getOtherParty } from '../../../../domain/party';
import { isStay } from '../../../../domain/schedule';
import { getEffectiveStatus } from '../../../../domain/transitions';
import type { BookingViewProps } from '../../../components/booking/BookingLoader';
import { CareLocationFact } from '../../../components/booking/CareLocationFact';
import { ScheduleFacts } from '../../../components/booking/ScheduleFacts';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/FactRow';
import { Section } from '../../../components/ui/Section';
import { useCareCard } from '../../../hooks/booking/useCareCard';
import { useToast } from '../../../hooks/useToast';
import { bookingText } from '../../../i18n/booking';
import { careLocationText } from '../../../i18n/bookingCare';
import { formatDogNames } from '../../../i18n/bookingTitles';
import { formatArea } from '../../../i18n/format';
import { openMapsApp } from '../../../services/mapsApp';

/** What, when, for which dogs and where. The exact address comes from the care card. */
export function BookingFacts({ booking, party, now }: BookingViewProps) {
  const { showError } = useToast();
  const address = useCareCard(booking.id).data?.address;
  const visitingParty = isStay(booking.service) ? 'owner' : 'caregiver';

  return (
    <Section title={bookingText.details}>
      <Card className="gap-3">
        <ScheduleFacts schedule={booking} />
        <FactRow
          icon="paw"
          label={bookingText.dogs(booking.dogs.length)}
          value={formatDogNames(booking)}
        />
        <CareLocationFact
          service={booking.service}
          party={party}
          counterpart={booking[getOtherParty(party)]}
          location={address?.text ?? formatArea(booking.area)}
          isUnpaid={UNPAID_STATUSES.includes(getEffectiveStatus(booking, now))}
        />
        {address && party === visitingParty && (
          <Button
            variant="secondary"
            size="compact"
            icon="navigate"
            label={careLocationText.directions}
            onPress={() => openMapsApp(address).catch(showError)}
          />
        )}
      </Card>
    </Section>
  );
}
