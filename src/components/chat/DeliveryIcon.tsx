import type { DeliveryStatus } from '../../store/chat/selectors';
import type { ColorToken } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  queued: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

export function DeliveryIcon({ status, color }: { status: DeliveryStatus; color: ColorToken }) {
  return <Icon name={STATUS_ICONS[status]} size={16} color={color} />;
}
