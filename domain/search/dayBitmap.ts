import type { Day } from '../time';

/** A set of days: the number of its first month, then one 31-bit mask for each month. */
export type DayBitmap = [firstMonthNumber: number, monthMasks: number[]];

interface DayPosition {
  monthNumber: number;
  dayBit: number;
}

// A search looks up the same few days in thousands of bitmaps.
const positionsByDay = new Map<Day, DayPosition>();

function getDayPosition(day: Day): DayPosition {
  let position = positionsByDay.get(day);
  if (!position) {
    const [year = 0, month = 0, dayOfMonth = 0] = day.split('-').map(Number);
    position = { monthNumber: year * 12 + month, dayBit: 1 << (dayOfMonth - 1) };
    positionsByDay.set(day, position);
  }
  return position;
}

export function buildDayBitmap(days: readonly Day[]): DayBitmap {
  if (days.length === 0) return [0, []];

  const masksByMonth = new Map<number, number>();
  for (const day of days) {
    const { monthNumber, dayBit } = getDayPosition(day);
    masksByMonth.set(monthNumber, (masksByMonth.get(monthNumber) ?? 0) | dayBit);
  }

  const firstMonthNumber = Math.min(...masksByMonth.keys());
  const length = Math.max(...masksByMonth.keys()) - firstMonthNumber + 1;
  return [
    firstMonthNumber,
    Array.from({ length }, (_, index) => masksByMonth.get(firstMonthNumber + index) ?? 0),
  ];
}

export function hasDay([firstMonthNumber, monthMasks]: DayBitmap, day: Day): boolean {
  const { monthNumber, dayBit } = getDayPosition(day);
  const mask = monthMasks[monthNumber - firstMonthNumber] ?? 0;
  return (mask & dayBit) !== 0;
}
