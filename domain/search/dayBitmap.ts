import type { Day } from '../time';

/** A set of days: the number of its first month, then one 31-bit mask for each month. */
export type DayBitmap = [firstMonthNumber: number, monthMasks: number[]];

function getMonthNumber(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
}

function getDayBit(day: Day): number {
  return 1 << (Number(day.slice(8)) - 1);
}

export function buildDayBitmap(days: readonly Day[]): DayBitmap {
  if (days.length === 0) return [0, []];

  const masksByMonth = new Map<number, number>();
  for (const day of days) {
    const monthNumber = getMonthNumber(day);
    masksByMonth.set(monthNumber, (masksByMonth.get(monthNumber) ?? 0) | getDayBit(day));
  }

  const firstMonthNumber = Math.min(...masksByMonth.keys());
  const length = Math.max(...masksByMonth.keys()) - firstMonthNumber + 1;
  return [
    firstMonthNumber,
    Array.from({ length }, (_, index) => masksByMonth.get(firstMonthNumber + index) ?? 0),
  ];
}

export function hasDay([firstMonthNumber, monthMasks]: DayBitmap, day: Day): boolean {
  const mask = monthMasks[getMonthNumber(day) - firstMonthNumber] ?? 0;
  return (mask & getDayBit(day)) !== 0;
}
