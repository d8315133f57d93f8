import type { Booking } from '../../../domain/booking';
import type { Instant } from '../../../domain/time';
import type { ServiceNote } from '../../../domain/tracking/feed';
import { findServiceTime } from '../../../domain/tracking/serviceTime';
import { useFeedList } from '../../hooks/tracking/useFeedList';
import { useUnsentItems } from '../../hooks/tracking/useUnsentItems';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useUserId } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { trackingText } from '../../i18n/tracking';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { NoteList } from './NoteList';
import { PhotoGrid } from './PhotoGrid';
import { UnsentUpdates } from './UnsentUpdates';

const text = trackingText.feed;

function FeedSection({
  booking,
  isActive,
  now,
}: {
  booking: Booking;
  isActive: boolean;
  now: Instant;
}) {
  const isCaregiver = useUserId() === booking.caregiverId;
  const photos = useFeedList('photos', booking);
  const notes = useFeedList('serviceNotes', booking);
  const requestConfirmation = useConfirm();
  const noteRemoval = useActionMutation('tracking.removeNote');
  const unsentItems = useUnsentItems(booking.id);

  async function removeNote({ id, kind }: ServiceNote) {
    const confirmation = { ...text.removeConfirmation(text.notes[kind]), isDestructive: true };
    if (await requestConfirmation(confirmation)) {
      noteRemoval.mutate({ bookingId: booking.id, noteId: id });
    }
  }

  const feed = {
    data: photos.data && notes.data && { photoList: photos.data, noteList: notes.data },
    error: photos.error ?? notes.error,
    // The screen around the feed already says how old its data is.
    updatedAt: null,
    retry: () => [photos, notes].forEach((list) => list.retry()),
  };

  return (
    <Section title={text.title}>
      <UnsentUpdates items={unsentItems} />
      <ResourceView resource={feed} skeleton={<Skeleton rowCount={1} />}>
        {({ photoList, noteList }) => (
          <>
            {photoList.length + noteList.length + unsentItems.length === 0 && (
              <Notice
                tone="neutral"
                icon="images-outline"
                text={isActive ? text.emptyActive : text.emptyEnded}
              />
            )}
            {photoList.length > 0 && <PhotoGrid photos={photoList} now={now} />}
            {photos.loadNextPage && (
              <Button
                variant="text"
                size="compact"
                label={text.morePhotos}
                onPress={photos.loadNextPage}
              />
            )}
            {noteList.length > 0 && (
              <NoteList
                notes={noteList}
                now={now}
                onRemove={isCaregiver && isActive ? removeNote : null}
              />
            )}
            {notes.loadNextPage && (
              <Button
                variant="text"
                size="compact"
                label={text.moreNotes}
                onPress={notes.loadNextPage}
              />
            )}
          </>
        )}
      </ResourceView>
    </Section>
  );
}

/** The photos and notes of a service, as they arrive. Reads and renders nothing until it starts. */
export function ServiceFeed({ booking }: { booking: Booking }) {
  const now = useServerTime();
  const serviceTime = findServiceTime(booking, now);
  if (!serviceTime) return null;
  return <FeedSection booking={booking} isActive={serviceTime.endedAt === null} now={now} />;
}
