import type { Booking } from '../../domain/booking';
import { commonText } from '../i18n/common';
import { openSupportChat } from '../services/support';
import { useToast } from './useToast';

/** Returns a function that opens WhatsApp, with the booking's ID prefilled if there is one. */
export function useSupportChat() {
  const { showError } = useToast();

  return function contactSupport(booking?: Pick<Booking, 'id' | 'reference'>): void {
    const { message, bookingMessage } = commonText.support;
    openSupportChat(booking ? bookingMessage(booking.reference, booking.id) : message).catch(
      showError,
    );
  };
}
