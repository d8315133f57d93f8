import type { AccountErrorCode } from '../../../domain/contract/accounts';
import type { ErrorMessages } from './types';

export const accountErrors: ErrorMessages<AccountErrorCode> = {
  signInAddressInvalid: 'Escribe un correo o un celular válido.',
  codeIncorrect: 'Ese código no es correcto.',
};
