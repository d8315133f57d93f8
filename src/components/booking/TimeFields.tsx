import { useState } from 'react';
import { View } from 'react-native';

import type { TimeOfDay } from '../../../domain/time';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TimeSlotGrid, type TimeSlotGridProps } from './TimeSlotGrid';

/** A row of times. Each expands inline, because it may already be inside a modal. */
export function TimeFields({ fields }: { fields: TimeSlotGridProps[] }) {
  const [expandedLabel, setExpandedLabel] = useState<string | null>(null);
  const expandedField = fields.find((field) => field.label === expandedLabel);

  function handleTimeChange(time: TimeOfDay) {
    expandedField?.onChange(time);
    setExpandedLabel(null);
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {fields.map(({ label, value }) => {
          const isExpanded = label === expandedLabel;
          return (
            <Touchable
              key={label}
              aria-label={`${label}: ${value}`}
              aria-expanded={isExpanded}
              onPress={() => setExpandedLabel(isExpanded ? null : label)}
              className={`flex-1 flex-row items-center rounded-xl border bg-card px-3.5 py-2 ${isExpanded ? 'border-brand' : 'border-field-border'}`}
            >
              <View className="flex-1">
                <AppText variant="detail" color="secondary">
                  {label}
                </AppText>
                <AppText variant="bodyStrong">{value}</AppText>
              </View>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            </Touchable>
          );
        })}
      </View>
      {expandedField && (
        <TimeSlotGrid key={expandedLabel} {...expandedField} onChange={handleTimeChange} />
      )}
    </View>
  );
}
