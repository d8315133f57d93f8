import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { findNextAction } from '../../../../domain/bookingFlow/nextAction';
import { toSelection } from '../../../../domain/bookingFlow/selection';
import { getOtherParty } from '../../../../domain/party';
import type { BookingViewProps } from '../../../components/booking/BookingLoader';
import { RequestResponseButtons } from '../../../components/booking/RequestResponseButtons';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useBookAgain } from '../../../hooks/booking/useBookAgain';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { bookingText } from '../../../i18n/booking';
import { draftUpdated } from '../../../store/booking/draft';
import { useAppDispatch } from '../../../store/hooks';

/** The party's next action beside the chat button, or the chat alone if there is none. */
export function BookingFooter({ booking, party, now }: BookingViewProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { exitToOwnerTab } = useBookingNavigation();
  const bookAgain = useBookAgain();
  const openThread = useOpenThread();

  const openChat = () => openThread(booking, booking[getOtherParty(party)]);
  const action = findNextAction(booking, party, now);
  if (!action)
    return <Button icon="chatbubble-outline" label={bookingText.sendMessage} onPress={openChat} />;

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
        onPress={openChat}
      />
      <View className="flex-1">
        {action === 'respond' ? (
          <RequestResponseButtons booking={booking} />
        ) : (
          <Button label={bookingText.actions[action]} onPress={handlers[action]} />
        )}
      </View>
    </View>
  );
}
