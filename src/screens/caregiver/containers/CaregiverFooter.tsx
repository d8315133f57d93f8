import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { PublicCaregiver } from '../../../../domain/contract/caregivers';
import { BookingDraftSheet } from '../../../components/booking/BookingDraftSheet';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useDraftQuote } from '../../../hooks/booking/useDraftQuote';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { useUserId } from '../../../hooks/useCurrentUser';
import { bookingText } from '../../../i18n/booking';
import { caregiverScreenText, summaryText } from '../../../i18n/bookingDraft';
import { DraftTotalRow } from '../components/DraftTotalRow';

export function CaregiverFooter({ caregiver }: { caregiver: PublicCaregiver }) {
  const { userId: caregiverId, displayName, photoUrl } = caregiver.profile;
  const navigation = useNavigation();
  const ownerId = useUserId();
  const openThread = useOpenThread();
  const { request, quote } = useDraftQuote(caregiverId);
  const [isEditingDraft, setIsEditingDraft] = useState(false);

  return (
    <>
      <DraftTotalRow
        isDraftComplete={request !== null}
        quote={quote}
        onPress={() => setIsEditingDraft(true)}
      />
      <View className="flex-row gap-3">
        <IconButton
          variant="square"
          icon="chatbubble-outline"
          label={bookingText.sendMessage}
          onPress={() => openThread({ ownerId, caregiverId }, { displayName, photoUrl })}
        />
        <Button
          label={caregiverScreenText.request}
          onPress={() => navigation.navigate('BookingSummary', { caregiverId })}
          className="flex-1"
        />
      </View>
      {isEditingDraft && (
        <BookingDraftSheet
          caregiver={caregiver}
          confirmLabel={summaryText.applyChanges}
          onClose={() => setIsEditingDraft(false)}
        />
      )}
    </>
  );
}
