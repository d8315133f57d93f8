import { useState } from 'react';
import { View } from 'react-native';

import { selectOfferedService } from '../../../../domain/bookingFlow/draft';
import type { PublicCaregiver } from '../../../../domain/contract/caregivers';
import { isStay } from '../../../../domain/schedule';
import { CareLocationFact } from '../../../components/booking/CareLocationFact';
import { DogPicker } from '../../../components/booking/DogPicker';
import { PersonRow } from '../../../components/booking/PersonRow';
import { ScheduleFacts } from '../../../components/booking/ScheduleFacts';
import { SchedulePicker } from '../../../components/booking/SchedulePicker';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { RatingLabel } from '../../../components/ui/RatingLabel';
import { useBookingDraft } from '../../../hooks/booking/useBookingDraft';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { summaryText } from '../../../i18n/bookingDraft';
import { formatArea } from '../../../i18n/format';
import { TalkFirstNotice } from '../components/TalkFirstNotice';

/** Who, what, when, where and for which dogs. Missing dates are picked in place. */
export function DraftRecap({
  caregiver,
  onEdit,
}: {
  caregiver: PublicCaregiver;
  onEdit: () => void;
}) {
  const { profile } = caregiver;
  const user = useCurrentUser();
  const openThread = useOpenThread();
  const { schedule, selection, dogs, updateDraft } = useBookingDraft();
  // The picker stays once the dates are complete, so that times can still be adjusted.
  const [wasOpenedWithoutDates] = useState(schedule === null);
  const isPickerShown = wasOpenedWithoutDates || schedule === null;
  const pickerSelection = selectOfferedService(selection, caregiver);
  const { service } = isPickerShown ? pickerSelection : selection;

  function openChat() {
    const { userId: caregiverId, displayName, photoUrl } = profile;
    openThread({ ownerId: user.id, caregiverId }, { displayName, photoUrl });
  }

  return (
    <>
      <View className="flex-row">
        <PersonRow person={profile}>
          <RatingLabel rating={profile} />
        </PersonRow>
      </View>
      {isPickerShown && (
        <SchedulePicker
          selection={pickerSelection}
          caregiver={caregiver}
          onChange={(changedSelection) => updateDraft({ selection: changedSelection })}
        />
      )}
      <Card className="gap-3">
        {!isPickerShown && <ScheduleFacts schedule={schedule} />}
        <CareLocationFact
          isUnpaid
          service={service}
          party="owner"
          counterpart={profile}
          location={isStay(service) ? formatArea(profile) : user.homeAddress}
        />
        {!isPickerShown && (
          <Button
            variant="secondary"
            size="compact"
            icon="create-outline"
            label={summaryText.edit}
            onPress={onEdit}
          />
        )}
      </Card>
      <DogPicker selectedDogs={dogs} onChange={(dogIds) => updateDraft({ dogIds })} />
      <TalkFirstNotice dogs={dogs} profile={profile} onOpenChat={openChat} />
    </>
  );
}
