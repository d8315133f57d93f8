import { View } from 'react-native';

import { AppText } from './AppText';
import type { SingleChoiceProps } from './Pill';
import { Touchable } from './Touchable';

export function UnderlinedTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-auto items-center justify-center border-b-2 px-1 ${isSelected ? 'border-brand' : 'border-border'}`}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'brand' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
