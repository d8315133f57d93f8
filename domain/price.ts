import type { DogSize } from './dog';
import { calculatePercentage, sumCents, type Cents } from './money';

export const FEE_PERCENT = 10;

/** The price of one unit of one service, for each dog size. */
export type SizeRates = Record<DogSize, Cents>;

export interface PriceLine {
  size: DogSize;
  rateCents: Cents;
  amountCents: Cents;
}

export interface Price {
  units: number;
  /** One line per dog, in the order of the dogs. */
  lines: PriceLine[];
  subtotalCents: Cents;
  feeCents: Cents;
  totalCents: Cents;
}

/** The one price function: search cards, quotes and requests all call it. */
export function calculatePrice(
  rates: SizeRates,
  dogSizes: readonly DogSize[],
  units: number,
): Price {
  const lines = dogSizes.map((size) => ({
    size,
    rateCents: rates[size],
    amountCents: rates[size] * units,
  }));
  const subtotalCents = sumCents(lines.map((line) => line.amountCents));
  const feeCents = calculatePercentage(subtotalCents, FEE_PERCENT);
  return { units, lines, subtotalCents, feeCents, totalCents: subtotalCents + feeCents };
}
