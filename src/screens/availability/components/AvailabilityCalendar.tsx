import { View } from 'react-native';

import { countFreeCapacity, type DayMark } from '../../../../domain/availability';
import { countPeakGuestDogs } from '../../../../domain/capacity';
import { isWalkerOnly, type Caregiver, type CaregiverProfile } from '../../../../domain/caregiver';
import { getDayPeriod, type Day } from '../../../../domain/time';
import { CalendarLegend } from '../../../components/caregiver/CalendarLegend';
import type { DayAppearance } from '../../../components/ui/CalendarDayCell';
import { Card } from '../../../components/ui/Card';
import { MonthCalendar } from '../../../components/ui/MonthCalendar';
import { availabilityText as text } from '../../../i18n/availability';
import { commonText } from '../../../i18n/common';

const OPEN: DayAppearance = { variant: 'tinted', description: text.days.open };
const CLOSED: DayAppearance = { variant: 'closed', description: text.days.closed };
const SELECTED: DayAppearance = { variant: 'selected', description: text.days.selected };
const BOOKED: DayAppearance = { variant: 'booked', description: text.days.booked };

function getUnmarkedAppearance(profile: CaregiverProfile): DayAppearance {
  if (isWalkerOnly(profile)) return OPEN;
  return {
    variant: 'plain',
    description: profile.offersWalks ? text.days.walksOnly : text.days.unmarked,
  };
}

function getBookedAppearance({ profile, availability }: Caregiver, day: Day): DayAppearance {
  const holds = Object.values(availability.holds);
  const guestCount = countPeakGuestDogs(holds, getDayPeriod(day));
  if (guestCount === 0) return { ...BOOKED, caption: commonText.services.walk };

  const freeCapacity = text.freeCapacity(countFreeCapacity(holds, profile.homeCapacity, day));
  return {
    ...BOOKED,
    caption: `${guestCount}/${profile.homeCapacity}`,
    description: `${text.days.booked}, ${freeCapacity}`,
  };
}

interface AvailabilityCalendarProps {
  caregiver: Caregiver;
  today: Day;
  selectedDays: Day[];
  bookedDays: Set<Day>;
  getDayMark: (day: Day) => DayMark;
  onDayPress?: (day: Day) => void;
}

export function AvailabilityCalendar({
  caregiver,
  today,
  selectedDays,
  bookedDays,
  getDayMark,
  onDayPress,
}: AvailabilityCalendarProps) {
  const unmarked = getUnmarkedAppearance(caregiver.profile);
  const legend = isWalkerOnly(caregiver.profile)
    ? [OPEN, CLOSED, BOOKED]
    : [OPEN, CLOSED, unmarked, { ...BOOKED, description: text.days.bookedLegend }];

  function getDayAppearance(day: Day): DayAppearance {
    if (selectedDays.includes(day)) return SELECTED;
    if (bookedDays.has(day)) return getBookedAppearance(caregiver, day);

    const mark = getDayMark(day);
    if (mark === null) return unmarked;
    return mark ? OPEN : CLOSED;
  }

  return (
    // The minimum width keeps the card around the 308 px grid on a 320 px screen.
    <Card className="w-full min-w-[312px] gap-3 self-center">
      <View className="-mx-3">
        <MonthCalendar today={today} getDayAppearance={getDayAppearance} onDayPress={onDayPress} />
      </View>
      <CalendarLegend appearances={legend} />
    </Card>
  );
}
