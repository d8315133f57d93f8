import { expect, test } from './support/fixtures';

test('only one browser tab at a time runs the app', async ({ openApp }) => {
  const firstTab = await openApp(null);
  await expect(firstTab.getByRole('button', { name: 'Enviar código' })).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');

  await firstTab.getByRole('button', { name: 'Usar aquí' }).click();

  await expect(firstTab.getByRole('button', { name: 'Enviar código' })).toBeVisible();
  await expect(secondTab.getByRole('button', { name: 'Usar aquí' })).toBeVisible();
});
