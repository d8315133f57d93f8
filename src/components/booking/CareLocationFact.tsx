import type { Party, PublicIdentity } from '../../../domain/party';
import { isStay, type Service } from '../../../domain/schedule';
import { careLocationText as text } from '../../i18n/bookingCare';
import { getFirstName } from '../../i18n/bookingStatus';
import { AppText } from '../ui/AppText';
import { FactRow } from '../ui/FactRow';

interface CareLocationFactProps {
  service: Service;
  party: Party;
  counterpart: PublicIdentity;
  /** The exact address, or the approximate area. */
  location: string;
  isUnpaid: boolean;
}

function describeHome(service: Service, party: Party, counterpartName: string): string {
  if (isStay(service)) {
    return party === 'owner' ? text.atCaregiverHome(counterpartName) : text.atOwnHome;
  }
  return party === 'owner' ? text.fromOwnHome : text.fromOwnerHome(counterpartName);
}

/** Says in whose home the care happens, or from whose home a walk starts. */
export function CareLocationFact({
  service,
  party,
  counterpart,
  location,
  isUnpaid,
}: CareLocationFactProps) {
  return (
    <>
      <FactRow
        icon="home"
        label={describeHome(service, party, getFirstName(counterpart))}
        value={location}
      />
      {isUnpaid && (
        <AppText variant="detail" color="secondary">
          {text.addressAfterPayment}
        </AppText>
      )}
    </>
  );
}
