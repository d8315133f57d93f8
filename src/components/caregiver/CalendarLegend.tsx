import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { DAY_VARIANTS, type DayAppearance } from '../ui/CalendarDayCell';

const SAMPLE_DAY_NUMBER = 15;

/** Hidden from screen readers, because each day's label already includes its description. */
export function CalendarLegend({ appearances }: { appearances: DayAppearance[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-2">
      {appearances.map(({ variant, description }) => {
        const { className, color } = DAY_VARIANTS[variant];
        return (
          <View key={variant} className="flex-row items-center gap-1.5">
            <View
              className={`min-h-6 min-w-6 items-center justify-center rounded-md border border-border ${className}`}
            >
              <AppText
                variant="detailStrong"
                color={color}
                className={variant === 'closed' ? 'line-through' : ''}
              >
                {SAMPLE_DAY_NUMBER}
              </AppText>
            </View>
            <AppText variant="detail" color="secondary">
              {description}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
