import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { UnderlinedTabs } from '../../../components/ui/UnderlinedTabs';
import { availabilityText as text } from '../../../i18n/availability';
import { INITIAL_SELECTIONS, type DaySelection } from '../daySelection';
import { WeekdayPicker } from './WeekdayPicker';

const MODE_OPTIONS = (['day', 'range', 'weekdays'] as const).map((value) => ({
  value,
  label: text.modes[value],
}));

interface SelectionControlsProps {
  selection: DaySelection;
  onChange: (selection: DaySelection) => void;
}

export function SelectionControls({ selection, onChange }: SelectionControlsProps) {
  return (
    <View className="gap-3">
      <UnderlinedTabs
        label={text.modeLabel}
        options={MODE_OPTIONS}
        value={selection.mode}
        onChange={(mode) => onChange(INITIAL_SELECTIONS[mode])}
      />
      {selection.mode === 'weekdays' ? (
        <WeekdayPicker selection={selection} onChange={onChange} />
      ) : (
        <AppText variant="small" color="secondary">
          {text.hints[selection.mode]}
        </AppText>
      )}
    </View>
  );
}
