import { View } from 'react-native';

import { Touchable } from '../ui/Touchable';
import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that it is large enough for a thumb. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <RowLabel label={label} hint={hint} />
      <View
        className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-field-border'}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
