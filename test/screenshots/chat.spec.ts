import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { sendMessage } from '../../dev/factories/messages';
import { uploadIllustration } from '../../dev/factories/photos';
import { createOwner } from '../../dev/factories/users';
import { renderIllustration } from '../../dev/illustrations/render';
import { buildDogCard } from '../../domain/chat/message';
import { DAY_MS } from '../../domain/time';
import { attachPhotos, getBubbles, getComposer, sendText } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { blockUser, createChatPair } from '../support/chat';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

const DOG = {
  diet: 'Una taza de croquetas a las 8 y otra a las 19.',
  medication: 'Media pastilla de Apoquel con la cena.',
};

async function createConversations(server) {
  const owner = await createOwner(server, { dogs: [DOG] });
  const pair = { owner, caregiver: await createCaregiver(server) };
  const now = server.context.clock.now();

  const walker = await createCaregiver(server, {
    name: 'Maximiliano-Cuauhtémoc Villaseñor',
    variant: 4,
  });
  const walkRequest = 'Hola, ¿haces paseos por la Narvarte entre semana, temprano?';
  await sendMessage(server, {
    owner,
    caregiver: walker,
    body: walkRequest,
    sentAt: now - 4 * DAY_MS,
    isRead: true,
  });

  const greeting = '¡Hola, Mariana! ¿Tienes lugar para Canela el próximo fin?';
  await sendMessage(server, { ...pair, body: greeting, sentAt: now - DAY_MS });
  await sendMessage(server, {
    ...pair,
    dogCard: buildDogCard(owner.dogs[0]),
    sentAt: now - DAY_MS,
    isRead: true,
  });
  await sendMessage(server, { ...pair, sender: 'caregiver', body: '¡Claro que sí!' });
  for (const [variant, body] of ['', 'Aquí dormiría, junto a la ventana.'].entries()) {
    const url = await uploadIllustration(server, pair.caregiver.id, { kind: 'home', variant });
    await sendMessage(server, {
      ...pair,
      sender: 'caregiver',
      body,
      photo: { url, width: 800, height: 600 },
    });
  }
  await createBooking(server, { ...pair, status: 'accepted' });
  return pair;
}

async function buildPhotoFile(variant) {
  return {
    name: `${variant}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await renderIllustration('dog', variant),
  };
}

test('inbox and thread', async ({ server, openApp }) => {
  const { owner } = await createConversations(server);
  const page = await openApp(owner, '/mensajes');
  await expect(page.getByText('Mariana O.')).toBeVisible();
  await captureScreen(page, 'inbox', { isCore: true });
  await captureOfflineState(page, 'inbox');
  await captureFailedState(page, 'inbox');

  await page.getByRole('button', { name: /^Mariana O/ }).click();
  await expect(getBubbles(page, '¡Claro que sí!')).toBeVisible();
  await captureScreen(page, 'thread', { isCore: true });

  await page.getByRole('button', { name: 'Ver foto' }).last().click();
  await captureScreen(page, 'photo-viewer');
  await page.getByRole('button', { name: 'Cerrar' }).click();

  await captureOfflineState(page, 'thread');
  await captureFailedState(page, 'thread');
  await expect(getBubbles(page, '¡Claro que sí!')).toBeVisible();

  await goOffline(page);
  await attachPhotos(page, [await buildPhotoFile(0)]);
  await sendText(page, 'Ella es Canela');
  await attachPhotos(page, [await buildPhotoFile(1), await buildPhotoFile(2)]);
  await getComposer(page).fill('Y ellos son sus amigos del parque, con los que juega cada tarde');
  await captureScreen(page, 'thread-queued');
});

test('empty states, a refused message, report and block', async ({ server, openApp }) => {
  const pair = await createChatPair(server);
  const page = await openApp(pair.owner, '/mensajes');
  await expect(page.getByText('Aún no tienes mensajes')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await page.goto(`/chat/${pair.threadId}`);
  await expect(page.getByRole('heading', { name: 'Mariana O.' })).toBeVisible();
  await captureScreen(page, 'thread-empty', { isCore: true });

  await blockUser(server, pair.caregiver.id, pair.owner.id);
  await sendText(page, 'Hola, ¿tienes lugar mañana?');
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'thread-refused');

  await page.getByRole('button', { name: 'Opciones del chat' }).click();
  await captureScreen(page, 'thread-menu');
  await page.getByRole('button', { name: /^Reportar/ }).click();
  await captureScreen(page, 'thread-report');
  await page.getByRole('button', { name: 'Cerrar' }).click();

  await blockUser(server, pair.owner.id, pair.caregiver.id);
  await expect(page.getByRole('button', { name: 'Desbloquear' })).toBeVisible();
  await captureScreen(page, 'thread-blocked');
});
