import { getBoroughName } from '../../../../domain/boroughs';
import type { User } from '../../../../domain/user';
import { FactRow } from '../../../components/ui/FactRow';
import { adminVerificationText } from '../../../i18n/adminCaregivers';

export function AddressRow({ user }: { user: User }) {
  return (
    <FactRow
      icon="location-outline"
      label={adminVerificationText.address}
      value={`${user.homeAddress} · ${getBoroughName(user.borough)}`}
    />
  );
}
