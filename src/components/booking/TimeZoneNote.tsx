import { scheduleText } from '../../i18n/schedule';
import { isDeviceInMexicoCityZone } from '../../services/timeZone';
import { Chip } from '../ui/Chip';

/** Renders nothing on a device whose time zone is Mexico City's. */
export function TimeZoneNote() {
  if (isDeviceInMexicoCityZone()) return null;
  return <Chip icon="globe-outline" label={scheduleText.timeZoneNote} />;
}
