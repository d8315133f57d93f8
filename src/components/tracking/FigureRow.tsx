import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export interface Figure {
  label: string;
  value: string;
}

/** A service's figures side by side, such as distance and time. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View className="flex-row rounded-2xl border border-border bg-card py-3">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`shrink grow basis-auto items-center justify-center px-2 ${index > 0 ? 'border-l border-border' : ''}`}
        >
          <AppText variant="heading" className="text-center">
            {value}
          </AppText>
          <AppText variant="detail" color="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
