import type { DeletionBlocker } from '../../../../domain/user';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { accountText } from '../../../i18n/account';

const text = accountText.deletion;

interface BlockersNoticeProps {
  blockers: DeletionBlocker[];
  onViewBookings: () => void;
}

export function BlockersNotice({ blockers, onViewBookings }: BlockersNoticeProps) {
  if (blockers.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={text.blockedTitle}
      text={blockers.map((blocker) => text.blockers[blocker]).join('\n')}
    >
      {blockers.includes('openBooking') && (
        <Button
          variant="secondary"
          size="compact"
          label={text.viewBookings}
          onPress={onViewBookings}
        />
      )}
      <SupportButton />
    </Notice>
  );
}
