import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Pill({ label, onPress, icon, role = 'button', isSelected = false }: PillProps) {
  const stateClasses = isSelected ? 'border-brand bg-brand' : 'border-border bg-card';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1.5 ${stateClasses}`}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? 'on-brand' : 'brand'} />}
      <AppText variant="smallStrong" color={isSelected ? 'on-brand' : 'primary'} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function PillGroup<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
