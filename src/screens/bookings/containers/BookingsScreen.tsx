import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import type { Party } from '../../../../domain/party';
import { Page } from '../../../components/ui/Page';
import { UnderlinedTabs } from '../../../components/ui/UnderlinedTabs';
import { useOpenBookings } from '../../../hooks/booking/useOpenBookings';
import { usePastBookings } from '../../../hooks/booking/usePastBookings';
import { useMode } from '../../../hooks/useCurrentUser';
import { useServerTime } from '../../../hooks/useServerTime';
import { bookingListText } from '../../../i18n/booking';
import { commonText } from '../../../i18n/common';
import { BOOKING_TABS, getBookingTab, type BookingTab } from '../bookingTabs';
import { BookingTabList } from './BookingTabList';
import { OtherRoleLink } from './OtherRoleLink';

/** `timedOutBookings` are past, although the server still stores them as open. */
function PastBookings({ party, timedOutBookings }: { party: Party; timedOutBookings: Booking[] }) {
  const pastBookings = usePastBookings(party);
  const storedBookings = pastBookings.data;
  const data = storedBookings && [
    ...timedOutBookings.filter(({ id }) => !storedBookings.some((stored) => stored.id === id)),
    ...storedBookings,
  ];
  return <BookingTabList tab="past" party={party} list={{ ...pastBookings, data }} />;
}

export function BookingsScreen() {
  const party = useMode();
  const openBookings = useOpenBookings(party);
  const now = useServerTime();
  const [selectedTab, setSelectedTab] = useState<BookingTab>('upcoming');

  function filterByTab(tab: BookingTab): Booking[] | undefined {
    return openBookings.data?.filter((booking) => getBookingTab(booking, now) === tab);
  }

  function getTabLabel(tab: BookingTab): string {
    const activeCount = tab === 'active' ? filterByTab(tab)?.length : 0;
    return activeCount
      ? `${bookingListText.tabs[tab]} (${activeCount})`
      : bookingListText.tabs[tab];
  }

  return (
    <Page title={commonText.tabs.Bookings} layout="fill">
      <View className="px-5 pt-2">
        <OtherRoleLink now={now} />
        <UnderlinedTabs
          label={bookingListText.tabsLabel}
          options={BOOKING_TABS.map((tab) => ({ value: tab, label: getTabLabel(tab) }))}
          value={selectedTab}
          onChange={setSelectedTab}
        />
      </View>
      {selectedTab === 'past' ? (
        <PastBookings party={party} timedOutBookings={filterByTab('past') ?? []} />
      ) : (
        <BookingTabList
          key={selectedTab}
          tab={selectedTab}
          party={party}
          list={{ ...openBookings, data: filterByTab(selectedTab) }}
        />
      )}
    </Page>
  );
}
