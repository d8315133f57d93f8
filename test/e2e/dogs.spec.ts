import { createOwner } from '../../dev/factories/users';
import { renderIllustration } from '../../dev/illustrations/render';
import { MAX_DOGS_PER_OWNER } from '../../domain/dog';
import { readDocument } from '../../functions/src/core/firestore';
import { addDog, openMyDogs, signUp } from './support/accountSteps';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new owner sees the empty state, adds a dog and sees it listed', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signUp(page, { email: 'ana@example.com', name: 'Ana López' });
  await openMyDogs(page);
  const emptyState = page.getByRole('heading', { name: 'Agrega tu primer perro' });
  await expect(emptyState).toBeVisible();

  await addDog(page, 'Canela', 'Chico');
  await expect(page.getByRole('button', { name: 'Canela. Chico' })).toBeVisible();
  await expect(emptyState).toBeHidden();
});

test('weight and birth date are saved as people type them', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const [dog] = owner.dogs;
  const page = await openApp(owner, `/perro/${dog.id}`);

  await page.getByRole('textbox', { name: 'Peso en kilos' }).fill('4,5 kg');
  await page.getByRole('textbox', { name: 'Fecha de nacimiento' }).fill('2 de mayo de 2020');
  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect(page.getByText('Guardamos a Canela.')).toBeVisible();
  expect(await readDocument(server.context.db, 'dogs', dog.id)).toEqual({
    ...dog,
    weightKg: 4.5,
    birthDate: '2020-05-02',
  });
});

test('a chosen photo is uploaded and saved with the dog', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, `/perro/${owner.dogs[0].id}`);
  const buffer = await renderIllustration('dog', 0);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Elegir foto' }).click();
  await (await fileChooser).setFiles({ name: 'canela.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Quitar foto' })).toBeVisible();
  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect(page.getByText('Guardamos a Canela.')).toBeVisible();
  const dog = await readDocument(server.context.db, 'dogs', owner.dogs[0].id);
  expect(dog.photoUrl).toContain(`/${owner.id}/photos/`);
});

test("the browser's Back asks before it discards a typed dog", async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/perros');
  await page.getByRole('button', { name: 'Agregar perro' }).click();
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Toby');

  await page.goBack();
  await page.getByRole('button', { name: 'Seguir editando' }).click();
  await expect(page.getByRole('textbox', { name: 'Nombre' })).toHaveValue('Toby');
  await expect(page).toHaveURL(/\/perros\/nuevo$/);
});

test('Space selects a focused radio card', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/perros/nuevo');
  const sizeCard = page.getByRole('radio', { name: 'Grande' });

  await sizeCard.press('Space');
  await expect(sizeCard).toBeChecked();
});

test('removing a dog archives it', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/perros');

  await page.getByRole('button', { name: /^Canela/ }).click();
  await page.getByRole('button', { name: 'Quitar de mis perros' }).click();
  await page.getByRole('button', { name: 'Sí, quitar' }).click();

  await expect(page.getByRole('heading', { name: 'Agrega tu primer perro' })).toBeVisible();
  const dog = await readDocument(server.context.db, 'dogs', owner.dogs[0].id);
  expect(dog.archived).toBe(true);
});

test("lists every dog of an owner who is past the editor's limit", async ({ openApp, server }) => {
  const expectedCount = MAX_DOGS_PER_OWNER + 1;
  const dogs = [...Array(expectedCount).fill({}), { archived: true }];
  const page = await openApp(await createOwner(server, { dogs }), '/perros');

  await expect(page.getByRole('button', { name: /^Canela/ })).toHaveCount(expectedCount);
});
