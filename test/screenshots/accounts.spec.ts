import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { uploadIllustration } from '../../dev/factories/photos';
import { createAccount, createDog, createOwner, createUser } from '../../dev/factories/users';
import { requestCode } from '../e2e/support/accountSteps';
import { expect, test } from '../e2e/support/fixtures';
import { blockBackend, goOffline, goOnline } from '../e2e/support/network';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('textbox', { name: 'Correo o celular' })).toBeVisible();
  await captureScreen(page, 'welcome', { isCore: true });

  await requestCode(page, 'maria.guadalupe.hernandez.de.la.torre@example.com');
  await captureScreen(page, 'sign-in-code', { isCore: true });
  await page.getByRole('textbox', { name: 'Código de 6 dígitos' }).fill('1234');
  await page.getByRole('button', { name: 'Entrar' }).click();
  await expect(page.getByText('Escribe los 6 dígitos')).toBeVisible();
  await captureScreen(page, 'sign-in-code-invalid');
  await captureOfflineState(page, 'sign-in-code');
});

test('welcome without adapters or connection', async ({ openApp }) => {
  const page = await openApp(null);
  const output = { email: false, sms: false, payments: false, media: false, notifications: false };
  await page.route('**/accounts', (route) =>
    route.fulfill({ json: { result: { output, serverTime: Date.now() } } }),
  );
  await page.reload();
  await expect(page.getByText('Algunas funciones no están disponibles')).toBeVisible();
  await captureScreen(page, 'welcome-unavailable');

  await page.unrouteAll();
  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'welcome-offline');

  await blockBackend(page);
  await goOnline(page);
  await page.getByRole('textbox', { name: 'Correo' }).fill('ana@example.com');
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await expect(page.getByText('No pudimos comunicarnos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'welcome-failed');
});

test('profile setup', async ({ openApp, server }) => {
  const page = await openApp(await createAccount(server));
  await expect(page.getByRole('heading', { name: 'Crea tu perfil' })).toBeVisible();
  await captureScreen(page, 'profile-setup', { isCore: true });
  await captureOfflineState(page, 'profile-setup');

  await page.getByRole('textbox', { name: 'Teléfono' }).fill('55 1234');
  await page.getByRole('button', { name: 'Crear perfil' }).click();
  await captureScreen(page, 'profile-setup-invalid');
});

test('dogs', async ({ openApp, server }) => {
  const owner = await createUser(server);
  const page = await openApp(owner, '/perros');
  await expect(page.getByRole('heading', { name: 'Agrega tu primer perro' })).toBeVisible();
  await captureScreen(page, 'dogs-empty', { isCore: true });

  await page.getByRole('button', { name: 'Agregar perro' }).click();
  await captureScreen(page, 'dog-new', { isCore: true });
  await page.getByRole('button', { name: 'Volver' }).click();

  await createDog(server, owner.id, {
    photoUrl: await uploadIllustration(server, owner.id, { kind: 'dog' }),
    medication: 'Media tableta de Apoquel con la cena.',
    vet: 'Dra. Ibarra, 55 5555 0101',
  });
  await createDog(server, owner.id, {
    name: 'Sir Maximiliano de Habsburgo Tercero',
    breed: 'Cruza de xoloitzcuintle con pastor belga',
    size: 'large',
    weightKg: 31.5,
  });
  await expect(page.getByRole('button', { name: /^Sir Maximiliano/ })).toBeVisible();
  await captureScreen(page, 'dogs', { isCore: true });

  await page.getByRole('button', { name: /^Canela/ }).click();
  await captureScreen(page, 'dog-editor', { isCore: true });
  await captureOfflineState(page, 'dog-editor');
  await page.getByRole('button', { name: 'Volver' }).click();
  await captureOfflineState(page, 'dogs');
  await captureFailedState(page, 'dogs');

  await page.getByRole('button', { name: /^Canela/ }).click();
  await captureFailedState(page, 'dog-editor');
});

test('profile', async ({ openApp, server }) => {
  const name = 'María Guadalupe Hernández de la Torre';
  const page = await openApp(
    await createOwner(server, { name, email: 'lupita@example.com' }),
    '/perfil',
  );
  await expect(page.getByText('lupita@example.com')).toBeVisible();
  await captureScreen(page, 'my-profile', { isCore: true });
  await captureOfflineState(page, 'my-profile');

  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await captureScreen(page, 'sign-out');
  await page.getByRole('button', { name: 'Cancelar' }).click();

  await page.getByRole('button', { name: 'Créditos de los datos' }).click();
  await captureScreen(page, 'credits');
  await page.getByRole('button', { name: 'Volver' }).click();

  await page.getByRole('button', { name: 'Eliminar cuenta' }).click();
  await expect(page.getByRole('button', { name: 'Eliminar mi cuenta' })).toBeEnabled();
  await captureScreen(page, 'delete-account');
  await captureFailedState(page, 'delete-account');
});

test('profile with both roles and an open booking', async ({ openApp, server }) => {
  const caregiver = await createCaregiver(server, {
    email: 'mariana@example.com',
    roles: ['owner', 'caregiver'],
  });
  await createBooking(server, { owner: await createOwner(server), caregiver });
  const page = await openApp(caregiver, '/perfil');
  await expect(page.getByRole('radio', { name: 'Cuidar perros' })).toBeVisible();
  await captureScreen(page, 'my-profile-both-roles');

  await page.getByRole('button', { name: /^Editar perfil/ }).click();
  await expect(page.getByText('Tu nombre ya está verificado')).toBeVisible();
  await captureScreen(page, 'edit-profile');
  await page.getByRole('button', { name: 'Volver' }).click();

  await page.getByRole('button', { name: 'Eliminar cuenta' }).click();
  await expect(page.getByText('Tienes una reserva abierta')).toBeVisible();
  await captureScreen(page, 'delete-account-blocked');
});

test('an account deleted on another device', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/perfil');
  await expect(page.getByText(owner.email)).toBeVisible();

  await owner.call('accounts.deleteAccount', {});
  await expect(page.getByText('Esta cuenta ya no existe')).toBeVisible();
  await captureScreen(page, 'account-deleted');
});

test('the app opened in a second tab', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Enviar código' })).toBeVisible();

  await (await page.context().newPage()).goto('/');
  await expect(page.getByRole('button', { name: 'Enviar código' })).toBeHidden();
  await captureScreen(page, 'other-tab');
});
