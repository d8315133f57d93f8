import { isEarlyEnd, type Booking, type BookingEvent } from '../../../../domain/booking';
import { Button } from '../../../components/ui/Button';
import { useConfirm, type Confirmation } from '../../../hooks/useConfirm';
import { useToast } from '../../../hooks/useToast';
import { activeServiceText as text } from '../../../i18n/activeService';
import { getServerTime } from '../../../services/serverClock';
import { useAppDispatch } from '../../../store/hooks';
import { endService } from '../../../store/tracking/thunks';

function buildConfirmation(booking: Booking): Confirmation {
  const { message, earlyWarning, ...labels } = text.endConfirmation;
  const endEvent: BookingEvent = {
    status: 'completed',
    actor: 'caregiver',
    occurredAt: getServerTime(),
    reason: null,
  };
  const isEarly = isEarlyEnd({ ...booking, events: [...booking.events, endEvent] });
  const consequence = message(booking.owner.displayName);
  return { ...labels, message: isEarly ? `${earlyWarning} ${consequence}` : consequence };
}

export function EndButton({ booking }: { booking: Booking }) {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { showError } = useToast();

  async function confirmEnd() {
    if (await requestConfirmation(buildConfirmation(booking))) {
      await dispatch(endService(booking.id)).catch(showError);
    }
  }

  return <Button variant="secondary" icon="flag" label={text.end} onPress={confirmEnd} />;
}
