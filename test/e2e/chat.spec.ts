import { sendMessage } from '../../dev/factories/messages';
import { createOwner } from '../../dev/factories/users';
import { MESSAGE_PAGE_SIZE } from '../../domain/chat/message';
import { createChatPair, insertMessages, readMessages } from '../support/chat';
import {
  attachPhotos,
  createImageFile,
  getBubbles,
  getComposer,
  getStatuses,
  sendText,
} from './support/chat';
import { getDevState } from './support/devTools';
import { expect, signInAs, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

test('acceptance 11: a message sent offline shows as queued, then sends when the connection returns', async ({
  server,
  openApp,
}) => {
  const { owner, caregiver, threadId } = await createChatPair(server);
  const page = await openApp(owner, `/cuidador/${caregiver.id}`);
  await page.getByRole('button', { name: 'Enviar mensaje' }).click();

  await goOffline(page);
  await sendText(page, '¿Tienes lugar el viernes?');
  await expect(getStatuses(page, 'En cola')).toBeVisible();
  expect(await readMessages(server, threadId)).toEqual([]);

  await goOnline(page);
  await expect(getStatuses(page, 'Enviado')).toBeVisible();
  expect(await readMessages(server, threadId)).toMatchObject([
    { body: '¿Tienes lugar el viernes?' },
  ]);
});

test('two browsers exchange text, a care card and a photo, and see them read', async ({
  server,
  openApp,
}) => {
  const { owner, caregiver, threadId } = await createChatPair(server);
  const [ownerPage, caregiverPage] = await Promise.all([
    openApp(owner, `/chat/${threadId}`),
    openApp(caregiver, '/mensajes'),
  ]);
  await expect(caregiverPage.getByText('Aún no tienes mensajes')).toBeVisible();
  const markup = '<b>Hola</b> <img src=x>';

  await getComposer(ownerPage).fill(markup);
  await getComposer(ownerPage).press('Enter');
  await expect(caregiverPage.getByLabel('Mensajes, 1 sin leer')).toBeVisible();
  await caregiverPage.getByRole('alert').getByRole('button').click();
  await expect(getBubbles(caregiverPage, markup)).toBeVisible();
  await expect(getStatuses(ownerPage, 'Leído')).toBeVisible();
  expect((await getDevState()).notifications).toMatchObject([
    { userId: caregiver.id, body: markup },
  ]);

  await ownerPage.getByRole('button', { name: 'Enviar cuidados de Canela' }).click();
  await expect(getBubbles(caregiverPage, 'Cuidados de Canela')).toBeVisible();

  await attachPhotos(caregiverPage, [await createImageFile(), await createImageFile()]);
  await sendText(caregiverPage, 'Mi sala');
  await expect(getStatuses(caregiverPage, 'Leído')).toHaveCount(2);
  await expect(ownerPage.getByRole('alert')).toBeHidden();

  await ownerPage.getByRole('button', { name: 'Ver foto' }).first().click();
  await ownerPage.getByRole('button', { name: 'Foto siguiente' }).click();
  await expect(ownerPage.getByRole('dialog').getByText('Mi sala')).toBeVisible();
});

test('text, photo and text queued in a new thread survive a reload and arrive in order', async ({
  server,
  openApp,
}) => {
  const { owner, threadId } = await createChatPair(server);
  const page = await openApp(owner, `/chat/${threadId}`);
  await expect(page.getByRole('heading', { name: 'Mariana O.' })).toBeVisible();

  await goOffline(page);
  await sendText(page, 'Uno');
  await attachPhotos(page, [await createImageFile()]);
  await sendText(page, 'Dos');
  await sendText(page, 'Tres');
  await getComposer(page).fill('Un borrador');
  await expect(getStatuses(page, 'En cola')).toHaveCount(3);
  await page.reload();
  await expect(getStatuses(page, 'En cola')).toHaveCount(3);
  await expect(getComposer(page)).toHaveValue('Un borrador');

  await goOnline(page);
  await expect(getStatuses(page, 'Enviado')).toHaveCount(3);
  expect(await readMessages(server, threadId)).toMatchObject([
    { body: 'Uno', photo: null },
    { body: 'Dos', photo: { url: expect.any(String) } },
    { body: 'Tres', photo: null },
  ]);
});

test('a lost acknowledgement gives one bubble', async ({ server, openApp }) => {
  const { owner, threadId } = await createChatPair(server);
  const page = await openApp(owner, `/chat/${threadId}`);
  await expect(getComposer(page)).toBeVisible();
  await goOffline(page);
  await sendText(page, 'Solo una vez');
  const queuedOutbox = await page.evaluate(() => localStorage.getItem('persist:outbox'));
  await goOnline(page);
  await expect(getStatuses(page, 'Enviado')).toBeVisible();

  // The device starts again without having heard that the server stored the message.
  await page.addInitScript((row) => localStorage.setItem('persist:outbox', row), queuedOutbox);
  await page.reload();

  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('persist:outbox')).items === '[]',
  );
  await expect(getBubbles(page)).toHaveCount(1);
  expect(await readMessages(server, threadId)).toHaveLength(1);
});

test("the next user on the device sees and sends nothing of the last one's", async ({
  server,
  openApp,
}) => {
  const pair = await createChatPair(server);
  await sendMessage(server, { ...pair, body: 'Secreto enviado' });
  const page = await openApp(pair.owner, `/chat/${pair.threadId}`);
  await expect(getBubbles(page)).toHaveCount(1);
  await goOffline(page);
  await attachPhotos(page, [await createImageFile()]);
  await sendText(page, 'Secreto en cola');
  await getComposer(page).fill('Secreto en borrador');

  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect(page.getByText('Tienes envíos pendientes')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /cerrar sesión/i })
    .click();
  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeHidden();
  await goOnline(page);
  await signInAs(page, server, (await createOwner(server)).id);

  await page.getByRole('tab', { name: 'Mensajes' }).click();
  await expect(page.getByText('Aún no tienes mensajes')).toBeVisible();
  const deviceStorage = await page.context().storageState({ indexedDB: true });
  const outboxDatabase = deviceStorage.origins[0].indexedDB.find(({ name }) => name === 'outbox');
  expect(outboxDatabase.stores[0].records).toEqual([]);
  expect(JSON.stringify(deviceStorage)).not.toContain('Secreto');
  expect(await readMessages(server, pair.threadId)).toHaveLength(1);
});

test('older pages load on scroll with no jump', async ({ server, openApp }) => {
  const pair = await createChatPair(server);
  await insertMessages(server, pair, 3 * MESSAGE_PAGE_SIZE);
  const page = await openApp(pair.owner, `/chat/${pair.threadId}`);
  const list = page.getByRole('region', { name: 'Mensajes del chat' });
  await expect(getBubbles(page, `Mensaje ${3 * MESSAGE_PAGE_SIZE}.`)).toBeInViewport();

  await list.hover();
  await page.mouse.wheel(0, -5000);

  await expect(getBubbles(page, `Mensaje ${2 * MESSAGE_PAGE_SIZE - 2}.`)).toBeAttached();
  const oldestOfFirstPage = await getBubbles(
    page,
    `Mensaje ${2 * MESSAGE_PAGE_SIZE + 1}.`,
  ).boundingBox();
  // It stays where it was at the top of the list, under the 48 px loading row.
  expect(oldestOfFirstPage.y - (await list.boundingBox()).y).toBeCloseTo(48, -1);
});
