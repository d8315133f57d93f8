import { AppError } from '../../domain/errors';
import { getConfiguration } from './configuration';
import { openExternalUrl } from './externalLinks';

export async function openWhatsAppChat(phone: string, prefilledText: string): Promise<void> {
  const phoneDigits = phone.replace(/\D/g, '');
  await openExternalUrl(`https://wa.me/${phoneDigits}?text=${encodeURIComponent(prefilledText)}`);
}

export async function openSupportChat(prefilledText: string): Promise<void> {
  const { supportPhone } = getConfiguration();
  if (!supportPhone) throw new AppError('supportUnavailable');
  await openWhatsAppChat(supportPhone, prefilledText);
}
