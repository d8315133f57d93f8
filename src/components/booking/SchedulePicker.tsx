import { View } from 'react-native';

import { listOfferedServices, selectService } from '../../../domain/bookingFlow/draft';
import {
  isSelectionValid,
  listStartTimes,
  TIME_SLOTS,
  toSchedule,
  type ScheduleSelection,
} from '../../../domain/bookingFlow/selection';
import type { PublicCaregiver } from '../../../domain/contract/caregivers';
import { UNIT_RANGES } from '../../../domain/schedule';
import type { Instant, TimeOfDay } from '../../../domain/time';
import { useServerTime } from '../../hooks/useServerTime';
import { draftText } from '../../i18n/bookingDraft';
import { commonText } from '../../i18n/common';
import { formatScheduleWithUnits, formatUnits, scheduleText } from '../../i18n/schedule';
import { Stepper } from '../form/Stepper';
import { AppText } from '../ui/AppText';
import { UnderlinedTabs } from '../ui/UnderlinedTabs';
import { ScheduleCalendar } from './ScheduleCalendar';
import { TimeFields } from './TimeFields';
import { TimeZoneNote } from './TimeZoneNote';

interface SchedulePickerProps {
  selection: ScheduleSelection;
  /** Limits the choice to this caregiver's services and open days. */
  caregiver?: PublicCaregiver;
  onChange: (selection: ScheduleSelection) => void;
}

/** Returns what the user must still pick, or null if `selection` can be requested. */
export function findSelectionPrompt(selection: ScheduleSelection, now: Instant): string | null {
  const { prompts } = scheduleText;
  if (selection.service === 'boarding' && !selection.endDay) {
    return selection.startDay ? prompts.pickUpDay : prompts.dropOffDay;
  }
  if (!selection.startDay) return prompts.day;
  return isSelectionValid(selection, now) ? null : prompts.laterTime;
}

/** Picks the service, its days, and its times or duration. */
export function SchedulePicker({ selection, caregiver, onChange }: SchedulePickerProps) {
  const now = useServerTime();
  const { service, startDay } = selection;
  const schedule = toSchedule(selection);
  const startTimeField = {
    label: service === 'walk' ? scheduleText.startTime : scheduleText.dropOff,
    times: startDay ? listStartTimes(startDay, now) : TIME_SLOTS,
    value: selection.startTime,
    onChange: (startTime: TimeOfDay) => onChange({ ...selection, startTime }),
  };

  return (
    <View className="gap-3">
      <UnderlinedTabs
        label={draftText.service}
        options={listOfferedServices(caregiver).map((value) => ({
          value,
          label: commonText.services[value],
        }))}
        value={service}
        onChange={(value) => onChange(selectService(selection, value))}
      />
      <AppText variant="smallStrong" color="brand" aria-live="polite" className="text-center">
        {findSelectionPrompt(selection, now) ?? (schedule && formatScheduleWithUnits(schedule))}
      </AppText>
      <ScheduleCalendar selection={selection} caregiver={caregiver} now={now} onChange={onChange} />

      {service === 'boarding' ? (
        <TimeFields
          fields={[
            startTimeField,
            {
              label: scheduleText.pickUp,
              times: TIME_SLOTS,
              value: selection.endTime,
              onChange: (endTime) => onChange({ ...selection, endTime }),
            },
          ]}
        />
      ) : (
        <>
          <TimeFields fields={[startTimeField]} />
          <Stepper
            label={scheduleText.duration}
            {...UNIT_RANGES[service]}
            value={selection.units}
            formatValue={(units) => formatUnits(service, units)}
            onChange={(units) => onChange({ ...selection, units })}
          />
        </>
      )}
      <TimeZoneNote />
    </View>
  );
}
