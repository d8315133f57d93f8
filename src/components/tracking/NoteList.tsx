import { View } from 'react-native';

import type { Instant } from '../../../domain/time';
import type { ServiceNote } from '../../../domain/tracking/feed';
import { formatMoment, trackingText } from '../../i18n/tracking';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { NOTE_ICONS } from './noteIcons';

const text = trackingText.feed;

interface NoteListProps {
  notes: ServiceNote[];
  now: Instant;
  /** Null if the viewer may not remove notes. */
  onRemove: ((note: ServiceNote) => void) | null;
}

export function NoteList({ notes, now, onRemove }: NoteListProps) {
  return (
    <View className="rounded-2xl border border-border bg-card">
      {notes.map((note, index) => (
        <View
          key={note.id}
          className={`min-h-14 flex-row items-center gap-1 pl-4 ${onRemove ? 'pr-1' : 'pr-4'} ${index > 0 ? 'border-t border-border' : ''}`}
        >
          <View accessible className="flex-1 flex-row items-center gap-3 py-2">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-brand-tint">
              <Icon name={NOTE_ICONS[note.kind]} size={18} color="brand" />
            </View>
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <AppText variant="smallStrong">{text.notes[note.kind]}</AppText>
              <AppText variant="small" color="secondary">
                {formatMoment(note.notedAt, now)}
              </AppText>
            </View>
          </View>
          {onRemove && (
            <IconButton
              icon="close"
              label={text.removeNote(text.notes[note.kind])}
              onPress={() => onRemove(note)}
            />
          )}
        </View>
      ))}
    </View>
  );
}
