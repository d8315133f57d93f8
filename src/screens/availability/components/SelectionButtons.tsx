import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { availabilityText as text } from '../../../i18n/availability';

interface SelectionButtonsProps {
  dayCount: number;
  onMark: (available: boolean) => void;
}

export function SelectionButtons({ dayCount, onMark }: SelectionButtonsProps) {
  return (
    <>
      <AppText variant="smallStrong" aria-live="polite" className="text-center">
        {text.selection(dayCount)}
      </AppText>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={text.close}
          onPress={() => onMark(false)}
          className="flex-1"
        />
        <Button label={text.open} onPress={() => onMark(true)} className="flex-1" />
      </View>
    </>
  );
}
