import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createCaregiver } from '../../../dev/factories/caregivers';
import { getPairThreadId } from '../../../dev/factories/messages';
import { createOwner } from '../../../dev/factories/users';
import { AppError } from '../../../domain/errors';
import { createMessageTransport, readMessages } from '../../support/chat';
import {
  buildMessageItem,
  createDeviceStorage,
  launchOutbox,
  TEST_PHOTO,
} from '../../support/outboxDevice';
import { createRulesEnvironment } from '../../support/rules';

const ITEM_COUNT = 1000;
const THREAD_COUNT = 4;
const MAX_ONLINE_BACKLOG = 12;

function buildProbabilityArbitrary(percent) {
  return fc.noBias(fc.integer({ min: 0, max: 99 })).map((value) => value < percent);
}

const stepArbitrary = fc.record({
  threadIndex: fc.nat(THREAD_COUNT - 1),
  hasPhoto: buildProbabilityArbitrary(30),
  failsUpload: buildProbabilityArbitrary(30),
  losesRequest: buildProbabilityArbitrary(10),
  losesAcknowledgement: buildProbabilityArbitrary(8),
  togglesConnection: buildProbabilityArbitrary(5),
  restartsApp: buildProbabilityArbitrary(3),
});

/** Wraps `transport` so that each fault in `network.faults[itemId]` happens once. */
function addFaults(transport, network) {
  function throwFault(itemId, faultName) {
    if (!network.isOnline) throw new AppError('offline');
    if (!network.faults[itemId][faultName]) return;
    network.faults[itemId][faultName] = false;
    throw new AppError('unreachable');
  }

  return {
    async uploadPhoto(itemId, file) {
      throwFault(itemId, 'failsUpload');
      return transport.uploadPhoto(itemId, file);
    },
    async deliverPayload(itemId, payload, photo) {
      throwFault(itemId, 'losesRequest');
      await transport.deliverPayload(itemId, payload, photo);
      throwFault(itemId, 'losesAcknowledgement');
    },
  };
}

async function drainOutbox(outbox, maxQueuedCount) {
  while (outbox.listItems().filter(({ failure }) => !failure).length > maxQueuedCount) {
    outbox.retryNow();
    await sleep(2);
  }
}

it('delivers 1,000 items once each and in order through disconnections, restarts and lost replies', async () => {
  const { server, connectClient } = await createRulesEnvironment();
  const owner = await createOwner(server);
  const caregivers = await Promise.all(
    Array.from({ length: THREAD_COUNT }, () => createCaregiver(server, { homeFacts: null })),
  );
  const threadIds = caregivers.map((caregiver) => getPairThreadId({ owner, caregiver }));

  const network = { isOnline: true, faults: {} };
  const client = { db: connectClient(owner.id), callAction: owner.call };
  const transport = addFaults(createMessageTransport(client, owner.id), network);
  const storage = createDeviceStorage();
  let outbox = await launchOutbox(transport, storage);
  const expectedMessages = threadIds.map(() => []);

  for (const [index, step] of fc.sample(stepArbitrary, ITEM_COUNT).entries()) {
    const body = `Mensaje ${index}`;
    const item = buildMessageItem(threadIds[step.threadIndex], owner.id, body);
    network.faults[item.id] = { ...step };
    await outbox.enqueueItem({ ...item, photo: step.hasPhoto ? TEST_PHOTO : null });
    expectedMessages[step.threadIndex].push({ body, hasPhoto: step.hasPhoto });

    if (step.togglesConnection) network.isOnline = !network.isOnline;
    if (step.restartsApp) {
      outbox.terminate();
      outbox = await launchOutbox(transport, storage);
    }
    if (network.isOnline) await drainOutbox(outbox, MAX_ONLINE_BACKLOG);
  }
  network.isOnline = true;
  await drainOutbox(outbox, 0);
  outbox.terminate();

  expect(outbox.listItems()).toEqual([]);
  const threads = await Promise.all(threadIds.map((threadId) => readMessages(server, threadId)));
  expect(
    threads.map((messages) =>
      messages.map(({ body, photo }) => ({ body, hasPhoto: photo !== null })),
    ),
  ).toEqual(expectedMessages);
});
