import type { User } from '../../../domain/user';
import { useToast } from '../../hooks/useToast';
import { contactText } from '../../i18n/admin';
import { openWhatsAppChat } from '../../services/support';
import { Button } from '../ui/Button';

export function WhatsAppButton({ user, className }: { user: User; className?: string }) {
  const { showError } = useToast();
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="logo-whatsapp"
      label={contactText.whatsApp}
      accessibilityLabel={contactText.writeTo(user.name)}
      className={className}
      onPress={() => openWhatsAppChat(user.phone, contactText.greeting).catch(showError)}
    />
  );
}
