import { useState } from 'react';
import { View } from 'react-native';

import type { TimeOfDay } from '../../../domain/time';
import { scheduleText } from '../../i18n/schedule';
import { Pill } from '../ui/Pill';
import { UnderlinedTabs } from '../ui/UnderlinedTabs';

const HOURS_PER_DAY_PART = 6;

export interface TimeSlotGridProps {
  label: string;
  times: readonly TimeOfDay[];
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

function getDayPartIndex(time: TimeOfDay): number {
  return Math.floor(Number(time.slice(0, 2)) / HOURS_PER_DAY_PART);
}

/** Shows `times` one part of the day at a time. A part with no times has no tab. */
export function TimeSlotGrid({ label, times, value, onChange }: TimeSlotGridProps) {
  const [selectedIndex, setSelectedIndex] = useState(getDayPartIndex(value));
  const tabs = scheduleText.dayParts
    .map((dayPart, index) => ({ label: dayPart, value: index }))
    .filter((tab) => times.some((time) => getDayPartIndex(time) === tab.value));
  const activeTab = tabs.find((tab) => tab.value === selectedIndex) ?? tabs[0];
  const shownTimes = times.filter((time) => getDayPartIndex(time) === activeTab?.value);

  return (
    <View className="gap-3">
      <UnderlinedTabs
        label={scheduleText.dayPart}
        options={tabs}
        value={activeTab?.value}
        onChange={setSelectedIndex}
      />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {shownTimes.map((time) => (
          <View key={time} className="min-w-[22%] grow">
            <Pill
              role="radio"
              label={time}
              isSelected={time === value}
              onPress={() => onChange(time)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
