import { isCaregiverDayOpen } from '../../../domain/bookingFlow/draft';
import {
  listStartTimes,
  selectDay,
  type ScheduleSelection,
} from '../../../domain/bookingFlow/selection';
import type { PublicCaregiver } from '../../../domain/contract/caregivers';
import { toDay, type Day, type Instant } from '../../../domain/time';
import { scheduleText } from '../../i18n/schedule';
import type { DayAppearance } from '../ui/CalendarDayCell';
import { MonthCalendar } from '../ui/MonthCalendar';

interface ScheduleCalendarProps {
  selection: ScheduleSelection;
  caregiver?: PublicCaregiver;
  now: Instant;
  onChange: (selection: ScheduleSelection) => void;
}

export function ScheduleCalendar({ selection, caregiver, now, onChange }: ScheduleCalendarProps) {
  const { service, startDay } = selection;
  const endDay = service === 'boarding' ? selection.endDay : null;
  const today = toDay(now);
  const isDayOpen = (day: Day) => !caregiver || isCaregiverDayOpen(caregiver, service, day);

  function getDayAppearance(day: Day): DayAppearance {
    const { closed, selected, inRange } = scheduleText.days;
    if (day === today && listStartTimes(day, now).length === 0) {
      return { variant: 'outOfRange', isDisabled: true };
    }
    if (!isDayOpen(day)) return { variant: 'closed', description: closed, isDisabled: true };
    if (day === startDay || day === endDay) return { variant: 'selected', description: selected };
    if (startDay && endDay && startDay < day && day < endDay) {
      return { variant: 'tinted', description: inRange };
    }
    return { variant: 'plain' };
  }

  return (
    <MonthCalendar
      today={today}
      initialDay={startDay ?? today}
      getDayAppearance={getDayAppearance}
      onDayPress={(day) => onChange(selectDay(selection, day, isDayOpen, now))}
    />
  );
}
