import { findAccountByAddress } from '../../functions/src/accounts/accountLookup';
import { readDocument } from '../../functions/src/core/firestore';
import { requestCode, signInWithCode, signUp } from './support/accountSteps';
import { readSignInCode } from './support/devTools';
import { expect, test } from './support/fixtures';

test('a new user with both roles lands on the caregiver checklist', async ({ openApp, server }) => {
  const page = await openApp(null);
  await signUp(page, { email: 'mariana@example.com', name: 'Mariana Ortega', role: 'both' });

  const account = await findAccountByAddress(server.context.db, 'mariana@example.com');
  const user = await readDocument(server.context.db, 'users', account.id);
  expect(user.roles).toEqual(['owner', 'caregiver']);
});

test('the code screen survives a reload, Back and a wrong code', async ({ openApp }) => {
  const page = await openApp(null);
  await requestCode(page, '(55) 1234-5678');
  const code = await readSignInCode('+525512345678');

  await page.reload();
  await expect(page.getByText(/Podrás pedir otro en \d+ s/)).toBeVisible();
  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('button', { name: 'Ya tengo un código' }).click();

  const codeField = page.getByRole('textbox', { name: 'Código de 6 dígitos' });
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Ese código no es correcto. Te quedan 4 intentos.')).toBeVisible();
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'Crea tu perfil' })).toBeVisible();
});

test('a failed Firebase sign-in can be retried with the same code', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route(/signInWithCustomToken/, (route) => route.abort(), { times: 1 });
  await signInWithCode(page, 'ana@example.com');

  await expect(page.getByText('No pudimos comunicarnos con Apapacho')).toBeVisible();
  await page.getByRole('button', { name: 'Entrar' }).click();
  await expect(page.getByRole('heading', { name: 'Crea tu perfil' })).toBeVisible();
});

test('the code URL leads to Welcome when no code was requested', async ({ openApp }) => {
  const page = await openApp(null, '/codigo');
  await expect(page.getByRole('button', { name: 'Enviar código' })).toBeVisible();
});
