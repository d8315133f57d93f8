import { View } from 'react-native';

import { Field } from '../../../components/form/Field';
import { Pill, PillGroup } from '../../../components/ui/Pill';
import { availabilityText as text } from '../../../i18n/availability';
import type { WeekdaySelection } from '../daySelection';

const MONTH_OPTIONS = [1, 3, 12].map((value) => ({ value, label: text.months(value) }));

interface WeekdayPickerProps {
  selection: WeekdaySelection;
  onChange: (selection: WeekdaySelection) => void;
}

export function WeekdayPicker({ selection, onChange }: WeekdayPickerProps) {
  function toggleWeekday(index: number) {
    const weekdayIndexes = selection.weekdayIndexes.includes(index)
      ? selection.weekdayIndexes.filter((otherIndex) => otherIndex !== index)
      : [...selection.weekdayIndexes, index];
    onChange({ ...selection, weekdayIndexes });
  }

  return (
    <>
      <Field label={text.weekdaysLabel}>
        <View className="flex-row flex-wrap gap-2">
          {text.weekdays.map((label, index) => (
            <Pill
              key={label}
              role="checkbox"
              label={label}
              isSelected={selection.weekdayIndexes.includes(index)}
              onPress={() => toggleWeekday(index)}
            />
          ))}
        </View>
      </Field>
      <Field label={text.monthsLabel}>
        <PillGroup
          label={text.monthsLabel}
          options={MONTH_OPTIONS}
          value={selection.monthCount}
          onChange={(monthCount) => onChange({ ...selection, monthCount })}
        />
      </Field>
    </>
  );
}
