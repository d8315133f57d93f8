import { expect, test } from 'vitest';

const MESSAGE = { title: 'Nueva reseña', body: '<b>¡Hola!</b> 🐾', path: '/reserva/1' };

/** `createSubject` returns `{ notifier, registeredUserIds, listReceived(userId) }`. */
export function testNotifierContract(createSubject) {
  test('delivers the title, body and path unchanged', async () => {
    const { notifier, registeredUserIds, listReceived } = await createSubject();
    await notifier.send(registeredUserIds[0], MESSAGE);
    expect(await listReceived(registeredUserIds[0])).toMatchObject([MESSAGE]);
  });

  test('delivers to no other user', async () => {
    const { notifier, registeredUserIds, listReceived } = await createSubject();
    await notifier.send(registeredUserIds[0], MESSAGE);
    expect(await listReceived(registeredUserIds[1])).toEqual([]);
  });

  test('succeeds for a user with no registered device', async () => {
    const { notifier } = await createSubject();
    await expect(notifier.send('unregistered-user', MESSAGE)).resolves.toBeUndefined();
  });
}
