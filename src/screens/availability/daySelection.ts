import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getWeekdayIndex, listDays, type Day } from '../../../domain/time';

export interface WeekdaySelection {
  mode: 'weekdays';
  /** 0 is Monday. */
  weekdayIndexes: number[];
  monthCount: number;
}

interface RangeSelection {
  mode: 'range';
  /** Up to two tapped days, in date order. */
  endpoints: Day[];
}

/** In `day` mode nothing is selected, because each tap is saved at once. */
export type DaySelection = { mode: 'day' } | RangeSelection | WeekdaySelection;

export const INITIAL_SELECTIONS: Record<DaySelection['mode'], DaySelection> = {
  day: { mode: 'day' },
  range: { mode: 'range', endpoints: [] },
  weekdays: { mode: 'weekdays', weekdayIndexes: [0, 1, 2, 3, 4, 5, 6], monthCount: 3 },
};

/** The second tap completes the range in either direction, and a third starts a new one. */
export function addRangeEndpoint({ endpoints }: RangeSelection, day: Day): RangeSelection {
  return { mode: 'range', endpoints: endpoints.length === 1 ? [...endpoints, day].sort() : [day] };
}

export function listSelectedDays(selection: DaySelection, today: Day): Day[] {
  switch (selection.mode) {
    case 'day':
      return [];
    case 'range': {
      const [firstDay, lastDay] = selection.endpoints;
      return firstDay ? listDays(firstDay, lastDay ?? firstDay).filter((day) => day >= today) : [];
    }
    case 'weekdays': {
      const lastDate = addMonths(parseISO(today), selection.monthCount);
      return listDays(today, formatISO(lastDate, { representation: 'date' })).filter((day) =>
        selection.weekdayIndexes.includes(getWeekdayIndex(day)),
      );
    }
  }
}
