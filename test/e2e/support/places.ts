import { expect, type Page } from '@playwright/test';

export async function selectFirstSuggestion(page: Page) {
  const suggestions = page.getByRole('group', { name: 'Sugerencias' });
  await expect(suggestions).toHaveAttribute('aria-busy', 'false');
  await suggestions.getByRole('button').first().click();
}

/** Types `text` into the address field labeled `fieldLabel`, and confirms the best match. */
export async function fillAddress(page: Page, fieldLabel: string, text: string) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  const input = page.getByRole('textbox', { name: 'Calle, número y colonia' });
  await expect(input).toBeVisible();

  // A field that already has an address opens at its pin.
  const searchAgainButton = page.getByRole('button', { name: 'Buscar otra dirección' });
  if (await searchAgainButton.isVisible()) await searchAgainButton.click();

  await input.fill(text);
  await selectFirstSuggestion(page);
  await page.getByRole('button', { name: 'Confirmar dirección' }).click();
}
