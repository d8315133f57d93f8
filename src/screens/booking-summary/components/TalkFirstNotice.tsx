import type { CaregiverProfile } from '../../../../domain/caregiver';
import type { Dog } from '../../../../domain/dog';
import { MessageButton } from '../../../components/booking/MessageButton';
import { Notice } from '../../../components/ui/Notice';
import { summaryText } from '../../../i18n/bookingDraft';
import { getFirstName } from '../../../i18n/bookingStatus';
import { formatList } from '../../../i18n/format';

const text = summaryText.talkFirst;

interface TalkFirstNoticeProps {
  dogs: Dog[];
  profile: CaregiverProfile;
  onOpenChat: () => void;
}

/** Renders nothing unless one of `dogs` has medication or a diet. */
export function TalkFirstNotice({ dogs, profile, onOpenChat }: TalkFirstNoticeProps) {
  const dogNames = dogs.filter((dog) => dog.medication || dog.diet).map((dog) => dog.name);
  if (dogNames.length === 0) return null;

  const name = getFirstName(profile);
  const suggestion = text.text(formatList(dogNames), name);
  const isMedicationRefused = !profile.givesMedication && dogs.some((dog) => dog.medication);
  return (
    <Notice
      icon="medkit"
      tone={isMedicationRefused ? 'warning' : 'brand'}
      title={text.title}
      text={isMedicationRefused ? `${suggestion} ${text.noMedication}` : suggestion}
    >
      <MessageButton onPress={onOpenChat} />
    </Notice>
  );
}
