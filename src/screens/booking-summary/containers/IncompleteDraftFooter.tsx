import { findSelectionPrompt } from '../../../components/booking/SchedulePicker';
import { Button } from '../../../components/ui/Button';
import { useBookingDraft } from '../../../hooks/booking/useBookingDraft';
import { useServerTime } from '../../../hooks/useServerTime';
import { draftText, summaryText } from '../../../i18n/bookingDraft';

/** The disabled confirm button, with what the draft still lacks. */
export function IncompleteDraftFooter() {
  const { selection } = useBookingDraft();
  const disabledReason = findSelectionPrompt(selection, useServerTime()) ?? draftText.dogRequired;
  return <Button label={summaryText.confirm} disabledReason={disabledReason} onPress={() => {}} />;
}
