import { getOtherParty } from '../../../../domain/party';
import type { Instant } from '../../../../domain/time';
import { isBookingOpen } from '../../../../domain/transitions';
import { Button } from '../../../components/ui/Button';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import { useMode } from '../../../hooks/useCurrentUser';
import { bookingListText } from '../../../i18n/booking';
import { useAppDispatch } from '../../../store/hooks';
import { modeSelected } from '../../../store/session';

/** Each mode lists one role's bookings. This switches mode if the other role has open ones. */
export function OtherRoleLink({ now }: { now: Instant }) {
  const dispatch = useAppDispatch();
  const otherParty = getOtherParty(useMode());
  const { data: bookings = [] } = useOpenBookings(otherParty);
  const openCount = bookings.filter((booking) => isBookingOpen(booking, now)).length;
  if (openCount === 0) return null;

  return (
    <Button
      variant="secondary"
      size="compact"
      icon="swap-horizontal"
      label={bookingListText.otherRole[otherParty](openCount)}
      onPress={() => dispatch(modeSelected(otherParty))}
      className="mb-1 mt-2"
    />
  );
}
