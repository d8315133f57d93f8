import { countUnits, type Schedule } from '../../../domain/schedule';
import { useServerTime } from '../../hooks/useServerTime';
import { bookingText } from '../../i18n/booking';
import { commonText } from '../../i18n/common';
import { formatSchedule, formatScheduleTime, formatUnits, scheduleText } from '../../i18n/schedule';
import { FactRow } from '../ui/FactRow';
import { SERVICE_ICONS } from '../ui/Icon';
import { TimeZoneNote } from './TimeZoneNote';

export function ScheduleFacts({ schedule }: { schedule: Schedule }) {
  const { service, startAt, endAt } = schedule;
  const now = useServerTime();
  const duration = formatUnits(service, countUnits(schedule));
  return (
    <>
      <FactRow
        icon={SERVICE_ICONS[service]}
        label={bookingText.service}
        value={`${commonText.services[service]} · ${duration}`}
      />
      {service === 'boarding' ? (
        <>
          <FactRow
            icon="log-in"
            label={scheduleText.dropOff}
            value={formatScheduleTime(startAt, now)}
          />
          <FactRow
            icon="log-out"
            label={scheduleText.pickUp}
            value={formatScheduleTime(endAt, now)}
          />
        </>
      ) : (
        <FactRow icon="calendar" label={scheduleText.when} value={formatSchedule(schedule, now)} />
      )}
      <TimeZoneNote />
    </>
  );
}
