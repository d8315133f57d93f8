import { useState } from 'react';

import {
  listSelectedDogs,
  selectOfferedService,
  selectService,
} from '../../../domain/bookingFlow/draft';
import type { PublicCaregiver } from '../../../domain/contract/caregivers';
import { LIMITS } from '../../../domain/limits';
import type { Service } from '../../../domain/schedule';
import { useBookingDraft } from '../../hooks/booking/useBookingDraft';
import { useCanPresentModal } from '../../hooks/useCanPresentModal';
import { useServerTime } from '../../hooks/useServerTime';
import { draftText } from '../../i18n/bookingDraft';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DogPicker, findDogCountPrompt } from './DogPicker';
import { findSelectionPrompt, SchedulePicker } from './SchedulePicker';

interface BookingDraftSheetProps {
  confirmLabel: string;
  /** By default, the draft's service. */
  initialService?: Service;
  /** Limits the choice to what this caregiver offers. */
  caregiver?: PublicCaregiver;
  /** Called after the draft is saved and `onClose` is called. */
  onConfirm?: () => void;
  onClose: () => void;
}

/** Edits a copy of the draft, and saves it on confirmation. */
export function BookingDraftSheet({
  confirmLabel,
  initialService,
  caregiver,
  onConfirm,
  onClose,
}: BookingDraftSheetProps) {
  const draft = useBookingDraft();
  const now = useServerTime();
  const canPresentModal = useCanPresentModal();
  const [selection, setSelection] = useState(() =>
    selectOfferedService(
      selectService(draft.selection, initialService ?? draft.service),
      caregiver,
    ),
  );
  const [editedDogIds, setEditedDogIds] = useState<string[] | null>(null);

  const ownerDogs = draft.ownerDogs.data ?? [];
  const dogs = editedDogIds ? listSelectedDogs(ownerDogs, editedDogIds) : draft.dogs;
  const maxDogs = caregiver?.profile.maxDogs ?? LIMITS.dogsPerBooking;
  // An owner with no dog yet can still save dates.
  const dogCountPrompt = ownerDogs.length > 0 ? findDogCountPrompt(dogs.length, maxDogs) : null;

  function confirmDraft() {
    draft.updateDraft({ selection, dogIds: dogs.map((dog) => dog.id) });
    onClose();
    onConfirm?.();
  }

  // The modal would cover the screen that adds a dog. It returns with its state afterwards.
  if (!canPresentModal) return null;

  return (
    <Sheet
      isFullHeight
      title={draftText.title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          disabledReason={findSelectionPrompt(selection, now) ?? dogCountPrompt}
          onPress={confirmDraft}
        />
      }
    >
      <SchedulePicker selection={selection} caregiver={caregiver} onChange={setSelection} />
      <DogPicker selectedDogs={dogs} onChange={setEditedDogIds} />
    </Sheet>
  );
}
