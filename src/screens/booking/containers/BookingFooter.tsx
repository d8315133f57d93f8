import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { findNextAction } from '../../../../domain/bookingFlow/nextAction';
import { toSelection } from '../../../../domain/bookingFlow/selection';
import type { Incident } from '../../../../domain/incident';
import type { BookingViewProps } from '../../../components/booking/BookingLoader';
import { RequestResponseButtons } from '../../../components/booking/RequestResponseButtons';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useBookAgain } from '../../../hooks/booking/useBookAgain';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import { bookingText } from '../../../i18n/booking';
import { draftUpdated } from '../../../store/booking/draft';
import { useAppDispatch } from '../../../store/hooks';

interface BookingFooterProps extends BookingViewProps {
  reports: Incident[];
  onOpenChat: () => void;
}

/** The party's next action, or the chat if there is none. */
export function BookingFooter({ booking, party, now, reports, onOpenChat }: BookingFooterProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { exitToOwnerTab } = useBookingNavigation();
  const bookAgain = useBookAgain();

  const action = findNextAction(booking, party, now);
  if (action === 'respond') return <RequestResponseButtons booking={booking} />;

  const isNoShowReported = reports.some(
    ({ kind, status }) => kind === 'noShow' && status === 'open',
  );
  if (action === null || (action === 'reportNoShow' && isNoShowReported)) {
    return (
      <Button icon="chatbubble-outline" label={bookingText.sendMessage} onPress={onOpenChat} />
    );
  }

  const params = { bookingId: booking.id };
  const handlers = {
    pay: () => navigation.navigate('Payment', params),
    openService: () => navigation.navigate('ActiveService', params),
    followService: () => navigation.navigate('LiveMap', params),
    reportNoShow: () => navigation.navigate('ReportProblem', params),
    review: () => navigation.navigate('Review', params),
    bookAgain: () => bookAgain(booking),
    searchAgain() {
      dispatch(draftUpdated({ selection: toSelection(booking), dogIds: booking.dogIds }));
      exitToOwnerTab('Search');
    },
  };

  return (
    <View className="flex-row gap-3">
      <IconButton
        variant="square"
        icon="chatbubble-outline"
        label={bookingText.sendMessage}
        onPress={onOpenChat}
      />
      <Button label={bookingText.actions[action]} onPress={handlers[action]} className="flex-1" />
    </View>
  );
}
