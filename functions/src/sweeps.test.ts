import { expect, test, vi } from 'vitest';

import { runSweeps, SWEEPS } from './sweeps';

test.each([
  ['fails', () => Promise.reject(new Error('Gateway unavailable'))],
  ['never finishes', () => new Promise(() => {})],
])('every sweep runs when the payment sweep %s', async (_fault, runFaultySweep) => {
  const sweepMocks = Object.keys(SWEEPS).map((name) =>
    vi.spyOn(SWEEPS, name).mockClear().mockResolvedValue(),
  );
  SWEEPS.reconcileDuePayments.mockImplementation(runFaultySweep);

  void runSweeps({});

  await vi.waitFor(() => sweepMocks.forEach((sweep) => expect(sweep).toHaveBeenCalledOnce()));
});
