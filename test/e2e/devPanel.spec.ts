import { createOwner } from '../../dev/factories/users';
import { PERSONAS } from '../../dev/seed/personas';
import { expect, test } from './support/fixtures';

test('the dev panel signs in as a seeded person', async ({ server, page }) => {
  await createOwner(server, PERSONAS.owner);
  await page.goto('/');

  await page.getByRole('button', { name: 'Panel de desarrollo' }).click();
  await page.getByRole('button', { name: 'Entrar como Ana López' }).click();

  await expect(page.getByRole('heading', { name: 'Hola, Ana' })).toBeVisible();
});
