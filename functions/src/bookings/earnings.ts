import { AggregateField } from 'firebase-admin/firestore';

import { toDay, toInstant } from '../../../domain/time';
import { getCollection } from '../core/firestore';
import type { Handler } from '../core/handlers';

/** Sums the subtotals of the bookings completed in the current month in Mexico City. */
export const getMonthEarnings: Handler<'bookings.getMonthEarnings'> = async (
  { db, clock },
  _input,
  caller,
) => {
  const month = toDay(clock.now()).slice(0, 'YYYY-MM'.length);
  const totals = await getCollection(db, 'bookings')
    .where('caregiverId', '==', caller.id)
    .where('completedAt', '>=', toInstant(`${month}-01`))
    .aggregate({
      earningsCents: AggregateField.sum('subtotalCents'),
      bookingCount: AggregateField.count(),
    })
    .get();
  return totals.data();
};
