import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../../domain/time';
import { createScenario } from '../../support/bookings';

function reportCage(owner, bookingId, description = 'Vi una jaula en una foto') {
  return owner.call('bookings.reportProblem', { bookingId, kind: 'cage', description });
}

test.each([
  {
    title: 'ending before half the booked time opens an incident',
    elapsedMs: DAY_MS - 1,
    expectedIncidents: [{ kind: 'earlyEnd', reporterId: null }],
  },
  { title: 'ending at half the booked time opens none', elapsedMs: DAY_MS, expectedIncidents: [] },
])('$title', async ({ elapsedMs, expectedIncidents }) => {
  const { caregiver, clock, createBooking, readCollection } = await createScenario();
  const bookingId = await createBooking('active');
  clock.advanceTime(elapsedMs);

  await caregiver.call('bookings.end', { bookingId, endedAt: null });

  expect(await readCollection('incidents')).toMatchObject(expectedIncidents);
});

describe("an owner's report", () => {
  test('is stored once when it is repeated', async () => {
    const { owner, createBooking, readCollection } = await createScenario();
    const bookingId = await createBooking('paid');

    await reportCage(owner, bookingId);
    await reportCage(owner, bookingId);

    expect(await readCollection('incidents')).toMatchObject([
      { kind: 'cage', status: 'open', bookingId, reporterId: owner.id },
    ]);
  });

  test('is refused after ten for one booking', async () => {
    const { owner, createBooking } = await createScenario();
    const bookingId = await createBooking('paid');
    for (let index = 0; index < 10; index++) await reportCage(owner, bookingId, `Foto ${index}`);

    await expect(reportCage(owner, bookingId)).rejects.toMatchObject({ code: 'tooManyReports' });
  });

  test('is accepted until exactly 14 days after completion', async () => {
    const { owner, clock, createBooking } = await createScenario();
    const bookingId = await createBooking('completed');

    clock.advanceTime(14 * DAY_MS);
    await expect(reportCage(owner, bookingId)).resolves.toBeUndefined();
    clock.advanceTime(1);
    await expect(reportCage(owner, bookingId, 'Otra foto')).rejects.toMatchObject({
      code: 'feedbackWindowClosed',
    });
  });
});

describe('closing an incident', () => {
  async function createClosedIncident() {
    const scenario = await createScenario();
    await reportCage(scenario.owner, await scenario.createBooking('paid'));
    const [{ id: incidentId }] = await scenario.readCollection('incidents');
    const closeIncident = (resolution) =>
      scenario.operator.call('admin.closeIncident', { incidentId, resolution });
    await closeIncident('Era una transportadora');
    return { ...scenario, incidentId, closeIncident };
  }

  test('records the resolution, and is audited once when repeated', async () => {
    const { incidentId, closeIncident, readCollection } = await createClosedIncident();

    await closeIncident('Era una transportadora');

    const auditLog = await readCollection('auditLog');
    expect(await readCollection('incidents')).toMatchObject([{ status: 'closed' }]);
    expect(auditLog.filter(({ subjectId }) => subjectId === incidentId)).toMatchObject([
      { action: 'closeIncident', reason: 'Era una transportadora' },
    ]);
  });

  test('keeps the resolution out of the incident, which its reporter can read', async () => {
    const { readCollection } = await createClosedIncident();

    expect(JSON.stringify(await readCollection('incidents'))).not.toContain('transportadora');
  });

  test('does not overwrite an earlier resolution', async () => {
    const { closeIncident } = await createClosedIncident();

    await expect(closeIncident('Sí era una jaula')).rejects.toMatchObject({
      code: 'incidentAlreadyClosed',
    });
  });
});
