import { toDateId, useCalendar } from '@marceloterreiro/flash-calendar';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import { LIMITS } from '../../../domain/limits';
import { addDays, type Day } from '../../../domain/time';
import { commonText } from '../../i18n/common';
import { formatDay } from '../../i18n/format';
import { AppText } from './AppText';
import { CalendarDayCell, type DayAppearance } from './CalendarDayCell';
import { IconButton } from './IconButton';

// Seven touch targets of 44 px. In a narrower parent, the grid overflows equally on both sides.
const TOUCHABLE_GRID_CLASSES = 'w-full min-w-[308px] self-center';

interface MonthCalendarProps {
  /** Today in Mexico City. The calendar runs from this day to two years ahead. */
  today: Day;
  /** A day in the month to show first. */
  initialDay?: Day;
  getDayAppearance: (day: Day) => DayAppearance;
  /** Leave out for a read-only calendar. */
  onDayPress?: (day: Day) => void;
}

function toMonthStart(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** One month at a time, with Monday first whatever the device's locale. */
export function MonthCalendar({
  today,
  initialDay = today,
  getDayAppearance,
  onDayPress,
}: MonthCalendarProps) {
  const [month, setMonth] = useState(toMonthStart(initialDay));
  const { weeksList } = useCalendar({ calendarMonthId: month, calendarFirstDayOfWeek: 'monday' });
  const lastDay = addDays(today, LIMITS.calendarDays);
  const changeMonth = (monthCount: number) =>
    setMonth(toDateId(addMonths(parseISO(month), monthCount)));

  return (
    <View className={`gap-1 ${onDayPress ? TOUCHABLE_GRID_CLASSES : ''}`}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={commonText.calendar.previousMonth}
          disabled={month <= toMonthStart(today)}
          onPress={() => changeMonth(-1)}
        />
        <AppText variant="bodyStrong" aria-live="polite" className="capitalize">
          {formatDay(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={commonText.calendar.nextMonth}
          disabled={month >= toMonthStart(lastDay)}
          onPress={() => changeMonth(1)}
        />
      </View>

      <View aria-hidden className="flex-row">
        {commonText.calendar.weekdayInitials.map((initial, index) => (
          <AppText
            key={index}
            variant="detailStrong"
            color="secondary"
            className="flex-1 text-center"
          >
            {initial}
          </AppText>
        ))}
      </View>

      {weeksList.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map(({ id: day, isDifferentMonth }) => (
            <View key={day} className="flex-1">
              {!isDifferentMonth && (
                <CalendarDayCell
                  day={day}
                  isToday={day === today}
                  appearance={
                    day < today || day > lastDay
                      ? { variant: 'outOfRange', isDisabled: true }
                      : getDayAppearance(day)
                  }
                  onPress={onDayPress}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
