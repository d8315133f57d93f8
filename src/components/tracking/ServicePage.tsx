import type { ComponentProps, ReactNode } from 'react';

import type { Booking } from '../../../domain/booking';
import { findParty, getOtherParty } from '../../../domain/party';
import { useOpenThread } from '../../hooks/chat/useOpenThread';
import type { Resource } from '../../hooks/resource';
import { useUserId } from '../../hooks/useCurrentUser';
import { formatServiceTitle } from '../../i18n/bookingTitles';
import { trackingText } from '../../i18n/tracking';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { ResourceView } from '../ui/ResourceView';

interface ServicePageProps extends Pick<
  ComponentProps<typeof Page>,
  'title' | 'footer' | 'layout' | 'wide'
> {
  resource: Resource<Booking>;
  children: (booking: Booking) => ReactNode;
}

/** A page about one booking's service, with the chat at hand for its two parties. */
export function ServicePage({ resource, children, ...pageProps }: ServicePageProps) {
  const userId = useUserId();
  const openThread = useOpenThread();
  const booking = resource.data;
  const party = booking && findParty(booking, userId);
  const counterpart = party && booking[getOtherParty(party)];

  return (
    <Page
      {...pageProps}
      subtitle={booking && formatServiceTitle(booking)}
      actions={
        counterpart && (
          <IconButton
            variant="header"
            icon="chatbubble"
            label={trackingText.writeTo(counterpart.displayName)}
            onPress={() => openThread(booking, counterpart)}
          />
        )
      }
    >
      {/* The age of the booking is left out, since it would be read as the age of the position. */}
      <ResourceView
        resource={{ ...resource, updatedAt: null }}
        padded={pageProps.layout === 'fill'}
      >
        {children}
      </ResourceView>
    </Page>
  );
}
