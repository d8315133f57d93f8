import { hasStayRates } from '../../../domain/caregiver';
import type { PublicCaregiver } from '../../../domain/contract/caregivers';
import { toDay, type Day } from '../../../domain/time';
import { useServerTime } from '../../hooks/useServerTime';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import type { DayAppearance } from '../ui/CalendarDayCell';
import { Card } from '../ui/Card';
import { MonthCalendar } from '../ui/MonthCalendar';
import { CalendarLegend } from './CalendarLegend';

const text = caregiverProfileText.calendar;

const OPEN: DayAppearance = { variant: 'tinted', description: text.open };
const PARTLY_FULL: DayAppearance = { variant: 'booked', description: text.partlyFull };
const WALKS_ONLY: DayAppearance = { variant: 'plain', description: text.walksOnly };
const CLOSED: DayAppearance = { variant: 'closed', description: text.closed };

export function PublicCalendar({ caregiver }: { caregiver: PublicCaregiver }) {
  const { rates, openStayDays, partlyFullDays, closedDays } = caregiver;
  const today = toDay(useServerTime());
  const isHost = hasStayRates(rates);

  function getDayAppearance(day: Day): DayAppearance {
    if (isHost && openStayDays.includes(day)) {
      return partlyFullDays.includes(day) ? PARTLY_FULL : OPEN;
    }
    if (!rates.walk || closedDays.includes(day)) return CLOSED;
    return isHost ? WALKS_ONLY : OPEN;
  }

  return (
    <Card className="gap-3">
      <MonthCalendar today={today} getDayAppearance={getDayAppearance} />
      <CalendarLegend
        appearances={[
          OPEN,
          ...(isHost && partlyFullDays.length > 0 ? [PARTLY_FULL] : []),
          ...(isHost && rates.walk ? [WALKS_ONLY] : []),
          CLOSED,
        ]}
      />
    </Card>
  );
}
