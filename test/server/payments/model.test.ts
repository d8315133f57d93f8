import { expect, test } from 'vitest';

import { runMoneyModel } from '../../../dev/moneyModel/runModel';

test('the ledger and the records agree after random commands, faults and crashes', async () => {
  const { violations, coverage } = await runMoneyModel(20, Number(process.env.PROPERTY_SEED ?? 1));

  expect(violations).toEqual([]);
  expect(coverage.crashes).toBeGreaterThan(0);
  expect(coverage.payments.refunded).toBeGreaterThan(0);
});
