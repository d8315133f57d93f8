import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import type { Party } from '../../../../domain/party';
import { BookingRow } from '../../../components/booking/BookingRow';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { IconName } from '../../../components/ui/Icon';
import { ResourceView } from '../../../components/ui/ResourceView';
import type { BookingList } from '../../../hooks/booking/useBookingList';
import { bookingListText as text } from '../../../i18n/booking';
import { commonText } from '../../../i18n/common';
import type { BookingTab } from '../bookingTabs';

const EMPTY_ICONS: Record<BookingTab, IconName> = {
  upcoming: 'calendar',
  active: 'walk',
  past: 'albums',
};
const CONTENT_STYLE = { padding: 20 };

interface BookingTabListProps {
  tab: BookingTab;
  party: Party;
  list: BookingList;
}

export function BookingTabList({ tab, party, list }: BookingTabListProps) {
  const navigation = useNavigation();

  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS[tab]}
      title={text.emptyTitles[tab]}
      text={text.emptyTexts[party][tab]}
    >
      <Button
        label={text.emptyActions[party]}
        onPress={() =>
          navigation.navigate('Tabs', { screen: party === 'owner' ? 'Search' : 'Calendar' })
        }
      />
    </EmptyState>
  );
  const loadMoreButton = (
    <Button
      variant="secondary"
      size="compact"
      label={commonText.showMore}
      isLoading={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );

  return (
    <ResourceView resource={list} padded>
      {(bookings) => (
        <FlashList
          data={bookings}
          keyExtractor={(booking) => booking.id}
          // By default, a booking inserted at the top would stay scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={CONTENT_STYLE}
          renderItem={({ item: booking }) => (
            <View className="pb-3">
              <BookingRow
                booking={booking}
                onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
              />
            </View>
          )}
          ListEmptyComponent={emptyState}
          ListFooterComponent={list.hasMore ? loadMoreButton : null}
        />
      )}
    </ResourceView>
  );
}
