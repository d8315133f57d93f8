import { View } from 'react-native';

import type { Day } from '../../../domain/time';
import { formatDay } from '../../i18n/format';
import type { ColorToken } from '../../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const DAY_VARIANTS = {
  plain: { className: '', color: 'primary' },
  tinted: { className: 'bg-brand-tint', color: 'brand' },
  selected: { className: 'bg-brand', color: 'on-brand' },
  booked: { className: 'bg-warning-tint', color: 'warning' },
  closed: { className: '', color: 'secondary' },
  outOfRange: { className: '', color: 'secondary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface DayAppearance {
  variant: keyof typeof DAY_VARIANTS;
  /** A few characters under the number. */
  caption?: string;
  /** Read out after the date. */
  description?: string;
  isDisabled?: boolean;
}

interface CalendarDayCellProps {
  day: Day;
  isToday: boolean;
  appearance: DayAppearance;
  onPress?: (day: Day) => void;
}

export function CalendarDayCell({ day, isToday, appearance, onPress }: CalendarDayCellProps) {
  const { variant, caption, description, isDisabled } = appearance;
  const { className, color } = DAY_VARIANTS[variant];
  const label = [formatDay(day, "EEEE d 'de' MMMM"), description].filter(Boolean).join(', ');

  const content = (
    <View
      className={`mx-px min-h-11 items-center justify-center rounded-xl border ${className} ${isToday ? 'border-brand' : 'border-transparent'}`}
    >
      <AppText
        variant={color === 'secondary' ? 'small' : 'bodyStrong'}
        color={color}
        className={variant === 'closed' ? 'line-through' : ''}
      >
        {Number(day.slice(8))}
      </AppText>
      {Boolean(caption) && (
        <AppText
          variant="detail"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="-mt-1"
        >
          {caption}
        </AppText>
      )}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress(day)}
      className={isDisabled ? 'opacity-50' : ''}
    >
      {content}
    </Touchable>
  );
}
