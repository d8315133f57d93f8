import { bookingText } from '../../i18n/booking';
import { Button } from '../ui/Button';

export function MessageButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="chatbubble-outline"
      label={bookingText.sendMessage}
      onPress={onPress}
    />
  );
}
