import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../../domain/time';
import type { NoteKind } from '../../../../domain/tracking/feed';
import { NOTE_ICONS } from '../../../components/tracking/noteIcons';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useToast } from '../../../hooks/useToast';
import { activeServiceText } from '../../../i18n/activeService';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueServiceNote } from '../../../store/tracking/thunks';

const text = activeServiceText.updates;

const CONFIRMATION_MS = 2 * SECOND_MS;

/** Adds a note in one tap. While it shows the confirmation it ignores a second tap. */
export function NoteButton({ bookingId, kind }: { bookingId: string; kind: NoteKind }) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = text.notes[kind];

  useEffect(() => {
    if (!isConfirming) return;
    const timer = setTimeout(() => setIsConfirming(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isConfirming]);

  async function addNote() {
    setIsConfirming(true);
    try {
      await dispatch(enqueueServiceNote(bookingId, kind));
    } catch (error) {
      setIsConfirming(false);
      showError(error);
    }
  }

  return (
    <Touchable
      aria-label={isConfirming ? `${text.noteAdded}: ${label}` : text.addNote(label)}
      disabled={isConfirming}
      onPress={addNote}
      className={`min-h-16 min-w-[30%] grow items-center justify-center gap-0.5 rounded-2xl border p-2 ${isConfirming ? 'border-brand bg-brand-tint' : 'border-border bg-card'}`}
    >
      <Icon name={isConfirming ? 'checkmark-circle' : NOTE_ICONS[kind]} size={22} color="brand" />
      <AppText variant="smallStrong">{label}</AppText>
    </Touchable>
  );
}
