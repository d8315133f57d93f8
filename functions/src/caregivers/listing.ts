import { dropExpiredHolds, markDays } from '../../../domain/availability';
import { toDay } from '../../../domain/time';
import type { Handler } from '../core/handlers';
import { updateCaregiver } from './store';

export const saveBio: Handler<'caregivers.saveBio'> = (context, { bio }, caller) =>
  updateCaregiver(context, caller.id, ({ profile }) => ({ profile: { ...profile, bio } }));

export const saveServices: Handler<'caregivers.saveServices'> = (context, input, caller) => {
  const { rates, ...settings } = input;
  return updateCaregiver(context, caller.id, (stored) => ({
    profile: {
      ...stored.profile,
      ...settings,
      offersBoarding: rates.boarding !== null,
      offersDaycare: rates.daycare !== null,
      offersWalks: rates.walk !== null,
    },
    rates: {
      caregiverId: caller.id,
      boarding: rates.boarding ?? stored.rates.boarding,
      daycare: rates.daycare ?? stored.rates.daycare,
      walk: rates.walk ?? stored.rates.walk,
    },
  }));
};

export const saveDayMarks: Handler<'caregivers.markDays'> = (context, input, caller) =>
  updateCaregiver(context, caller.id, (stored) => {
    const now = context.clock.now();
    const { availability } = dropExpiredHolds(stored, now);
    return { availability: markDays(availability, input.days, input.available, toDay(now)) };
  });
