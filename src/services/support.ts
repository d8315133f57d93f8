import * as Linking from 'expo-linking';

import { AppError } from '../../domain/errors';
import { getConfiguration } from './configuration';

export async function openSupportChat(prefilledText: string): Promise<void> {
  const { supportPhone } = getConfiguration();
  if (!supportPhone) throw new AppError('supportUnavailable');

  const phoneDigits = supportPhone.replace(/\D/g, '');
  await Linking.openURL(`https://wa.me/${phoneDigits}?text=${encodeURIComponent(prefilledText)}`);
}
