import { createOwner } from '../../dev/factories/users';
import { readDocument } from '../../functions/src/core/firestore';
import { signOut } from './support/accountSteps';
import { expect, test } from './support/fixtures';

test('Perfil shows an edited name', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/perfil');
  await page.getByRole('button', { name: /^Editar perfil/ }).click();
  await page.getByRole('textbox', { name: 'Nombre completo' }).fill('Ana Sofía Ruiz');
  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect(page).toHaveURL(/\/perfil$/);
  await expect(page.getByText('Ana Sofía Ruiz')).toBeVisible();
});

test('an owner adds the caregiver role and switches mode', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/perfil');
  await page.getByRole('button', { name: 'Quiero cuidar' }).click();
  await expect(page).toHaveURL(/\/alta$/);

  await page.getByRole('button', { name: 'Volver' }).click();
  await expect(page.getByRole('tab', { name: 'Hoy' })).toBeVisible();
  await page.getByRole('radio', { name: 'Buscar cuidado' }).click();
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
});

test('signing out leaves nothing of the user in device storage', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/perfil');
  const personalTexts = [owner.id, owner.email, 'López', 'Uxmal'];

  async function findStoredTexts() {
    const storage = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    return personalTexts.filter((text) => storage.includes(text));
  }

  await expect.poll(findStoredTexts).toEqual(personalTexts);
  await signOut(page);
  await expect.poll(findStoredTexts).toEqual([]);
});

test('deleting the account ends on Welcome', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/perfil');
  await page.getByRole('button', { name: 'Eliminar cuenta' }).click();
  await page.getByRole('button', { name: 'Eliminar mi cuenta' }).click();
  await page.getByRole('button', { name: 'Sí, eliminar para siempre' }).click();

  await expect(page.getByText('Eliminamos tu cuenta.')).toBeVisible();
  await expect(page).toHaveURL(/\/bienvenida$/);
  expect(await readDocument(server.context.db, 'accounts', owner.id)).toBeNull();
});
