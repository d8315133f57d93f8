import { View } from 'react-native';

import { Field, type FieldProps } from '../form/Field';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

export interface ChoiceCardOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon: IconName;
  iconSize?: number;
}

interface ChoiceCardsProps<Value> extends FieldProps {
  options: ChoiceCardOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as illustrated cards in one row. */
export function ChoiceCards<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceCardsProps<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row gap-2">
        {options.map(({ label, detail, icon, iconSize = 26, ...option }) => {
          const isSelected = option.value === value;
          return (
            <PressableCard
              key={label}
              role="radio"
              label={detail ? `${label}. ${detail}` : label}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              className="flex-1"
            >
              <View className="-mx-3 -my-1 items-center">
                <View className="h-9 justify-center">
                  <Icon name={icon} size={iconSize} color={isSelected ? 'brand' : 'secondary'} />
                </View>
                <AppText variant="smallStrong" className="text-center">
                  {label}
                </AppText>
                {Boolean(detail) && (
                  <AppText variant="detail" color="secondary" className="text-center">
                    {detail}
                  </AppText>
                )}
              </View>
            </PressableCard>
          );
        })}
      </View>
    </Field>
  );
}
