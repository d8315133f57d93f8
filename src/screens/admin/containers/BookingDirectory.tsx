import { useState } from 'react';

import { parseBookingLookup, type BookingLookup } from '../../../../domain/bookingLookup';
import { OperatorBookingRow } from '../../../components/admin/OperatorBookingRow';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useListener } from '../../../hooks/useListener';
import { bookingDirectoryText as text } from '../../../i18n/admin';
import { createMatchQuery } from '../../../services/admin';
import { CardGrid } from '../components/CardGrid';
import { BookingsByStatus } from './BookingsByStatus';

function LookupResults({ reference, bookingId }: BookingLookup) {
  const query = createMatchQuery('bookings', 'reference', reference);
  const resource = useListener(query.createPageSource());
  const matches = resource.data?.filter(({ id }) => !bookingId || id === bookingId) ?? [];
  return (
    <ResourceView resource={resource}>
      {() =>
        matches.length > 0 ? (
          <CardGrid
            items={matches}
            renderItem={(match) => <OperatorBookingRow booking={match} />}
          />
        ) : (
          <EmptyState icon="search" title={text.notFoundTitle} text={text.notFoundText} />
        )
      }
    </ResourceView>
  );
}

/** Finds a booking by whatever a user sent over WhatsApp, or lists bookings by status. */
export function BookingDirectory() {
  const [query, setQuery] = useState('');
  const lookup = parseBookingLookup(query);

  return (
    <>
      <TextField
        label={text.searchLabel}
        hint={text.searchHint}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <BookingsByStatus />
      ) : (
        <>
          {lookup ? <LookupResults {...lookup} /> : <Notice text={text.noReference} />}
          <Button
            variant="text"
            size="compact"
            label={text.clearSearch}
            onPress={() => setQuery('')}
          />
        </>
      )}
    </>
  );
}
