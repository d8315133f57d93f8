import { View } from 'react-native';

import { commonText } from '../../i18n/common';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { RowLabel } from './RowLabel';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
  formatValue = String,
}: StepperProps) {
  return (
    <View className="flex-row items-center gap-2">
      <RowLabel label={label} hint={hint} />
      <IconButton
        variant="tint"
        icon="remove"
        label={commonText.decrease(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" aria-live="polite" className="min-w-7 text-center">
        {formatValue(value)}
      </AppText>
      <IconButton
        variant="tint"
        icon="add"
        label={commonText.increase(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
