import { findRunningOutDay } from '../../../domain/availability';
import { isOfferingStays, type Caregiver } from '../../../domain/caregiver';
import type { Day } from '../../../domain/time';
import { availabilityText as text } from '../../i18n/availability';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface RunningOutNoticeProps {
  caregiver: Caregiver;
  today: Day;
  onOpenDates: () => void;
}

/** Renders nothing unless a host's last available day is near. */
export function RunningOutNotice({ caregiver, today, onOpenDates }: RunningOutNoticeProps) {
  const lastDay = findRunningOutDay(caregiver.availability, today);
  if (lastDay === null || !isOfferingStays(caregiver.profile)) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar"
      title={text.runningOutTitle}
      text={text.runningOutText(lastDay)}
    >
      <Button variant="secondary" size="compact" label={text.openMoreDates} onPress={onOpenDates} />
    </Notice>
  );
}
