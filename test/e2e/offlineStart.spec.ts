import { createBooking } from '../../dev/factories/bookings';
import { sendMessage } from '../../dev/factories/messages';
import { buildThreadPath } from '../../domain/links';
import { createChatPair } from '../support/chat';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

test('screens that were never opened show their data after an offline start', async ({
  server,
  openApp,
}) => {
  const pair = await createChatPair(server);
  await createBooking(server, { ...pair, status: 'paid' });
  await sendMessage(server, { ...pair, sender: 'caregiver', body: 'Trae su cobija' });
  await sendMessage(server, { ...pair, sender: 'caregiver', body: 'Y su pelota' });
  const page = await openApp(pair.owner);
  await page.waitForFunction(() =>
    localStorage.getItem('persist:cache')?.includes('Trae su cobija'),
  );
  await expect(page.getByText('Confirmada')).toBeVisible();
  await goOffline(page);

  const expectedTextByPath = {
    '/perros': 'Mestiza',
    '/reservas': 'Confirmada',
    '/mensajes': 'Y su pelota',
    [buildThreadPath(pair.threadId)]: 'Trae su cobija',
  };
  for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
    await page.goto(path);
    await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
  }
});
