import { expect, type Page } from '@playwright/test';

import type { RoleChoice } from '../../../domain/user';
import { readSignInCode } from './devTools';
import { fillAddress } from './places';

const ROLE_LABELS = { owner: 'Tengo perro', caregiver: 'Quiero cuidar', both: 'Las dos cosas' };

interface SignUpOptions {
  email: string;
  name: string;
  role?: RoleChoice;
  phone?: string;
  address?: string;
}

/** Starts on Welcome and ends on the code screen. */
export async function requestCode(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Correo o celular' }).fill(address);
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await expect(page.getByRole('textbox', { name: 'Código de 6 dígitos' })).toBeVisible();
}

/** Starts on Welcome. `address` must be lowercase, or an E.164 number. */
export async function signInWithCode(page: Page, address: string) {
  await requestCode(page, address);
  const code = await readSignInCode(address);
  await page.getByRole('textbox', { name: 'Código de 6 dígitos' }).fill(code);
}

/** Starts on Welcome. An owner ends on Inicio, and a caregiver on the setup checklist. */
export async function signUp(page: Page, options: SignUpOptions) {
  const { role = 'owner', phone = '55 1234 5678', address = 'Uxmal 350, Narvarte' } = options;
  await page.getByRole('radio', { name: ROLE_LABELS[role] }).click();
  await signInWithCode(page, options.email);

  await page.getByRole('textbox', { name: 'Nombre completo' }).fill(options.name);
  await page.getByRole('textbox', { name: 'Teléfono' }).fill(phone);
  await fillAddress(page, 'Dirección de tu casa', address);
  await page.getByRole('button', { name: 'Crear perfil' }).click();
  await expect(page).toHaveURL(role === 'owner' ? /\/inicio$/ : /\/alta$/);
}

/** Starts on any tab. */
export async function openMyDogs(page: Page) {
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: /^Mis perros/ }).click();
}

/** Starts and ends on My dogs. */
export async function addDog(page: Page, name: string, size: 'Chico' | 'Mediano' | 'Grande') {
  await page.getByRole('button', { name: 'Agregar perro' }).click();
  await page.getByRole('textbox', { name: 'Nombre' }).fill(name);
  await page.getByRole('radio', { name: size }).click();
  await page.getByRole('button', { name: 'Guardar' }).click();
  await expect(page.getByRole('button', { name: `${name}. ${size}` })).toBeVisible();
}

/** Starts on any tab, with nothing unsent, and ends on Welcome. */
export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('button', { name: 'Sí, cerrar sesión' }).click();
  await expect(page).toHaveURL(/\/bienvenida$/);
}
