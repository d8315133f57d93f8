import type { Booking } from '../../domain/booking';
import { useSupportChat } from '../hooks/useSupportChat';
import { commonText } from '../i18n/common';
import { Button, type ButtonProps } from './ui/Button';

interface SupportButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  booking?: Pick<Booking, 'id' | 'reference'>;
}

export function SupportButton({ booking, variant = 'secondary', className }: SupportButtonProps) {
  const contactSupport = useSupportChat();
  return (
    <Button
      variant={variant}
      size="compact"
      icon="logo-whatsapp"
      label={commonText.support.label}
      onPress={() => contactSupport(booking)}
      className={className}
    />
  );
}
